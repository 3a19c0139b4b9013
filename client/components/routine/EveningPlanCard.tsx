import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '@/constants/theme';
import {
  computeEveningPlan,
  isPlanStepReached,
  type PlanStepKind,
} from '@/domain/routine/eveningPlan';
import type { ClockTime } from '@/domain/time/clockTime';
import { useFormatter } from '@/hooks/useEnvironment';
import { useIsCompact } from '@/hooks/useIsCompact';

import { AppText } from '../display/AppText';
import type { IconName } from '../display/Icon';
import { IconTile } from '../display/IconTile';
import { Surface } from '../layout/Surface';

const PLAN_STEPS: { kind: PlanStepKind; icon: IconName; label: string }[] = [
  { kind: 'lastCaffeine', icon: 'coffee', label: 'Last caffeine' },
  { kind: 'windDown', icon: 'sunset', label: 'Wind down' },
  { kind: 'screensOff', icon: 'smartphone', label: 'Screens off' },
  { kind: 'bedtime', icon: 'moon', label: 'Bedtime' },
];

interface EveningPlanCardProps {
  bedtime: ClockTime;
  /** Dims the steps whose time has passed. */
  minutesUntilBedtime?: number;
  onPress?: () => void;
}

export function EveningPlanCard(props: EveningPlanCardProps): ReactNode {
  const { bedtime, minutesUntilBedtime = Infinity, onPress } = props;
  const { formatTime } = useFormatter();
  const isCompact = useIsCompact();
  const plan = computeEveningPlan(bedtime);
  const summary = PLAN_STEPS.map(({ kind, label }) => `${label} ${formatTime(plan[kind])}`);
  return (
    <Surface label={`Tonight’s plan: ${summary.join(', ')}`} onPress={onPress} style={styles.card}>
      {PLAN_STEPS.map(({ kind, icon, label }) => {
        const isPast = isPlanStepReached(kind, minutesUntilBedtime);
        return (
          <View key={kind} style={[styles.step, { width: isCompact ? '50%' : '25%' }]}>
            <IconTile icon={icon} color={isPast ? palette.textMuted : palette.action} />
            <AppText
              variant="detailBold"
              color={isPast ? palette.textMuted : palette.text}
              style={styles.time}
            >
              {formatTime(plan[kind])}
            </AppText>
            <AppText variant="caption" color={palette.textSecondary} isCentered>
              {label}
            </AppText>
          </View>
        );
      })}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, paddingHorizontal: space.sm },
  step: { alignItems: 'center' },
  time: { marginTop: space.sm },
});
