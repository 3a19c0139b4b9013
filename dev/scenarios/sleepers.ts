import { clamp, roundToStep } from '@/domain/math';
import type { ManualNightInput } from '@/domain/nights/manualNight';
import type { TargetSchedule } from '@/domain/profile/profile';
import { countDaysBetween, shiftDate, type CalendarDate } from '@/domain/time/calendarDate';
import { shiftClockTime } from '@/domain/time/clockTime';

export interface Sleeper extends TargetSchedule {
  /** How far bed and wake times stray from the target. */
  spreadMin: number;
  latencyMin: number;
  awakenings: number;
  restfulness: number;
  snoringProbability: number;
}

const TYPICAL: Sleeper = {
  bedtimeTarget: '23:00',
  wakeTarget: '07:00',
  spreadMin: 50,
  latencyMin: 15,
  awakenings: 1,
  restfulness: 3.5,
  snoringProbability: 0,
};

export const SLEEPERS = {
  typical: TYPICAL,
  day: { ...TYPICAL, bedtimeTarget: '08:30', wakeTarget: '15:30' },
  poor: {
    bedtimeTarget: '00:15',
    wakeTarget: '06:30',
    spreadMin: 80,
    latencyMin: 40,
    awakenings: 4,
    restfulness: 2,
    snoringProbability: 0.4,
  },
} satisfies Record<string, Sleeper>;

interface DayHabits {
  caffeineCups: number;
  exerciseMin: number;
  stress: number;
  mood: number;
}

/** A number from 0 to 1 that depends only on `date` and `channel`, so scenarios are repeatable. */
export function getDailyNoise(date: CalendarDate, channel: number): number {
  const dayIndex = countDaysBetween('2000-01-01', date);
  return Math.abs(Math.sin(dayIndex * 91.7 + channel * 37.3) * 10_000) % 1;
}

export function generateHabits(date: CalendarDate): DayHabits {
  return {
    caffeineCups: Math.floor(getDailyNoise(date, 1) * 5),
    exerciseMin: roundToStep(getDailyNoise(date, 2) * 60, 15),
    stress: 1 + Math.floor(getDailyNoise(date, 3) * 5),
    mood: 2 + Math.floor(getDailyNoise(date, 4) * 4),
  };
}

/** Caffeine and stress on the day before make the night worse, and exercise makes it better. */
export function generateNightInput(date: CalendarDate, sleeper: Sleeper): ManualNightInput {
  const { caffeineCups, exerciseMin, stress } = generateHabits(shiftDate(date, -1));
  const strain = (caffeineCups - 2) * 0.35 + (stress - 3) * 0.2 - (exerciseMin - 30) / 60;
  const getOffset = (channel: number): number => getDailyNoise(date, channel) * 2 - 1;
  const bedShiftMin = (getOffset(5) * 0.7 + strain * 0.4 + 0.3) * sleeper.spreadMin;
  return {
    date,
    bedTime: shiftClockTime(sleeper.bedtimeTarget, roundToStep(bedShiftMin, 5)),
    wakeTime: shiftClockTime(
      sleeper.wakeTarget,
      roundToStep(getOffset(6) * sleeper.spreadMin * 0.6, 5),
    ),
    latencyMin: Math.max(roundToStep(sleeper.latencyMin + strain * 8 + getOffset(7) * 8, 5), 5),
    awakenings: clamp(Math.round(sleeper.awakenings + strain * 0.6 + getOffset(8) * 1.4), 0, 10),
    restfulness: clamp(Math.round(sleeper.restfulness - strain * 0.6 + getOffset(9)), 1, 5),
    snoring: getDailyNoise(date, 10) < sleeper.snoringProbability,
    racingHeart: false,
  };
}
