import {
  createAnswerPrompt,
  createPromptNights,
  parseCloudReply,
} from '@/domain/coach/cloudPrompt';
import { countRepeats, findPreviousQuestion, type Exchange } from '@/domain/coach/exchange';
import { generateReply } from '@/domain/coach/generateReply';
import { parseQuestion } from '@/domain/coach/parser/parseQuestion';
import { toCalendarDate } from '@/domain/time/calendarDate';
import { toTimestamp } from '@/domain/time/timestamp';

import { putExchange, readLatestExchanges } from './chatHistory';
import { readCoachData } from './coachData';
import { requestCloudText } from './requestCloudText';
import type { AppContext } from '../appContext';

/** A retry repeats `id`, so that it replaces the first attempt. */
export type OutgoingMessage = Pick<Exchange, 'id' | 'text'>;

/**
 * Stores the message with its on-device reply, which cloud mode then replaces. So a message is
 * never left unanswered, and a phone that cannot store it spends no cloud reply.
 */
export async function askCoach(
  context: AppContext,
  { id, text }: OutgoingMessage,
): Promise<Exchange> {
  const { database, services } = context;
  const now = services.clock.getCurrentTime();
  const { exchange, data } = await database.runTransaction(async (transaction) => {
    const history = (await readLatestExchanges(transaction)).filter((item) => item.id !== id);
    const question = parseQuestion(text, findPreviousQuestion(history, now));
    const coachData = await readCoachData(transaction, context, now);
    const deviceExchange: Exchange = {
      id,
      date: toCalendarDate(now),
      createdAt: toTimestamp(now),
      text,
      question,
      reply: generateReply(question, coachData, countRepeats(history, question)),
      mode: 'device',
    };
    await putExchange(transaction, deviceExchange);
    return { exchange: deviceExchange, data: coachData };
  });

  const outcome = await requestCloudText(context, async () =>
    createAnswerPrompt(exchange.question, createPromptNights(data, exchange.date)),
  );
  if (!outcome) return exchange;
  const finalExchange: Exchange =
    'text' in outcome
      ? { ...exchange, mode: 'cloud', reply: parseCloudReply(outcome.text, data.formatter) }
      : { ...exchange, ...outcome };
  await database.runTransaction((transaction) => putExchange(transaction, finalExchange));
  return finalExchange;
}
