import type { Night } from '@/domain/nights/night';
import { nightCollection, nightCountsDocument } from '@/stores/nights/nightDocuments';
import { countNights, listLatestMonths } from '@/stores/nights/nightSelectors';

import { mapLoad, useDocument, useMonths, type Load } from './useDocuments';

export function useNightCount(): number {
  return countNights(useDocument(nightCountsDocument));
}

/** The latest `nightCount` nights however old they are, oldest first. */
export function useLatestNights(nightCount: number): Load<Night[]> {
  const months = listLatestMonths(useDocument(nightCountsDocument), nightCount);
  return mapLoad(useMonths(nightCollection, months), (nights) => nights.slice(-nightCount));
}
