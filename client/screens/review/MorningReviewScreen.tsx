import type { ReactNode } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { DuskCard } from '@/components/feedback/DuskCard';
import { LoadPlaceholder } from '@/components/feedback/LoadPlaceholder';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { computeBaseline, getBaselineRange } from '@/domain/nights/baseline';
import { getTrailingRange, type CalendarDate } from '@/domain/time/calendarDate';
import { useReviewedScore } from '@/hooks/useBattleSync';
import { combineLoads, mapLoad, useRange, type Load } from '@/hooks/useDocuments';
import { useFormatter, useToday } from '@/hooks/useEnvironment';
import { useNightDeletion } from '@/hooks/useNightDeletion';
import type { ScreenProps } from '@/navigation/routes';
import { briefCollection, nightCollection } from '@/stores/nights/nightDocuments';
import { rewardCollection } from '@/stores/rewards/rewardDocuments';

import { ReviewContent, type Review } from './ReviewContent';

/** The value is null when no night has `date`. */
function useReview(date: CalendarDate): Load<Review | null> {
  const day = getTrailingRange(date, 1);
  const nights = useRange(nightCollection, { ...getBaselineRange(date), endDate: date });
  const details = combineLoads(useRange(briefCollection, day), useRange(rewardCollection, day));

  return mapLoad(combineLoads(nights, details), ([recentNights, [briefs, rewards]]) => {
    const night = recentNights.at(-1);
    if (night?.date !== date) return null;
    return {
      night,
      baseline: computeBaseline(recentNights.slice(0, -1)),
      storedBrief: briefs[0],
      earnedStardust: rewards.find(({ kind }) => kind === 'highScore')?.stardust ?? 0,
    };
  });
}

export function MorningReviewScreen({
  navigation,
  route,
}: ScreenProps<'MorningReview'>): ReactNode {
  const { date } = route.params;
  const { formatDate } = useFormatter();
  const title = date >= useToday() ? 'Morning review' : formatDate(date);
  const load = useReview(date);
  useReviewedScore(date);
  const review = load.status === 'ready' ? load.value : null;
  const deleteNight = useNightDeletion(() => {
    // A retry from the notice can succeed after the user has left this screen.
    if (navigation.isFocused()) navigation.goBack();
  });

  const editButton = review && (
    <IconButton
      icon="edit-2"
      label="Edit night"
      onPress={() => navigation.navigate('NightWizard', { date, isEdit: true })}
    />
  );

  return (
    <Screen header={<NavigationBar title={title} exit="close" trailing={editButton} />}>
      {load.status !== 'ready' && <LoadPlaceholder load={load} />}
      {load.status === 'ready' && !review && (
        <DuskCard title="No night here" message="Nothing is logged for this date." />
      )}
      {review && <ReviewContent review={review} onDelete={() => deleteNight(review.night)} />}
    </Screen>
  );
}
