import type { Night } from '../nights/night';

export type ExportedField = Exclude<keyof Night, 'id' | 'createdAt'>;

/** The prefix that makes a spreadsheet show a cell as text. */
export const FORMULA_ESCAPE = "'";

/**
 * The columns in file order. The export writes the first name of each. To rename a column, put
 * the new name first and keep the old one, so that earlier exports still import.
 */
export const NIGHT_COLUMNS: Record<ExportedField, readonly [string, ...string[]]> = {
  date: ['date'],
  bedAt: ['bed_at'],
  wakeAt: ['wake_at'],
  score: ['score'],
  efficiency: ['efficiency'],
  latencyMin: ['latency_min'],
  awakenings: ['awakenings'],
  awakeMin: ['awake_min'],
  lightMin: ['light_min'],
  deepMin: ['deep_min'],
  remMin: ['rem_min'],
  stagesEstimated: ['stages_estimated'],
  hrAvg: ['hr_avg'],
  spo2Avg: ['spo2_avg'],
  spo2Min: ['spo2_min'],
  hrEstimated: ['hr_estimated'],
  restfulness: ['restfulness'],
  snoring: ['snoring'],
  racingHeart: ['racing_heart'],
  source: ['source'],
  sourceName: ['source_name'],
  edited: ['edited'],
  hypnogram: ['hypnogram'],
};
