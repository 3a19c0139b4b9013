import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import type { SleepTimes } from '@/domain/nights/sleepPeriod';

import { SleepDial } from './SleepDial';
import { TimeCard } from './TimeCard';
import { Row } from '../layout/Stack';

interface SleepTimesFieldProps {
  times: SleepTimes;
  timeInBedMin: number;
  bedCaption?: string;
  wakeCaption?: string;
  isInvalid: boolean;
  onChange: (changes: Partial<SleepTimes>) => void;
}

/** Bedtime and wake time, set with the phone's picker or on the dial. */
export function SleepTimesField(props: SleepTimesFieldProps): ReactNode {
  const { times, timeInBedMin, bedCaption, wakeCaption, isInvalid, onChange } = props;
  return (
    <>
      <Row gap={space.md} isStretched>
        <View style={styles.half}>
          <TimeCard
            icon="moon"
            label="Bedtime"
            time={times.bedTime}
            caption={bedCaption}
            onChange={(bedTime) => onChange({ bedTime })}
          />
        </View>
        <View style={styles.half}>
          <TimeCard
            icon="sun"
            label="Wake time"
            time={times.wakeTime}
            caption={wakeCaption}
            onChange={(wakeTime) => onChange({ wakeTime })}
          />
        </View>
      </Row>
      <SleepDial
        times={times}
        timeInBedMin={timeInBedMin}
        isInvalid={isInvalid}
        onChange={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
