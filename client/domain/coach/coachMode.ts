import { z } from 'zod';

import { PLAN_LIMITS } from '@shared/plans';

import type { Profile } from '../profile/profile';
import type { CalendarDate } from '../time/calendarDate';

/** Gemini's terms require users to be at least this old. */
export const ADULT_AGE = 18;

export const coachModeSchema = z.enum(['device', 'cloud']);

/** Why a request in cloud mode was answered on the phone. */
export const fallbackReasonSchema = z.enum([
  'offline',
  'timeout',
  'failure',
  'allowanceSpent',
  'dailyCapReached',
  'burstLimitReached',
  'unavailable',
]);

export type CoachMode = z.infer<typeof coachModeSchema>;
export type FallbackReason = z.infer<typeof fallbackReasonSchema>;

/** True from the calendar year of the 18th birthday, because the profile has no birth date. */
export function isAdult({ birthYear }: Pick<Profile, 'birthYear'>, today: CalendarDate): boolean {
  return Number(today.slice(0, 4)) - birthYear >= ADULT_AGE;
}

export interface Allowance {
  remainingCount: number;
  /** Null while no reply is spent. */
  nextRenewal: Date | null;
}

/** The free plan's cloud replies. `renewalTimes` has one instant per spent reply, earliest first. */
export function computeAllowance(renewalTimes: string[], now: Date): Allowance {
  const renewals = renewalTimes.map((time) => new Date(time)).filter((renewal) => renewal > now);
  return {
    remainingCount: Math.max(PLAN_LIMITS.free.cloudRepliesPerWeek - renewals.length, 0),
    nextRenewal: renewals[0] ?? null,
  };
}
