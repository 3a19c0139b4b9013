import { roundHalfUp } from '../math';
import { getDurationMinutes, type SleepSession } from './sleepSession';
import type { Night } from '../nights/night';

export type VitalName = 'hrAvg' | 'spo2Avg' | 'spo2Min';

/** Vendors write 0 or 255 for "no reading", so a value outside its range was not measured. */
const OXYGEN_RANGE = { minimum: 50, maximum: 100 };
const PLAUSIBLE_RANGES = {
  hrAvg: { minimum: 20, maximum: 220 },
  spo2Avg: OXYGEN_RANGE,
  spo2Min: OXYGEN_RANGE,
};

/** Averages are weighted by session length. A value that no session has is null. */
export function combineVitals(sessions: SleepSession[]): Pick<Night, VitalName | 'snoring'> {
  const oxygenMinimums = sessions.flatMap((session) => getVital(session, 'spo2Min') ?? []);
  const snoringFlags = sessions.flatMap((session) => session.snoring ?? []);
  return {
    hrAvg: computeWeightedMean(sessions, 'hrAvg'),
    spo2Avg: computeWeightedMean(sessions, 'spo2Avg'),
    spo2Min: oxygenMinimums.length > 0 ? roundHalfUp(Math.min(...oxygenMinimums)) : null,
    snoring: snoringFlags.length > 0 ? snoringFlags.includes(true) : null,
  };
}

/** Completes the vitals of `session` from a `duplicate` that records the same sleep. */
export function fillMissingVitals(session: SleepSession, duplicate: SleepSession): SleepSession {
  return {
    ...session,
    hrAvg: getVital(session, 'hrAvg') ?? duplicate.hrAvg,
    spo2Avg: getVital(session, 'spo2Avg') ?? duplicate.spo2Avg,
    spo2Min: getVital(session, 'spo2Min') ?? duplicate.spo2Min,
  };
}

export function isPlausibleVital(name: VitalName, value: number): boolean {
  const { minimum, maximum } = PLAUSIBLE_RANGES[name];
  return value >= minimum && value <= maximum;
}

function getVital(session: SleepSession, name: VitalName): number | undefined {
  const value = session[name];
  return value !== undefined && isPlausibleVital(name, value) ? value : undefined;
}

function computeWeightedMean(sessions: SleepSession[], name: VitalName): number | null {
  let weightedSum = 0;
  let totalWeight = 0;
  for (const session of sessions) {
    const value = getVital(session, name);
    if (value === undefined) continue;
    weightedSum += value * getDurationMinutes(session);
    totalWeight += getDurationMinutes(session);
  }
  return totalWeight > 0 ? roundHalfUp(weightedSum / totalWeight) : null;
}
