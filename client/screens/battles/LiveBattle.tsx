import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { IconButton } from '@/components/controls/IconButton';
import { AppText } from '@/components/display/AppText';
import type { IconName } from '@/components/display/Icon';
import { IconTile } from '@/components/display/IconTile';
import { Banner } from '@/components/feedback/Banner';
import { Entrance } from '@/components/layout/Entrance';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { Surface } from '@/components/layout/Surface';
import { palette, space } from '@/constants/theme';
import {
  describeNextStep,
  describeQueue,
  formatBattleTitle,
  formatDeadline,
} from '@/domain/battles/battleText';
import { useLoadedValue } from '@/hooks/useBattles';
import { useEnvironment, useFormatter, useToday } from '@/hooks/useEnvironment';
import { useRequest } from '@/hooks/useRequest';
import { forfeitBattle } from '@/stores/battles/battleActions';
import { firstScoresDocument } from '@/stores/battles/battleDocuments';
import { hasFirstNightLocked } from '@shared/battles/nights';

import { RejectionBanners } from './BattleBanners';
import { BattleRules, ScoreFootnote } from './BattleRules';
import type { BattleStageProps } from './battleStage';
import { EndBattleSheet } from './EndBattleSheet';
import { RoundTable } from './RoundTable';
import { Scoreboard } from './Scoreboard';

function StepCard(props: { icon: IconName; color?: string; text: string }): ReactNode {
  return (
    <Surface style={styles.step}>
      <IconTile icon={props.icon} color={props.color} />
      <AppText variant="detail">{props.text}</AppText>
    </Surface>
  );
}

export function LiveBattle({ view, banner }: BattleStageProps): ReactNode {
  const { battle, dueNight, rivalName, startedNightCount } = view;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const isForfeitLoss = useEnvironment(({ now }) => hasFirstNightLocked(battle, now));
  // A synced night exists on the phone before its score counts.
  const countsAt = useLoadedValue(firstScoresDocument).find(
    ({ date }) => date === dueNight?.date,
  )?.countsAt;
  const [isConfirming, setIsConfirming] = useState(false);
  const forfeiting = useRequest(forfeitBattle);

  function renderFooter(): ReactNode {
    if (dueNight?.status !== 'open') return null;
    const { date } = dueNight;
    const nightName = date === today ? 'last night' : formatter.formatDate(date);
    return (
      <ActionButton
        label={`${countsAt ? 'Review' : 'Log'} ${nightName}`}
        onPress={() => navigation.navigate(countsAt ? 'MorningReview' : 'NightWizard', { date })}
      />
    );
  }

  const forfeitButton = (
    <IconButton icon="flag" label="Forfeit" onPress={() => setIsConfirming(true)} />
  );
  const queueText = describeQueue(view, formatter);
  const stepText = countsAt
    ? `Your synced night counts once you review it, or when you open Duskwell after ${formatDeadline(countsAt, formatter)}.`
    : describeNextStep(view, formatter);

  return (
    <Screen
      header={<NavigationBar title={formatBattleTitle(battle.nights)} trailing={forfeitButton} />}
      footer={renderFooter()}
    >
      {banner}
      {startedNightCount === 0 && (
        <Banner tone="success" message={`It’s on! You and ${rivalName} are both in.`} />
      )}
      <Entrance>
        <Scoreboard view={view} />
      </Entrance>
      <Entrance index={1}>
        <StepCard icon="clock" text={stepText} />
        {queueText && <StepCard icon="upload-cloud" color={palette.stardust} text={queueText} />}
        <RejectionBanners view={view} />
      </Entrance>
      <Entrance index={2}>
        {startedNightCount === 0 ? (
          <Surface>
            <BattleRules />
          </Surface>
        ) : (
          <RoundTable view={view} />
        )}
        <ScoreFootnote />
      </Entrance>
      {isConfirming && (
        <EndBattleSheet
          title="Forfeit this battle?"
          message={
            isForfeitLoss
              ? `It ends now, and ${rivalName} wins.`
              : 'It ends now. No night has locked yet, so nobody wins.'
          }
          confirmLabel="Yes, forfeit"
          cancelLabel="Keep playing"
          request={forfeiting}
          onConfirm={() => forfeiting.run(battle)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
});
