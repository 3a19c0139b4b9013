import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Icon } from '@/components/display/Icon';
import { Column, Row } from '@/components/layout/Stack';
import { Surface } from '@/components/layout/Surface';
import { palette, sizes, space } from '@/constants/theme';
import { describeCardHint, describeStanding, formatBattleTitle } from '@/domain/battles/battleText';
import { useFormatter } from '@/hooks/useEnvironment';
import type { Battle } from '@shared/battles/battle';

import { Avatar } from './Avatar';
import { PLAYER_COLORS } from './battleStyle';
import { LeadBar, ProgressBadge, useProgressText } from './Scoreboard';
import { useBattleView } from './useBattleView';

/** A pending or active battle in the list. */
export function BattleCard({ battle }: { battle: Battle }): ReactNode {
  const navigation = useNavigation();
  const view = useBattleView(battle);
  const title = view.rivalName ?? 'Your invite';
  const subtitle = formatBattleTitle(battle.nights);
  const hint = describeCardHint(view, useFormatter());
  const hasStarted = view.startedNightCount > 0;
  const standing = hasStarted ? describeStanding(view) : null;
  const label = [title, subtitle, useProgressText(view), standing, hint].filter(Boolean).join(', ');

  return (
    <Surface label={label} onPress={() => navigation.navigate('Battle', { battleId: battle.id })}>
      <Row gap={space.md}>
        <Avatar name={view.rivalName} color={PLAYER_COLORS.rival} size={sizes.touchTarget} />
        <Column gap={0} style={styles.fill}>
          <AppText variant="headline" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" color={palette.textSecondary}>
            {subtitle}
          </AppText>
        </Column>
        <Icon name="chevron-right" color={palette.textMuted} />
      </Row>
      {hasStarted && (
        <Column gap={space.xs}>
          <Row>
            <AppText variant="heading" color={PLAYER_COLORS.own} style={styles.total}>
              {view.ownTotal}
            </AppText>
            <AppText variant="caption" color={palette.textSecondary} isCentered style={styles.fill}>
              {standing}
            </AppText>
            <AppText variant="heading" color={PLAYER_COLORS.rival} style={styles.total}>
              {view.rivalTotal}
            </AppText>
          </Row>
          <LeadBar view={view} />
        </Column>
      )}
      <Row isSpread style={styles.status}>
        <ProgressBadge view={view} />
        {hint && (
          <AppText variant="captionBold" color={palette.textSecondary}>
            {hint}
          </AppText>
        )}
      </Row>
    </Surface>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  total: { flexShrink: 0 },
  status: { flexWrap: 'wrap' },
});
