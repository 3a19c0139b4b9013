import { z } from 'zod';

import { exchangeSchema, type Exchange } from '@/domain/coach/exchange';
import { getMonthKey, type MonthKey } from '@/domain/time/calendarDate';

import type { AppContext } from '../appContext';
import { defineMonthlyCollection, listStoredMonths } from '../persistence/monthlyCollection';
import type { StoredDocument, Transaction } from '../persistence/storedDocument';

/** Bounds the size of a month's document, and with it the cost of a question. */
export const MAX_EXCHANGES_PER_MONTH = 200;

export const exchangeCollection = defineMonthlyCollection({
  name: 'coachExchanges',
  label: 'coach chat',
  itemSchema: exchangeSchema,
});

/** The months that hold an exchange, oldest first. */
export const chatMonthsDocument: StoredDocument<MonthKey[]> = {
  key: 'coachMonths',
  label: 'list of coach chats',
  schema: z.array(z.string()),
  defaultValue: [],
  async recover(transaction) {
    const months = await listStoredMonths(transaction, exchangeCollection);
    await transaction.update(chatMonthsDocument, () => months);
  },
};

/** The exchanges of the latest month that has any, oldest first. */
export async function readLatestExchanges({ read }: Transaction): Promise<Exchange[]> {
  const month = (await read(chatMonthsDocument)).at(-1);
  return month ? read(exchangeCollection.getMonthDocument(month)) : [];
}

/** Appends `exchange`, and removes an earlier one with its ID. */
export async function putExchange({ update }: Transaction, exchange: Exchange): Promise<void> {
  const month = getMonthKey(exchange.date);
  await update(exchangeCollection.getMonthDocument(month), (exchanges) =>
    [...exchanges.filter(({ id }) => id !== exchange.id), exchange].slice(-MAX_EXCHANGES_PER_MONTH),
  );
  await update(chatMonthsDocument, (months) =>
    months.includes(month) ? months : [...months, month].sort(),
  );
}

export function clearChat({ database }: AppContext): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const month of await listStoredMonths(transaction, exchangeCollection)) {
      await transaction.update(exchangeCollection.getMonthDocument(month), (exchanges) =>
        exchanges.length > 0 ? [] : exchanges,
      );
    }
    await transaction.update(chatMonthsDocument, () => []);
  });
}
