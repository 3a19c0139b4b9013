import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { palette, space } from '@/constants/theme';
import { toLocalInstant } from '@/domain/time/calendarDate';
import { getLocalClockTime, type ClockTime } from '@/domain/time/clockTime';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useEnvironment';
import { useIsCompact } from '@/hooks/useIsCompact';

import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { Row } from '../layout/Stack';
import { Surface } from '../layout/Surface';

interface TimeCardProps {
  icon: IconName;
  label: string;
  time: ClockTime;
  caption?: string;
  onChange: (time: ClockTime) => void;
}

/** No zone changes its clocks on this date, so the picker can offer every time of day. */
const PICKER_DATE = '2020-01-15';

/** Shows a time, and opens the phone's time picker when pressed. */
export function TimeCard({ icon, label, time, caption, onChange }: TimeCardProps): ReactNode {
  const { DateTimePicker } = useAppContext().services;
  const timeText = useFormatter().formatTime(time);
  const isCompact = useIsCompact();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasDayPeriod = timeText.length > time.length;
  return (
    <>
      <Surface
        label={[label, timeText, caption].filter(Boolean).join(', ')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.card}
      >
        <Row gap={6}>
          <Icon name={icon} size={14} color={palette.action} />
          <AppText variant="overline" color={palette.textSecondary}>
            {label}
          </AppText>
        </Row>
        <AppText
          variant={hasDayPeriod || isCompact ? 'heading' : 'figure'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {timeText}
        </AppText>
        {caption && (
          <AppText variant="detail" color={palette.textSecondary}>
            {caption}
          </AppText>
        )}
      </Surface>
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={label}
          initialValue={toLocalInstant(PICKER_DATE, time)}
          onConfirm={(value) => {
            setIsPickerOpen(false);
            onChange(getLocalClockTime(value));
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, gap: space.xs, paddingRight: space.sm },
});
