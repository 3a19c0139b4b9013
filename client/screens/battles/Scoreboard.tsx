import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Badge } from '@/components/display/Badge';
import { SegmentBar } from '@/components/display/SegmentBar';
import { Surface } from '@/components/layout/Surface';
import { palette, radius, space } from '@/constants/theme';
import { describeProgress, describeStanding } from '@/domain/battles/battleText';
import type { BattleView } from '@/domain/battles/battleView';
import { useEnvironment, useFormatter } from '@/hooks/useEnvironment';

import { PLAYER_COLORS } from './battleStyle';
import { Matchup } from './Matchup';

export function useProgressText(view: BattleView): string {
  const formatter = useFormatter();
  return useEnvironment(({ now }) => describeProgress(view, now, formatter));
}

export function ProgressBadge({ view }: { view: BattleView }): ReactNode {
  const isLive = view.startedNightCount > 0 && !view.isOverdue;
  return (
    <Badge
      label={useProgressText(view)}
      icon={isLive ? 'activity' : 'clock'}
      color={isLive ? palette.success : palette.stardust}
    />
  );
}

/** Each player's share of all points. Before the first score it is an empty track. */
export function LeadBar({ view: { ownTotal, rivalTotal } }: { view: BattleView }): ReactNode {
  const segments = [
    { weight: ownTotal, color: PLAYER_COLORS.own },
    { weight: rivalTotal, color: PLAYER_COLORS.rival },
  ];
  const hasPoints = ownTotal + rivalTotal > 0;
  return <SegmentBar segments={hasPoints ? segments : [{ weight: 1, color: palette.border }]} />;
}

export function Scoreboard({ view }: { view: BattleView }): ReactNode {
  const { ownTotal, rivalTotal, rivalName, outcome } = view;
  const progressText = useProgressText(view);
  const totalsText = `You ${ownTotal}, ${rivalName} ${rivalTotal}`;
  const standing = describeStanding(view);
  return (
    <Surface
      label={outcome ? totalsText : `${progressText}. ${totalsText}. ${standing}`}
      style={styles.card}
    >
      {!outcome && <ProgressBadge view={view} />}
      <Matchup rivalName={rivalName} totals={{ own: ownTotal, rival: rivalTotal }} />
      <LeadBar view={view} />
      {!outcome && (
        <AppText variant="detail" isCentered>
          {standing}
        </AppText>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: space.lg + space.xs, borderRadius: radius.xxl },
});
