import type { Night } from '@/domain/nights/night';
import type { MonthKey } from '@/domain/time/calendarDate';

import { nightCollection } from '../nights/nightDocuments';
import type { Database } from '../persistence/database';

/** Uses one transaction per month, so that a long history does not hold up a save. */
export async function readMonths(database: Database, months: Iterable<MonthKey>): Promise<Night[]> {
  const nights: Night[] = [];
  for (const month of months) {
    const document = nightCollection.getMonthDocument(month);
    nights.push(...(await database.runTransaction(({ read }) => read(document))));
  }
  return nights;
}
