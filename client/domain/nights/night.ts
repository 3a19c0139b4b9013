import { z } from 'zod';

import { calendarDateSchema } from '../time/calendarDate';
import { timestampSchema } from '../time/timestamp';

export const MAX_AWAKENINGS = 10;
/** The nightly sleep time that the app's advice and comparisons aim for. */
export const SLEEP_GOAL_MIN = 450;

const minuteCountSchema = z.int().min(0);
export const awakeningsSchema = z.int().min(0).max(MAX_AWAKENINGS);
export const restfulnessSchema = z.int().min(1).max(5);

export const nightSchema = z.object({
  id: z.string(),
  /** The local wake date. */
  date: calendarDateSchema,
  bedAt: timestampSchema,
  wakeAt: timestampSchema,
  latencyMin: minuteCountSchema,
  awakenings: awakeningsSchema,
  restfulness: restfulnessSchema.nullable(),
  snoring: z.boolean().nullable(),
  racingHeart: z.boolean().nullable(),
  awakeMin: minuteCountSchema,
  lightMin: minuteCountSchema,
  deepMin: minuteCountSchema,
  remMin: minuteCountSchema,
  stagesEstimated: z.boolean(),
  hrAvg: z.int().nullable(),
  spo2Avg: z.int().nullable(),
  spo2Min: z.int().nullable(),
  /** Applies to `hrAvg`, `spo2Avg` and `spo2Min`. */
  hrEstimated: z.boolean(),
  source: z.enum(['manual', 'watch']),
  score: z.int().min(0).max(100),
  /** Sleep time as a fraction of time in bed. */
  efficiency: z.number().min(0).max(1),
  createdAt: timestampSchema,
  /** The device, app or vendor that measured the night. */
  sourceName: z.string().optional(),
  /** Stage runs from `bedAt`, each a letter and its minutes: `W10L60D80R25`. */
  hypnogram: z
    .string()
    .regex(/^([WSLDR]\d{1,3})+$/)
    .optional(),
  /** True once the user has changed a measured night. */
  edited: z.boolean().optional(),
});

export type Night = z.infer<typeof nightSchema>;
export type Feelings = Pick<Night, 'restfulness' | 'snoring' | 'racingHeart'>;
export type StageMinutes = Pick<Night, 'awakeMin' | 'lightMin' | 'deepMin' | 'remMin'>;

export function getSleepMinutes(stages: StageMinutes): number {
  return stages.lightMin + stages.deepMin + stages.remMin;
}

export function getTimeInBedMinutes(stages: StageMinutes): number {
  return getSleepMinutes(stages) + stages.awakeMin;
}

export function computeEfficiency(stages: StageMinutes): number {
  return getSleepMinutes(stages) / getTimeInBedMinutes(stages);
}

/** The share of sleep time spent in `stage`, from 0 to 100. */
export function computeStagePercent(stages: StageMinutes, stage: 'deepMin' | 'remMin'): number {
  return (100 * stages[stage]) / getSleepMinutes(stages);
}
