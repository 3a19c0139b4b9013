import { median, sum } from 'simple-statistics';
import { z } from 'zod';

import { computeModulo, roundHalfUp } from '../math';

/** A time of day as `HH:mm`. */
export type ClockTime = string;
export const clockTimeSchema = z.iso.time({ precision: -1 });

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;

export function toMinuteOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3, 5));
}

/** Rounds `minuteCount` and wraps it into one day, so -30 gives 23:30. */
export function toClockTime(minuteCount: number): ClockTime {
  const minuteOfDay = computeModulo(roundHalfUp(minuteCount), MINUTES_PER_DAY);
  const parts = [Math.floor(minuteOfDay / MINUTES_PER_HOUR), minuteOfDay % MINUTES_PER_HOUR];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

export function getLocalClockTime(instant: Date): ClockTime {
  return toClockTime(instant.getHours() * MINUTES_PER_HOUR + instant.getMinutes());
}

export function shiftClockTime(time: ClockTime, minuteCount: number): ClockTime {
  return toClockTime(toMinuteOfDay(time) + minuteCount);
}

/** Minutes on the clock face going forward from `start` to `end`, from 0 to 1439. */
export function getForwardDistance(start: ClockTime, end: ClockTime): number {
  return computeModulo(toMinuteOfDay(end) - toMinuteOfDay(start), MINUTES_PER_DAY);
}

/** Minutes by the shorter way around the clock; positive when `time` is after `reference`. */
export function getSignedDistance(reference: ClockTime, time: ClockTime): number {
  const distance = getForwardDistance(reference, time);
  return distance > MINUTES_PER_DAY / 2 ? distance - MINUTES_PER_DAY : distance;
}

/** 23:30 and 00:30 give 00:00. `times` must not be empty. */
export function computeCircularMean(times: ClockTime[]): ClockTime {
  const radiansPerMinute = (2 * Math.PI) / MINUTES_PER_DAY;
  const angles = times.map((time) => toMinuteOfDay(time) * radiansPerMinute);
  const meanAngle = Math.atan2(sum(angles.map(Math.sin)), sum(angles.map(Math.cos)));
  return toClockTime(meanAngle / radiansPerMinute);
}

/** The median of the signed distances from the circular mean. `times` must not be empty. */
export function computeCircularMedian(times: ClockTime[]): ClockTime {
  const meanTime = computeCircularMean(times);
  return shiftClockTime(meanTime, median(times.map((time) => getSignedDistance(meanTime, time))));
}
