import type { SleepStage, StageInterval } from './sleepSession';

/** Where intervals overlap, the higher value wins: the more specific stage, and awake over all. */
const STAGE_PRIORITY: Record<SleepStage, number> = {
  asleep: 0,
  light: 1,
  rem: 2,
  deep: 3,
  awake: 4,
};

/**
 * Returns consecutive runs that cover `startMs` to `endMs` exactly once. Time that no interval
 * covers is awake, and adjacent runs have different stages.
 */
export function buildTimeline(
  intervals: StageInterval[],
  startMs: number,
  endMs: number,
): StageInterval[] {
  const sortedIntervals = [...intervals].sort((first, second) => first.startMs - second.startMs);
  const timeline: StageInterval[] = [];
  let openIntervals: StageInterval[] = [];
  let cursorMs = startMs;

  function advanceCursor(targetMs: number): void {
    while (cursorMs < targetMs) {
      const topInterval = findHighestPriority(openIntervals);
      const runEndMs = topInterval && topInterval.endMs < targetMs ? topInterval.endMs : targetMs;
      appendRun(timeline, {
        stage: topInterval?.stage ?? 'awake',
        startMs: cursorMs,
        endMs: runEndMs,
      });
      cursorMs = runEndMs;
      openIntervals = openIntervals.filter((interval) => interval.endMs > runEndMs);
    }
  }

  for (const interval of sortedIntervals) {
    advanceCursor(Math.min(interval.startMs, endMs));
    if (interval.endMs > cursorMs) openIntervals.push(interval);
  }
  advanceCursor(endMs);
  return timeline;
}

function findHighestPriority(intervals: StageInterval[]): StageInterval | undefined {
  if (intervals.length === 0) return undefined;
  return intervals.reduce((topInterval, interval) =>
    STAGE_PRIORITY[interval.stage] > STAGE_PRIORITY[topInterval.stage] ? interval : topInterval,
  );
}

function appendRun(timeline: StageInterval[], run: StageInterval): void {
  const lastRun = timeline[timeline.length - 1];
  if (lastRun?.stage === run.stage) lastRun.endMs = run.endMs;
  else timeline.push(run);
}
