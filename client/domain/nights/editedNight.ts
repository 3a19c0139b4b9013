import {
  computeManualNight,
  MINUTES_PER_AWAKENING,
  type ManualNightInput,
  type ManualNightResult,
} from './manualNight';
import {
  computeEfficiency,
  computeStagePercent,
  getSleepMinutes,
  getTimeInBedMinutes,
  type Feelings,
  type Night,
} from './night';
import { computeScore } from './score';
import { findTimeInBedError, resolveSleepPeriod } from './sleepPeriod';
import { splitSleepMinutes } from './stageEstimate';
import { getElapsedMinutes } from '../time/timestamp';

interface EditOptions {
  /** A measured night. */
  originalNight: Night;
  /** Null where neither the device nor the user gave an answer. Overrides those of `input`. */
  feelings: Feelings;
  now: Date;
}

/**
 * Applies the wizard's answers to a measured night. Its vitals stay. When the sleep time changes,
 * its stages keep their proportions and become estimates. On another date no measurement
 * applies, so the result is a manual night.
 */
export function computeEditedNight(
  input: ManualNightInput,
  { originalNight, feelings, now }: EditOptions,
): ManualNightResult {
  if (input.date !== originalNight.date) {
    return computeManualNight(input, { id: originalNight.id, now, originalNight });
  }

  const period = resolveSleepPeriod(input, originalNight);
  const hasSamePeriod =
    period.bedAt === originalNight.bedAt && period.wakeAt === originalNight.wakeAt;
  const { latencyMin, awakenings } = input;
  const hasSameWakefulness =
    latencyMin === originalNight.latencyMin && awakenings === originalNight.awakenings;
  if (hasSamePeriod && hasSameWakefulness) return { night: applyFeelings(originalNight, feelings) };

  const timeInBedMin = hasSamePeriod
    ? getTimeInBedMinutes(originalNight)
    : getElapsedMinutes(period.bedAt, period.wakeAt);
  const timeInBedError = findTimeInBedError(timeInBedMin);
  if (timeInBedError) return { error: timeInBedError };

  const awakeMin = adjustAwakeMinutes(originalNight, input);
  const sleepMin = timeInBedMin - awakeMin;
  if (sleepMin < 1) return { error: 'noSleepTime' };

  const stages = {
    awakeMin,
    ...splitSleepMinutes(sleepMin, {
      deepPercent: computeStagePercent(originalNight, 'deepMin'),
      remPercent: computeStagePercent(originalNight, 'remMin'),
    }),
  };
  return {
    night: {
      ...originalNight,
      ...period,
      ...feelings,
      ...stages,
      latencyMin,
      awakenings,
      stagesEstimated: originalNight.stagesEstimated || sleepMin !== getSleepMinutes(originalNight),
      score: computeScore({ ...stages, awakenings }),
      efficiency: computeEfficiency(stages),
      hypnogram: undefined,
      edited: true,
    },
  };
}

function applyFeelings(night: Night, feelings: Feelings): Night {
  const isUnchanged =
    feelings.restfulness === night.restfulness &&
    feelings.snoring === night.snoring &&
    feelings.racingHeart === night.racingHeart;
  return isUnchanged ? night : { ...night, ...feelings, edited: true };
}

function adjustAwakeMinutes(night: Night, { latencyMin, awakenings }: ManualNightInput): number {
  const awakeAfterOnsetMin =
    night.awakeMin - night.latencyMin + MINUTES_PER_AWAKENING * (awakenings - night.awakenings);
  return latencyMin + Math.max(awakeAfterOnsetMin, 0);
}
