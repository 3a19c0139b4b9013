import { getScheduledMinutes, type TargetSchedule } from '../profile/profile';
import { shiftClockTime, type ClockTime } from '../time/clockTime';

export const TYPICAL_LATENCY_MIN = 15;

/** The target bedtime, or an earlier one when the schedule has no room for `sleepMin` of sleep. */
export function suggestBedtime(schedule: TargetSchedule, sleepMin: number): ClockTime {
  const timeInBedMin = sleepMin + TYPICAL_LATENCY_MIN;
  return getScheduledMinutes(schedule) >= timeInBedMin
    ? schedule.bedtimeTarget
    : shiftClockTime(schedule.wakeTarget, -timeInBedMin);
}
