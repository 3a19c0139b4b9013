import { useStore } from 'zustand';

import type { DateFormatter } from '@/domain/format/dateFormatter';
import { getRoutineDay, type CalendarDate } from '@/domain/time/calendarDate';
import { getLocalClockTime, type ClockTime } from '@/domain/time/clockTime';
import type { Environment } from '@/stores/environment';

import { useAppContext } from './useAppContext';

export function useEnvironment<Value>(select: (environment: Environment) => Value): Value {
  return useStore(useAppContext().environment, select);
}

export function useFormatter(): DateFormatter {
  return useEnvironment(({ formatter }) => formatter);
}

/** The current routine day. It changes at 04:00. */
export function useToday(): CalendarDate {
  return useEnvironment(({ now }) => getRoutineDay(now));
}

export function useClockTime(): ClockTime {
  return useEnvironment(({ now }) => getLocalClockTime(now));
}
