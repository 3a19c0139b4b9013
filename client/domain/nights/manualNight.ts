import { z } from 'zod';

import {
  awakeningsSchema,
  computeEfficiency,
  restfulnessSchema,
  type Night,
  type StageMinutes,
} from './night';
import { isUnrested } from './rating';
import { computeScore } from './score';
import { findTimeInBedError, resolveSleepPeriod, type TimeInBedError } from './sleepPeriod';
import { splitSleepMinutes, TYPICAL_STAGE_PERCENTS } from './stageEstimate';
import { calendarDateSchema, toCalendarDate } from '../time/calendarDate';
import { clockTimeSchema } from '../time/clockTime';
import { getElapsedMinutes, toTimestamp } from '../time/timestamp';

export const manualNightInputSchema = z.object({
  date: calendarDateSchema,
  bedTime: clockTimeSchema,
  wakeTime: clockTimeSchema,
  latencyMin: z.int().min(0),
  awakenings: awakeningsSchema,
  restfulness: restfulnessSchema,
  snoring: z.boolean(),
  racingHeart: z.boolean(),
});

export type ManualNightInput = z.infer<typeof manualNightInputSchema>;
export type ManualNightError = 'futureDate' | TimeInBedError | 'noSleepTime';
export type ManualNightResult = { night: Night } | { error: ManualNightError };

interface ManualNightOptions {
  id: string;
  now: Date;
  /** The night that `input` is an edit of. */
  originalNight?: Night;
}

export const MINUTES_PER_AWAKENING = 8;

/** Estimates a night from the wizard's answers, or returns the first rule that they violate. */
export function computeManualNight(
  input: ManualNightInput,
  { id, now, originalNight }: ManualNightOptions,
): ManualNightResult {
  if (input.date > toCalendarDate(now)) return { error: 'futureDate' };

  const period = resolveSleepPeriod(input, originalNight);
  const timeInBedMin = getElapsedMinutes(period.bedAt, period.wakeAt);
  const timeInBedError = findTimeInBedError(timeInBedMin);
  if (timeInBedError) return { error: timeInBedError };

  const awakeMin = input.latencyMin + MINUTES_PER_AWAKENING * input.awakenings;
  if (awakeMin >= timeInBedMin) return { error: 'noSleepTime' };

  const stages = { awakeMin, ...estimateSleepStages(timeInBedMin - awakeMin, input.restfulness) };
  return {
    night: {
      id,
      date: input.date,
      ...period,
      latencyMin: input.latencyMin,
      awakenings: input.awakenings,
      restfulness: input.restfulness,
      snoring: input.snoring,
      racingHeart: input.racingHeart,
      ...stages,
      stagesEstimated: true,
      ...estimateVitals(input),
      hrEstimated: true,
      source: 'manual',
      score: computeScore({ ...stages, awakenings: input.awakenings }),
      efficiency: computeEfficiency(stages),
      createdAt: originalNight?.createdAt ?? toTimestamp(now),
    },
  };
}

function estimateSleepStages(
  sleepMin: number,
  restfulness: number,
): Omit<StageMinutes, 'awakeMin'> {
  const percentAdjustment = 1.5 * (restfulness - 3);
  return splitSleepMinutes(sleepMin, {
    deepPercent: TYPICAL_STAGE_PERCENTS.deepPercent + percentAdjustment,
    remPercent: TYPICAL_STAGE_PERCENTS.remPercent + percentAdjustment,
  });
}

function estimateVitals(input: ManualNightInput): Pick<Night, 'hrAvg' | 'spo2Avg' | 'spo2Min'> {
  const spo2Avg = 96 - (input.snoring ? 2 : 0) - (isUnrested(input) ? 1 : 0);
  return {
    hrAvg: 58 + 4 * (5 - input.restfulness) + (input.racingHeart ? 8 : 0),
    spo2Avg,
    spo2Min: spo2Avg - 3 - (input.snoring ? 3 : 0),
  };
}
