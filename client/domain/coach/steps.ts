import { getSleepNeed, type CoachData } from './coachData';
import { emphasize } from './reply';
import type { FindingKind } from '../brief/findings';
import { suggestBedtime } from '../brief/suggestedBedtime';
import { formatDuration } from '../format/duration';
import type { Habit } from '../insights/patterns';
import { computeEveningPlan } from '../routine/eveningPlan';
import { shiftClockTime, type ClockTime } from '../time/clockTime';

/** Minutes before the target bedtime. */
const LEAD_MIN = { nap: 480, alcohol: 180, meal: 180, exercise: 120 };

export type StepKind =
  | 'alcohol'
  | 'bedroom'
  | 'bedtime'
  | 'breathing'
  | 'caffeine'
  | 'clock'
  | 'darkness'
  | 'exercise'
  | 'heartDoctor'
  | 'journal'
  | 'leaveBed'
  | 'light'
  | 'meal'
  | 'nap'
  | 'screens'
  | 'sideSleeping'
  | 'snoringCheck'
  | 'stretch'
  | 'travelLight'
  | 'travelShift'
  | 'wakeTime'
  | 'windDown';

/** The steps that answer each finding of the morning brief, most useful first. */
export const FINDING_STEPS: Record<FindingKind, StepKind[]> = {
  racingHeart: ['heartDoctor', 'caffeine'],
  veryShortSleep: ['bedtime', 'windDown'],
  shortSleep: ['bedtime', 'windDown'],
  slowOnset: ['leaveBed', 'screens', 'caffeine'],
  frequentAwakenings: ['bedroom', 'alcohol', 'clock'],
  snoring: ['sideSleeping', 'alcohol'],
  unrested: ['windDown', 'caffeine'],
  shiftedBedtime: ['wakeTime', 'bedtime'],
  longSleep: ['wakeTime', 'light'],
  noConcern: ['wakeTime', 'caffeine', 'screens'],
};

export const HABIT_STEPS: Record<Habit, StepKind> = {
  caffeine: 'caffeine',
  exercise: 'exercise',
  stress: 'journal',
  mood: 'light',
};

/** Each time is relative to the user's schedule, so that no step assumes sleeping at night. */
export function describeSteps(data: CoachData): Record<StepKind, string> {
  const { profile, formatter } = data;
  const { goalMin } = getSleepNeed(data);
  const { bedtimeTarget, wakeTarget } = profile;
  const plan = computeEveningPlan(bedtimeTarget);
  const bedtime = suggestBedtime(profile, goalMin);
  const emphasizeTime = (time: ClockTime): string => emphasize(formatter.formatTime(time));
  const emphasizeCutoff = (leadMin: number): string =>
    emphasizeTime(shiftClockTime(bedtimeTarget, -leadMin));
  const bedtimeClause = `For your ${formatter.formatTime(bedtimeTarget)} bedtime,`;

  return {
    alcohol: `${bedtimeClause} have no alcohol after ${emphasizeCutoff(LEAD_MIN.alcohol)}.`,
    bedroom: `Keep the bedroom dark, quiet and ${emphasize('on the cool side')}. Try an eye mask, and earplugs unless you need to hear a child or an alarm.`,
    bedtime: `Be in bed by ${emphasizeTime(bedtime)} to leave room for ${formatDuration(goalMin)} of sleep before ${formatter.formatTime(wakeTarget)}.`,
    breathing: `Try the ${emphasize('4-7-8 breathing')} in your routine at ${emphasizeTime(plan.windDown)}.`,
    caffeine: `${bedtimeClause} have your last caffeine by ${emphasizeTime(plan.lastCaffeine)}.`,
    clock: `When you wake, ${emphasize('leave the clock and your phone alone')}, and keep the lights low.`,
    darkness: `Wear sunglasses on the way home from a night shift, and sleep behind ${emphasize('blackout curtains')} or an eye mask.`,
    exercise: `Move for about 30 minutes on most days, and finish hard workouts by ${emphasizeCutoff(LEAD_MIN.exercise)}.`,
    heartDoctor: `${emphasize('Tell a doctor')} if a racing heart keeps coming back. With chest pain or breathlessness, call your emergency number.`,
    journal: `At ${emphasizeTime(plan.windDown)}, write down what is on your mind and one thing you’ll do about it.`,
    leaveBed: `If sleep hasn’t come after ${emphasize('about 20 minutes')}, get up and do something quiet in dim light until you feel drowsy.`,
    light: `Get ${emphasize('bright light')} soon after you get up at ${formatter.formatTime(wakeTarget)}.`,
    meal: `${bedtimeClause} finish your main meal by ${emphasizeCutoff(LEAD_MIN.meal)}.`,
    nap: `Keep a nap to ${emphasize('20 minutes')}, and finish it by ${emphasizeCutoff(LEAD_MIN.nap)}.`,
    screens: `Put screens away at ${emphasizeTime(plan.screensOff)}, and charge your phone out of reach.`,
    sideSleeping: `Try ${emphasize('sleeping on your side')}, and note any snoring when you log each night.`,
    snoringCheck: `If you or someone near you notices snoring, ${emphasize('note it when you log the night')}, and try sleeping on your side.`,
    stretch: `Try the ${emphasize('gentle stretch')} in your routine before bed, and stop if it hurts.`,
    travelLight: `When you arrive, ${emphasize('eat and sleep on local time')}, and spend time outdoors in daylight.`,
    travelShift: `Before a trip, move your bedtime by ${emphasize('30 to 60 minutes a day')}: earlier to fly east, later to fly west.`,
    wakeTime: `Get up at ${emphasizeTime(wakeTarget)}, on days off too, to keep your body clock steady.`,
    windDown: `To be in bed by ${formatter.formatTime(bedtime)}, lower the lights and do something calm from ${emphasizeTime(computeEveningPlan(bedtime).windDown)}.`,
  };
}
