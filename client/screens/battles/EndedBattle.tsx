import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { Badge } from '@/components/display/Badge';
import { PageHeading } from '@/components/display/Headings';
import { Icon } from '@/components/display/Icon';
import { DuskCard } from '@/components/feedback/DuskCard';
import { Entrance } from '@/components/layout/Entrance';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { Column, Row } from '@/components/layout/Stack';
import { Emblem } from '@/components/rewards/Emblem';
import { palette, space } from '@/constants/theme';
import { describeOutcome, describeStanding, formatBattleTitle } from '@/domain/battles/battleText';
import type { BattleView } from '@/domain/battles/battleView';
import { REWARD_AMOUNTS } from '@/domain/rewards/rewards';
import { INVITE_LIFETIME_HOURS } from '@shared/battles/battle';
import type { BattleOutcome } from '@shared/battles/outcome';

import { RejectionBanners } from './BattleBanners';
import { ScoreFootnote } from './BattleRules';
import { OUTCOME_STYLES } from './battleStyle';
import { RoundTable } from './RoundTable';
import { Scoreboard } from './Scoreboard';

const UNPLAYED_MESSAGES: Partial<Record<BattleOutcome, string>> = {
  withdrawn: 'Its link no longer works. You can start a new battle whenever you like.',
  declined: 'Your friend passed this time. Try another length, or another friend.',
  expired: `Nobody accepted within ${INVITE_LIFETIME_HOURS} hours. A new battle gets a fresh link.`,
};

interface EndedBattleProps {
  view: BattleView;
  outcome: BattleOutcome;
}

export function EndedBattle({ view, outcome }: EndedBattleProps): ReactNode {
  const { battle, rivalName } = view;
  const navigation = useNavigation();
  const { icon, color } = OUTCOME_STYLES[outcome];
  const { xp, stardust } = REWARD_AMOUNTS.battleWin;
  const unplayedMessage = UNPLAYED_MESSAGES[outcome];

  return (
    <Screen
      header={<NavigationBar title={formatBattleTitle(battle.nights)} />}
      glowColor={color}
      footer={
        <ActionButton
          label={rivalName === null ? 'Start a new battle' : 'Rematch'}
          icon={rivalName === null ? undefined : 'rotate-cw'}
          onPress={() => navigation.navigate('NewBattle', { nights: battle.nights, rivalName })}
        />
      }
    >
      {unplayedMessage ? (
        <DuskCard title={describeOutcome(view)} message={unplayedMessage} />
      ) : (
        <>
          <Column gap={space.xs} isCentered style={styles.result}>
            <Emblem color={color}>
              <Icon name={icon} size={48} color={color} />
            </Emblem>
            <PageHeading
              title={describeOutcome(view)}
              subtitle={describeStanding(view)}
              isCentered
            />
            {outcome === 'win' && (
              <Row>
                <Badge icon="award" label={`+${xp} XP`} color={palette.coach} />
                <Badge icon="sparkle" label={`+${stardust} Stardust`} color={palette.stardust} />
              </Row>
            )}
          </Column>
          <Entrance index={1}>
            <Scoreboard view={view} />
            <RejectionBanners view={view} />
            <RoundTable view={view} />
            <ScoreFootnote />
          </Entrance>
        </>
      )}
    </Screen>
  );
}

// The emblem's glow already leaves room above it.
const styles = StyleSheet.create({ result: { marginTop: -space.sm, marginBottom: space.xs } });
