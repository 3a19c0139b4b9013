import { millisecondsInMinute } from 'date-fns/constants';

import type { SleepSession, SleepStage, StageInterval } from '@/domain/imports/sleepSession';
import { resolveSleepPeriod } from '@/domain/nights/sleepPeriod';
import type { CalendarDate } from '@/domain/time/calendarDate';

import { generateNightInput, getDailyNoise, SLEEPERS } from './sleepers';

const CYCLE_COUNT = 6;

/** The night dated `date` as a watch records it: deep sleep early, and REM growing toward dawn. */
export function generateSleepSession(
  date: CalendarDate,
  sourceName: string,
): SleepSession & { intervals: StageInterval[] } {
  const input = generateNightInput(date, SLEEPERS.typical);
  const { bedAt, wakeAt } = resolveSleepPeriod(input);
  const startMs = Date.parse(bedAt);
  const endMs = Date.parse(wakeAt);

  const runs: [SleepStage, number][] = [['awake', input.latencyMin]];
  for (let cycle = 0; cycle < CYCLE_COUNT; cycle += 1) {
    const noise = getDailyNoise(date, 20 + cycle);
    runs.push(
      ['light', 18 + noise * 14],
      ['deep', Math.max(26 - cycle * 8 + noise * 14, 0)],
      ['light', 16 + cycle * 5],
      ['rem', 6 + cycle * 6 + noise * 8],
      ['awake', cycle > 0 && cycle <= input.awakenings ? 6 + noise * 8 : noise * 3],
    );
  }

  const intervals: StageInterval[] = [];
  for (const [stage, minutes] of runs) {
    const runStartMs = intervals.at(-1)?.endMs ?? startMs;
    const runEndMs = Math.min(runStartMs + Math.round(minutes) * millisecondsInMinute, endMs);
    if (runEndMs > runStartMs) intervals.push({ stage, startMs: runStartMs, endMs: runEndMs });
  }
  return { sourceName, start: { epochMs: startMs }, end: { epochMs: endMs }, intervals };
}
