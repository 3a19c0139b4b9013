import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Choice } from '@/components/controls/ChoiceGroup';
import { IconButton } from '@/components/controls/IconButton';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { AppText } from '@/components/display/AppText';
import { Footnote } from '@/components/display/Headings';
import { Icon } from '@/components/display/Icon';
import { StarField } from '@/components/graphics/StarField';
import { Entrance } from '@/components/layout/Entrance';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import { RewardHistory } from '@/components/rewards/RewardHistory';
import { palette, space } from '@/constants/theme';
import { COLLECTIBLES, type Collectible } from '@/domain/rewards/collectibles';
import { sumRewards } from '@/domain/rewards/rewardIndex';
import { getTrailingRange } from '@/domain/time/calendarDate';
import { useRange } from '@/hooks/useDocuments';
import { useToday } from '@/hooks/useEnvironment';
import { useRewardTotals } from '@/hooks/useRewards';
import { rewardCollection } from '@/stores/rewards/rewardDocuments';

import { CollectibleTile } from './CollectibleTile';
import { EarningGuideSheet } from './EarningGuideSheet';

type Section = Collectible['kind'] | 'history';

const SECTIONS: Choice<Section>[] = [
  { value: 'ringSkin', label: 'Ring skins' },
  { value: 'cardFrame', label: 'Card frames' },
  { value: 'history', label: 'History' },
];

const SKY = { width: 340, height: 124 };

export function StardustScreen(): ReactNode {
  const [section, setSection] = useState<Section>('ringSkin');
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const guideButton = (
    <IconButton icon="info" label="How to earn Stardust" onPress={() => setIsGuideOpen(true)} />
  );
  return (
    <Screen
      header={<NavigationBar title="Stardust" trailing={guideButton} />}
      glowColor={palette.stardust}
    >
      <Balance />
      <SegmentedControl choices={SECTIONS} value={section} onChange={setSection} />
      <Entrance key={section}>
        {section === 'history' ? (
          <RewardHistory
            isListed={({ stardust }) => stardust !== 0}
            emptyMessage="Log a night or finish a quest to earn your first Stardust."
          />
        ) : (
          <View style={styles.grid}>
            {COLLECTIBLES.filter(({ kind }) => kind === section).map((collectible) => (
              <CollectibleTile key={collectible.id} collectible={collectible} />
            ))}
          </View>
        )}
        {section === 'cardFrame' && <Footnote>A frame goes around your archetype card.</Footnote>}
      </Entrance>
      {isGuideOpen && <EarningGuideSheet onClose={() => setIsGuideOpen(false)} />}
    </Screen>
  );
}

function Balance(): ReactNode {
  const { stardust } = useRewardTotals();
  const week = useRange(rewardCollection, getTrailingRange(useToday(), 7));
  return (
    <View style={styles.balance}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SKY.width} ${SKY.height}`}
        style={StyleSheet.absoluteFill}
        aria-hidden
      >
        <StarField {...SKY} starCount={22} />
      </Svg>
      <Row gap={space.md} accessible aria-label={`Balance: ${stardust} Stardust`}>
        <Icon name="sparkle" size={38} color={palette.stardust} />
        <AppText variant="display">{stardust}</AppText>
      </Row>
      {week.status === 'ready' && (
        <AppText variant="detail" color={palette.textSecondary}>
          {sumRewards(week.value.filter((event) => event.stardust > 0)).stardust} earned in the last
          7 days
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  balance: { minHeight: SKY.height, alignItems: 'center', justifyContent: 'center' },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.md,
  },
});
