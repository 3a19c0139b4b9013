import { TZDate } from '@date-fns/tz';
import { formatISO } from 'date-fns/formatISO';

import type { BattleNight } from '@shared/battles/battle';

const LOCK_HOUR = 12;

export function isValidTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** `nightCount` nights, of which the first is dated the day after `acceptedAt` in `timeZone`. */
export function buildSchedule(
  acceptedAt: Date,
  timeZone: string,
  nightCount: number,
): BattleNight[] {
  const today = new TZDate(acceptedAt, timeZone);
  const getLocalTime = (dayOffset: number, hour: number): TZDate =>
    new TZDate(today.getFullYear(), today.getMonth(), today.getDate() + dayOffset, hour, timeZone);

  return Array.from({ length: nightCount }, (_, index) => {
    const dayStart = getLocalTime(index + 1, 0);
    return {
      date: formatISO(dayStart, { representation: 'date' }),
      opensAt: toUtcString(dayStart),
      locksAt: toUtcString(getLocalTime(index + 2, LOCK_HOUR)),
    };
  });
}

/** `TZDate.toISOString` writes the zone's offset, which would break ordering by string. */
function toUtcString(time: TZDate): string {
  return new Date(time.getTime()).toISOString();
}
