import { shallow } from 'zustand/vanilla/shallow';

import { generateBriefText, type Brief } from '@/domain/brief/brief';
import type { BriefContext } from '@/domain/brief/briefContext';
import { createPromptNights, parseCloudReply } from '@/domain/coach/cloudPrompt';
import { toPlainText } from '@/domain/coach/reply';
import { toLocalInstant } from '@/domain/time/calendarDate';
import { toTimestamp } from '@/domain/time/timestamp';

import type { AppContext } from '../appContext';
import { briefCollection, nightCollection } from './nightDocuments';
import { readCoachData } from '../coach/coachData';
import { requestCloudText, type CloudOutcome } from '../coach/requestCloudText';
import { putItem, readItem } from '../persistence/monthlyCollection';

function requestCloudBrief(
  context: AppContext,
  { night: { date } }: BriefContext,
): Promise<CloudOutcome | null> {
  return requestCloudText(context, async () => {
    const data = await context.database.runTransaction((transaction) =>
      readCoachData(transaction, context, toLocalInstant(date, '12:00')),
    );
    return { task: 'brief', nights: createPromptNights(data, date) };
  });
}

/** Stores nothing when the night was edited or deleted while the request was pending. */
function storeBrief(
  { database, services }: AppContext,
  briefContext: BriefContext,
  outcome: CloudOutcome | null,
  variantOffset: number,
): Promise<void> {
  const { night, formatter } = briefContext;
  return database.runTransaction(async (transaction) => {
    if (!shallow(await readItem(transaction, nightCollection, night.date), night)) return;
    const currentBrief = await readItem(transaction, briefCollection, night.date);
    const variant = (currentBrief?.variant ?? 0) + variantOffset;
    const content: Pick<Brief, 'mode' | 'text' | 'fallbackReason'> =
      outcome && 'text' in outcome
        ? { mode: 'cloud', text: toPlainText(parseCloudReply(outcome.text, formatter)) }
        : { mode: 'device', text: generateBriefText(briefContext, variant), ...outcome };
    const createdAt = toTimestamp(services.clock.getCurrentTime());
    await putItem(transaction, briefCollection, {
      date: night.date,
      variant,
      createdAt,
      ...content,
    });
  });
}

/** Writes a new brief in the current coach mode, or on the phone when the cloud gives none. */
export async function regenerateBrief(
  context: AppContext,
  briefContext: BriefContext,
): Promise<void> {
  await storeBrief(context, briefContext, await requestCloudBrief(context, briefContext), 1);
}

/** Replaces the first brief with a cloud one. After a fallback its wording stays as it is. */
export async function upgradeBrief(context: AppContext, briefContext: BriefContext): Promise<void> {
  const outcome = await requestCloudBrief(context, briefContext);
  if (outcome) await storeBrief(context, briefContext, outcome, 0);
}
