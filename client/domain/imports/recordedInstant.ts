import { millisecondsInMinute } from 'date-fns/constants';

import { toClockTime } from '../time/clockTime';
import { toTimestamp, type Timestamp } from '../time/timestamp';

export interface RecordedInstant {
  epochMs: number;
  /** Minutes east of UTC where the user slept. When it is absent, the phone's zone applies. */
  utcOffsetMin?: number;
}

export function toRecordedTimestamp(
  instant: RecordedInstant,
  defaultOffsetMin?: number,
): Timestamp {
  const { epochMs, utcOffsetMin = defaultOffsetMin } = instant;
  if (utcOffsetMin === undefined) return toTimestamp(new Date(epochMs));

  const clockText = new Date(epochMs + utcOffsetMin * millisecondsInMinute).toISOString();
  const offsetText = `${utcOffsetMin < 0 ? '-' : '+'}${toClockTime(Math.abs(utcOffsetMin))}`;
  return clockText.slice(0, 19) + (utcOffsetMin === 0 ? 'Z' : offsetText);
}
