import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { IconButton } from '@/components/controls/IconButton';
import { AppText } from '@/components/display/AppText';
import { SectionHeading } from '@/components/display/Headings';
import { DuskCard } from '@/components/feedback/DuskCard';
import { LoadPlaceholder } from '@/components/feedback/LoadPlaceholder';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { RowGroup } from '@/components/layout/RowGroup';
import { Screen, useBottomInset } from '@/components/layout/Screen';
import { Column, Row } from '@/components/layout/Stack';
import { NightRow } from '@/components/nights/NightRow';
import { PremiumPrompt } from '@/components/premium/PremiumPrompt';
import { sizes, space } from '@/constants/theme';
import { formatCount } from '@/domain/format/count';
import type { Night } from '@/domain/nights/night';
import { useFormatter } from '@/hooks/useEnvironment';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useNightDeletion } from '@/hooks/useNightDeletion';
import type { ScreenProps } from '@/navigation/routes';
import { PLAN_LIMITS } from '@shared/plans';

import { NightMenuSheet } from './NightMenuSheet';
import { useHistory, type HistoryItem } from './useHistory';

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactNode {
  const { items, lockedCount, pendingLoad, loadNextPage } = useHistory();
  const { formatDate, formatMonth } = useFormatter();
  const paddingBottom = useBottomInset() + space.lg;
  const [menuNight, setMenuNight] = useState<Night | null>(null);
  const isCompact = useIsCompact();
  const deleteNight = useNightDeletion();
  const openWizard = (): void => navigation.navigate('NightWizard');

  function renderItem(item: HistoryItem): ReactNode {
    if (item.kind === 'month') return <SectionHeading title={formatMonth(item.month)} />;
    const { night } = item;
    return (
      <RowGroup>
        <NightRow
          night={night}
          onPress={() => navigation.navigate('MorningReview', { date: night.date })}
          accessory={
            <IconButton
              icon="more-vertical"
              label={`Options for ${formatDate(night.date)}`}
              isPlain
              onPress={() => setMenuNight(night)}
            />
          }
        />
      </RowGroup>
    );
  }

  const footer = (
    <Column style={styles.footer}>
      {pendingLoad && <LoadPlaceholder load={pendingLoad} />}
      {!pendingLoad && items.length === 0 && (
        <DuskCard
          title={lockedCount > 0 ? 'No nights this week' : 'No nights yet'}
          message="Each night you log appears here, with its score and review."
        >
          <ActionButton label="Log last night" onPress={openWizard} />
          <ActionButton
            label="Import from another tracker"
            variant="plain"
            onPress={() => navigation.navigate('Import', { origin: 'files' })}
          />
        </DuskCard>
      )}
      {lockedCount > 0 && (
        <PremiumPrompt
          title={`${formatCount(lockedCount, 'older night is', 'older nights are')} kept`}
          message={`The free plan shows ${PLAN_LIMITS.free.historyDayCount} days. Premium opens your full history.`}
        />
      )}
    </Column>
  );

  const headerButtons = (
    <Row>
      <IconButton icon="share" label="Export CSV" onPress={() => navigation.navigate('Export')} />
      <IconButton icon="plus" label="Log a night" onPress={openWizard} />
    </Row>
  );
  const title = (
    <AppText variant="headline" role="heading" style={!isCompact && styles.title}>
      History
    </AppText>
  );

  return (
    <Screen isScrollable={false} header={<NavigationBar center={title} trailing={headerButtons} />}>
      <FlashList
        testID="history-list"
        data={items}
        keyExtractor={(item) => (item.kind === 'month' ? item.month : item.night.date)}
        getItemType={(item) => item.kind}
        renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
        ListFooterComponent={footer}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: space.xl, paddingBottom }}
      />
      {menuNight && (
        <NightMenuSheet
          night={menuNight}
          onEdit={() => navigation.navigate('NightWizard', { date: menuNight.date, isEdit: true })}
          onDelete={() => deleteNight(menuNight)}
          onClose={() => setMenuNight(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Offsets the second header button, which keeps the title centred.
  title: { marginLeft: sizes.touchTarget + space.sm },
  item: { paddingBottom: space.sm },
  footer: { paddingTop: space.xs },
});
