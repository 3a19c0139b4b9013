import { computeMeanBy } from './statistics';
import type { NightGroup } from './trendPeriod';
import { roundHalfUp } from '../math';
import type { Night } from '../nights/night';
import { getSleepTimes, type SleepTimes } from '../nights/sleepPeriod';
import {
  computeCircularMean,
  getForwardDistance,
  getSignedDistance,
  MINUTES_PER_DAY,
  type ClockTime,
} from '../time/clockTime';

const TICK_STEPS_MIN = [60, 120, 240, 360, 720];
const MAX_TICK_COUNT = 6;

/** Clock minutes after the target bedtime. `shiftClockTime(targetBedtime, offset)` labels one. */
export interface ScheduleSpan {
  bedOffsetMin: number;
  wakeOffsetMin: number;
}

export interface ScheduleChart {
  targetBedtime: ClockTime;
  target: ScheduleSpan;
  /** One per bucket; null where the bucket has no night. */
  spans: (ScheduleSpan | null)[];
  /** The smallest span that contains `target` and all `spans`. */
  extent: ScheduleSpan;
}

export function computeScheduleChart(groups: NightGroup[], targetTimes: SleepTimes): ScheduleChart {
  const target = {
    bedOffsetMin: 0,
    wakeOffsetMin: getForwardDistance(targetTimes.bedTime, targetTimes.wakeTime),
  };
  const bedtimes = groups.flatMap((group) =>
    group.nights.map((night) => getSleepTimes(night).bedTime),
  );

  // Bedtimes are unwrapped around their own mean. Unwrapped around the target, those of a day
  // sleeper who is 12 h off target would fall at opposite ends of the axis.
  const meanBedtime = bedtimes.length > 0 ? computeCircularMean(bedtimes) : targetTimes.bedTime;
  const meanOffsetMin = getSignedDistance(targetTimes.bedTime, meanBedtime);

  function getNightSpan(night: Night): ScheduleSpan {
    const { bedTime, wakeTime } = getSleepTimes(night);
    const bedOffsetMin = meanOffsetMin + getSignedDistance(meanBedtime, bedTime);
    return { bedOffsetMin, wakeOffsetMin: bedOffsetMin + getForwardDistance(bedTime, wakeTime) };
  }

  const spans = groups.map((group) => computeMeanSpan(group.nights.map(getNightSpan)));
  const drawnSpans = [target, ...spans.filter((span) => span !== null)];
  const extent = {
    bedOffsetMin: Math.min(...drawnSpans.map((span) => span.bedOffsetMin)),
    wakeOffsetMin: Math.max(...drawnSpans.map((span) => span.wakeOffsetMin)),
  };
  return { targetBedtime: targetTimes.bedTime, target, spans, extent };
}

/** Evenly spaced offsets within `extent`, aligned with the target bedtime; at most six. */
export function listScheduleTicks({ bedOffsetMin, wakeOffsetMin }: ScheduleSpan): number[] {
  const spanMin = wakeOffsetMin - bedOffsetMin;
  const stepMin = TICK_STEPS_MIN.find((step) => spanMin / step < MAX_TICK_COUNT) ?? MINUTES_PER_DAY;
  const firstIndex = Math.ceil(bedOffsetMin / stepMin);
  const length = Math.floor(wakeOffsetMin / stepMin) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * stepMin);
}

function computeMeanSpan(spans: ScheduleSpan[]): ScheduleSpan | null {
  if (spans.length === 0) return null;
  return {
    bedOffsetMin: roundHalfUp(computeMeanBy(spans, (span) => span.bedOffsetMin)),
    wakeOffsetMin: roundHalfUp(computeMeanBy(spans, (span) => span.wakeOffsetMin)),
  };
}
