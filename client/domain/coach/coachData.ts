import { isAdult } from './coachMode';
import { RECOMMENDED_SLEEP_MIN } from '../brief/findings';
import type { DateFormatter } from '../format/dateFormatter';
import { SLEEP_GOAL_MIN, type Night } from '../nights/night';
import type { Profile } from '../profile/profile';
import type { RoutineDay } from '../routine/routineDay';
import {
  getRoutineDay,
  getTrailingRange,
  toCalendarDate,
  type DateRange,
} from '../time/calendarDate';

/** Two periods of 30 days, and the day before them. */
const DATA_DAY_COUNT = 61;
const TEEN_SLEEP_MIN = 480;

/** Everything that the coach knows about the user. */
export interface CoachData {
  /** The nights in `getCoachDataRange`, oldest first. */
  nights: Night[];
  routineDays: RoutineDay[];
  profile: Profile;
  now: Date;
  formatter: DateFormatter;
}

interface SleepNeed {
  minimumMin: number;
  goalMin: number;
  /** Completes "the ... recommended for ...". */
  recommendation: string;
}

/** Ends on the calendar date, so that it includes a night that ended before 04:00 today. */
export function getCoachDataRange(now: Date): DateRange {
  const { startDate } = getTrailingRange(getRoutineDay(now), DATA_DAY_COUNT);
  return { startDate, endDate: toCalendarDate(now) };
}

export function getSleepNeed({ profile, now }: CoachData): SleepNeed {
  return isAdult(profile, toCalendarDate(now))
    ? {
        minimumMin: RECOMMENDED_SLEEP_MIN,
        goalMin: SLEEP_GOAL_MIN,
        recommendation: '7 hours or more recommended for adults',
      }
    : {
        minimumMin: TEEN_SLEEP_MIN,
        goalMin: TEEN_SLEEP_MIN,
        recommendation: '8 to 10 hours recommended for teenagers',
      };
}

export function isDaySleeper({ profile: { bedtimeTarget } }: CoachData): boolean {
  return bedtimeTarget >= '05:00' && bedtimeTarget < '16:00';
}
