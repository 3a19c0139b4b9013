import { z } from 'zod';

import { findTimeInBedError, type TimeInBedError } from '../nights/sleepPeriod';
import { clockTimeSchema, getForwardDistance } from '../time/clockTime';

export const MIN_AGE = 13;
const MAX_AGE = 120;

export const profileSchema = z.object({
  id: z.string(),
  birthYear: z.int(),
  sex: z.enum(['female', 'male', 'other']).nullable(),
  bedtimeTarget: clockTimeSchema,
  wakeTarget: clockTimeSchema,
  source: z.enum(['manual', 'wearable']),
});

export type Profile = z.infer<typeof profileSchema>;
export type ProfileDetails = Omit<Profile, 'id'>;
export type TargetSchedule = Pick<Profile, 'bedtimeTarget' | 'wakeTarget'>;
export type BirthYearError = 'invalidYear' | 'belowMinimumAge';

export function findBirthYearError(birthYear: number, now: Date): BirthYearError | null {
  const age = now.getFullYear() - birthYear;
  if (!Number.isInteger(age) || age < 0 || age > MAX_AGE) return 'invalidYear';
  return age < MIN_AGE ? 'belowMinimumAge' : null;
}

export function getScheduledMinutes(schedule: TargetSchedule): number {
  return getForwardDistance(schedule.bedtimeTarget, schedule.wakeTarget);
}

export function findScheduleError(schedule: TargetSchedule): TimeInBedError | null {
  // Equal times are 24 hours apart, as in the wizard.
  if (schedule.bedtimeTarget === schedule.wakeTarget) return 'timeInBedTooLong';
  return findTimeInBedError(getScheduledMinutes(schedule));
}
