import type { Night } from '@/domain/nights/night';
import type { CalendarDate } from '@/domain/time/calendarDate';

import type { AppContext } from '../appContext';
import { nightCollection } from './nightDocuments';
import { readItem } from '../persistence/monthlyCollection';

export function findNight(
  { database }: AppContext,
  date: CalendarDate,
): Promise<Night | undefined> {
  return database.runTransaction((transaction) => readItem(transaction, nightCollection, date));
}
