import { computeMeanBy } from './statistics';
import type { NightGroup } from './trendPeriod';
import { roundHalfUp } from '../math';
import type { Night } from '../nights/night';
import { getSleepTimes, type SleepTimes } from '../nights/sleepPeriod';
import { computeCircularMean, getForwardDistance, getSignedDistance } from '../time/clockTime';

/** Clock minutes after the target bedtime. `shiftClockTime(target.bedTime, offset)` labels one. */
export interface ScheduleSpan {
  bedOffsetMin: number;
  wakeOffsetMin: number;
}

export interface ScheduleChart {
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
  return { target, spans, extent };
}

function computeMeanSpan(spans: ScheduleSpan[]): ScheduleSpan | null {
  if (spans.length === 0) return null;
  return {
    bedOffsetMin: roundHalfUp(computeMeanBy(spans, (span) => span.bedOffsetMin)),
    wakeOffsetMin: roundHalfUp(computeMeanBy(spans, (span) => span.wakeOffsetMin)),
  };
}
