import { generateBriefText } from '@/domain/brief/brief';
import type { BriefContext } from '@/domain/brief/briefContext';
import { toTimestamp } from '@/domain/time/timestamp';

import type { AppContext } from '../appContext';
import { briefCollection } from './nightDocuments';
import { putItem, readItem } from '../persistence/monthlyCollection';

export function regenerateBrief(
  { database, services }: AppContext,
  briefContext: BriefContext,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { date } = briefContext.night;
    const currentBrief = await readItem(transaction, briefCollection, date);
    const variant = (currentBrief?.variant ?? 0) + 1;
    await putItem(transaction, briefCollection, {
      date,
      mode: 'device',
      text: generateBriefText(briefContext, variant),
      variant,
      createdAt: toTimestamp(services.clock.getCurrentTime()),
    });
  });
}
