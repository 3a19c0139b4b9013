import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { PageHeading } from '@/components/display/Headings';
import { Row } from '@/components/layout/Stack';
import { SleepTimesField } from '@/components/time/SleepTimesField';
import type { Night } from '@/domain/nights/night';
import { resolveSleepPeriod } from '@/domain/nights/sleepPeriod';
import { toCalendarDate, toLocalInstant } from '@/domain/time/calendarDate';
import { getElapsedMinutes, getRecordedDate } from '@/domain/time/timestamp';
import { useAppContext } from '@/hooks/useAppContext';
import { useEnvironment, useFormatter } from '@/hooks/useEnvironment';

import type { WizardStepProps } from './useWizardForm';

interface TimesStepProps extends WizardStepProps {
  originalNight?: Night;
  isInvalid: boolean;
}

export function TimesStep({
  input,
  onChange,
  originalNight,
  isInvalid,
}: TimesStepProps): ReactNode {
  const { DateTimePicker } = useAppContext().services;
  const { formatDate } = useFormatter();
  const today = useEnvironment(({ now }) => toCalendarDate(now));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { bedAt, wakeAt } = resolveSleepPeriod(input, originalNight);

  return (
    <>
      <Row>
        <View style={styles.heading}>
          <PageHeading
            title="When did you sleep?"
            subtitle={originalNight ? 'Change what was off.' : 'Filled in from your usual times.'}
          />
        </View>
        <IconButton icon="calendar" label="Change date" onPress={() => setIsPickerOpen(true)} />
      </Row>
      <SleepTimesField
        times={input}
        timeInBedMin={getElapsedMinutes(bedAt, wakeAt)}
        bedCaption={formatDate(getRecordedDate(bedAt))}
        wakeCaption={formatDate(input.date)}
        isInvalid={isInvalid}
        onChange={onChange}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title="Day you woke up"
          initialValue={toLocalInstant(input.date, '12:00')}
          maximumDate={toLocalInstant(today, '23:59')}
          onConfirm={(value) => {
            setIsPickerOpen(false);
            onChange({ date: toCalendarDate(value) });
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ heading: { flex: 1 } });
