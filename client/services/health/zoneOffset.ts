import { millisecondsInMinute } from 'date-fns/constants';

/** Constructing a formatter is slow. Null marks a name that the phone does not know. */
const formatsByZone = new Map<string, Intl.DateTimeFormat | null>();

function createFormat(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    return null;
  }
}

/** Minutes east of UTC in the IANA zone `timeZone` at `instant`. Undefined for an unknown zone. */
export function findUtcOffsetMinutes(timeZone: string, instant: Date): number | undefined {
  if (!formatsByZone.has(timeZone)) formatsByZone.set(timeZone, createFormat(timeZone));
  const fields = formatsByZone.get(timeZone)?.format(instant).match(/\d+/g)?.map(Number) ?? [];
  const [month, day, year, hour, minute] = fields;
  if (month === undefined || year === undefined) return undefined;
  const clockMin = Date.UTC(year, month - 1, day, hour, minute) / millisecondsInMinute;
  return clockMin - Math.floor(instant.getTime() / millisecondsInMinute);
}
