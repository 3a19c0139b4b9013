import { findRoutineDay, routineDaySchema, type RoutineDay } from '@/domain/routine/routineDay';
import { getMonthKey, type CalendarDate } from '@/domain/time/calendarDate';

import { defineMonthlyCollection } from '../persistence/monthlyCollection';
import type { Transaction } from '../persistence/storedDocument';

export const routineDayCollection = defineMonthlyCollection({
  name: 'routineDays',
  label: 'check-ins',
  itemSchema: routineDaySchema,
});

export async function readRoutineDay(
  transaction: Transaction,
  date: CalendarDate,
): Promise<RoutineDay> {
  const days = await transaction.read(routineDayCollection.getMonthDocument(getMonthKey(date)));
  return findRoutineDay(days, date);
}
