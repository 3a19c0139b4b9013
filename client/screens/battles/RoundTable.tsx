import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Icon } from '@/components/display/Icon';
import { Row } from '@/components/layout/Stack';
import { Surface } from '@/components/layout/Surface';
import { palette, radius, sizes, space, withAlpha } from '@/constants/theme';
import { describeSide, formatDeadline } from '@/domain/battles/battleText';
import { listVisibleRounds, type BattleView, type Round } from '@/domain/battles/battleView';
import { formatCount } from '@/domain/format/count';
import { useFormatter } from '@/hooks/useEnvironment';
import { useIsCompact } from '@/hooks/useIsCompact';

import { PLAYER_COLORS } from './battleStyle';

const SCORE_WIDTH = 36;
const DAY_WIDTH = 36;
const DAYS_PER_WEEK = 7;
const MAX_TEXT_SCALE = 1.3;

function useTextScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_TEXT_SCALE);
}

/** One player's score and bar. The bar grows from the middle of the row. */
function SideCell({ round, player }: { round: Round; player: keyof Round }): ReactNode {
  const formatter = useFormatter();
  const minWidth = SCORE_WIDTH * useTextScale();
  const isCompact = useIsCompact();
  const isOwn = player === 'own';
  const { score, status, locksAt } = round[player];
  const isBehind = (score ?? 0) < (round[isOwn ? 'rival' : 'own'].score ?? 0);
  const color = withAlpha(PLAYER_COLORS[player], isBehind ? 0.45 : 1);
  const ownDeadline = isOwn ? `by ${formatDeadline(locksAt, formatter)}` : null;
  const captions = {
    open: ownDeadline,
    future: ownDeadline,
    missed: 'Missed',
    queued: 'To upload',
  };
  const caption = status === 'scored' || status === 'unplayed' ? null : captions[status];
  // A deadline needs the width of both columns on a narrow screen.
  const hasScoreColumn = !isCompact || caption === null || caption !== ownDeadline;

  return (
    <View style={[styles.side, !isOwn && styles.mirrored]}>
      {hasScoreColumn && (
        <AppText
          variant="bodyBold"
          color={status === 'scored' && !isBehind ? palette.text : palette.textMuted}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={[styles.score, { minWidth, textAlign: isOwn ? 'left' : 'right' }]}
        >
          {score ?? (status === 'missed' ? 0 : '–')}
        </AppText>
      )}
      {caption ? (
        <Row gap={space.xs} style={[styles.caption, isOwn && styles.inward]}>
          {status === 'queued' && !isCompact && (
            <Icon name="upload-cloud" size={12} color={palette.stardust} />
          )}
          <AppText
            variant="caption"
            color={status === 'queued' ? palette.stardust : palette.textMuted}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={isOwn && styles.rightAligned}
          >
            {caption}
          </AppText>
        </Row>
      ) : (
        <View style={[styles.track, isOwn && styles.inward]}>
          <View style={[styles.bar, { width: `${score ?? 0}%`, backgroundColor: color }]} />
        </View>
      )}
    </View>
  );
}

/** The nightly scores side by side. */
export function RoundTable({ view }: { view: BattleView }): ReactNode {
  const formatter = useFormatter();
  const minWidth = DAY_WIDTH * useTextScale();
  const rounds = listVisibleRounds(view);
  const laterCount = view.outcome ? 0 : view.rounds.length - rounds.length;
  if (rounds.length === 0) return null;

  return (
    <Surface style={styles.card}>
      {rounds.map((round) => {
        const { own, rival } = round;
        const scoresText = `you ${describeSide(own, formatter)}; ${view.rivalName} ${describeSide(rival, formatter)}`;
        return (
          <Row
            key={own.index}
            accessible
            aria-label={`${formatter.formatDate(own.date)}: ${scoresText}`}
            style={styles.row}
          >
            <SideCell round={round} player="own" />
            <AppText
              variant="caption"
              color={palette.textSecondary}
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
              isCentered
              style={{ minWidth }}
            >
              {formatter.formatWeekday(own.date)}
              {view.battle.nights > DAYS_PER_WEEK && `\n#${own.index + 1}`}
            </AppText>
            <SideCell round={round} player="rival" />
          </Row>
        );
      })}
      {laterCount > 0 && (
        <AppText variant="caption" color={palette.textMuted} isCentered style={styles.remainder}>
          and {formatCount(laterCount, 'more night')}
        </AppText>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.sm },
  row: { minHeight: sizes.touchTarget, paddingVertical: space.xs },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  mirrored: { flexDirection: 'row-reverse' },
  score: { flexShrink: 0 },
  caption: { flex: 1 },
  inward: { justifyContent: 'flex-end' },
  rightAligned: { textAlign: 'right' },
  track: {
    flex: 1,
    flexDirection: 'row',
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: palette.border,
  },
  bar: { borderRadius: radius.pill },
  remainder: { paddingBottom: space.sm },
});
