import { useState, type ReactNode } from 'react';

import { OptionCard } from '@/components/controls/OptionCard';
import { PageHeading } from '@/components/display/Headings';
import type { IconName } from '@/components/display/Icon';
import { Entrance } from '@/components/layout/Entrance';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { space } from '@/constants/theme';
import { formatCount } from '@/domain/format/count';
import { useAppContext } from '@/hooks/useAppContext';
import { useBattleSubscription } from '@/hooks/useBattles';
import { useRequest } from '@/hooks/useRequest';
import type { ScreenProps } from '@/navigation/routes';
import { createBattle } from '@/stores/battles/battleActions';
import { BATTLE_LENGTHS, type Battle } from '@shared/battles/battle';

import { EnrollButton } from './EnrollButton';

const DEFAULT_LENGTH = 3;

const LENGTH_DETAILS: Record<Battle['nights'], { icon: IconName; description: string }> = {
  1: { icon: 'zap', description: 'A quick duel' },
  3: { icon: 'moon', description: 'Room for a comeback' },
  7: { icon: 'calendar', description: 'Weekend included' },
  15: { icon: 'trending-up', description: 'Steady habits pay off' },
  30: { icon: 'award', description: 'The long game' },
};

export function NewBattleScreen({ navigation, route }: ScreenProps<'NewBattle'>): ReactNode {
  const { createId } = useAppContext().services;
  // A user who signs in here needs their battles, which count toward the limit.
  useBattleSubscription(true);
  const rivalName = route.params?.rivalName;
  const [draft, setDraft] = useState(() => ({
    requestId: createId(),
    nights: route.params?.nights ?? DEFAULT_LENGTH,
  }));
  const creating = useRequest(createBattle, ({ id }) => {
    if (navigation.isFocused()) navigation.popTo('Battle', { battleId: id });
  });

  return (
    <Screen
      header={<NavigationBar title={rivalName ? 'Rematch' : 'New battle'} exit="close" />}
      footer={
        <EnrollButton
          label="Create invite"
          request={creating}
          onPress={() => creating.run(draft)}
        />
      }
    >
      <PageHeading
        title="How many nights?"
        subtitle={`You’ll get a link to send to ${rivalName ?? 'a friend'}.`}
      />
      <Entrance>
        <Column role="radiogroup" aria-label="Length" gap={space.sm}>
          {BATTLE_LENGTHS.map((nights) => (
            <OptionCard
              key={nights}
              {...LENGTH_DETAILS[nights]}
              title={formatCount(nights, 'night')}
              isSelected={nights === draft.nights}
              onSelect={() =>
                nights !== draft.nights && setDraft({ requestId: createId(), nights })
              }
            />
          ))}
        </Column>
      </Entrance>
    </Screen>
  );
}
