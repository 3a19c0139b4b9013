import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Column, Row } from '@/components/layout/Stack';
import { palette, space } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useIsCompact } from '@/hooks/useIsCompact';

import { Avatar } from './Avatar';
import { PLAYER_COLORS } from './battleStyle';

interface MatchupProps {
  rivalName: string | null;
  totals?: { own: number; rival: number };
}

/** The two players face to face, the user first. */
export function Matchup({ rivalName, totals }: MatchupProps): ReactNode {
  const ownName = useAccount()?.nickname ?? 'You';
  const isCompact = useIsCompact();

  function renderPlayer(side: 'own' | 'rival', name: string | null, caption: string): ReactNode {
    return (
      <Column gap={totals ? 0 : space.sm} isCentered style={styles.player}>
        <Avatar name={name} color={PLAYER_COLORS[side]} />
        {totals && (
          <AppText
            variant={isCompact ? 'figure' : 'hero'}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.total}
          >
            {totals[side]}
          </AppText>
        )}
        <AppText
          variant="detail"
          color={palette.textSecondary}
          numberOfLines={isCompact ? 1 : 2}
          isCentered
        >
          {caption}
        </AppText>
      </Column>
    );
  }

  return (
    <Row gap={0} isStretched style={styles.row}>
      {renderPlayer('own', ownName, 'You')}
      <AppText variant="bodyBold" color={palette.textMuted} style={styles.versus}>
        vs
      </AppText>
      {renderPlayer('rival', rivalName, rivalName ?? 'Friend')}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch' },
  player: { flex: 1 },
  total: { marginTop: space.xs },
  versus: { marginTop: space.lg + space.xs },
});
