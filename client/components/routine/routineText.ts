import { arcColors, palette } from '@/constants/theme';
import type { ActivityKind, ArcKind } from '@/domain/routine/activities';
import type { QuestKind } from '@/domain/routine/quests';
import type { ReminderKind } from '@/domain/routine/reminders';

import type { IconName } from '../display/Icon';

interface RowStyle {
  icon: IconName;
  color: string;
  title: string;
}

const { hygiene, physical, mental } = arcColors;

export const ARC_NAMES: Record<ArcKind, string> = {
  hygiene: 'Hygiene',
  physical: 'Physical',
  mental: 'Mental',
};

export const ACTIVITY_STYLES: Record<ActivityKind, RowStyle & { subtitle: string }> = {
  caffeine: {
    icon: 'coffee',
    color: hygiene,
    title: 'Caffeine check-in',
    subtitle: 'Cups today, and your last one',
  },
  screenOff: {
    icon: 'smartphone',
    color: hygiene,
    title: 'Screens off',
    subtitle: 'Half an hour before bed',
  },
  lightsOff: { icon: 'moon', color: hygiene, title: 'Lights off', subtitle: 'At bedtime' },
  stretch: {
    icon: 'activity',
    color: physical,
    title: 'Stretch',
    subtitle: 'Five easy moves, two minutes',
  },
  breathing: {
    icon: 'wind',
    color: physical,
    title: '4-7-8 breathing',
    subtitle: 'Four cycles, about a minute',
  },
  journal: {
    icon: 'book-open',
    color: mental,
    title: 'Journal',
    subtitle: 'Stress, mood and a line or two',
  },
  bedtimePlan: {
    icon: 'calendar',
    color: mental,
    title: 'Plan your bedtime',
    subtitle: 'Pick a time to aim for',
  },
};

export const QUEST_STYLES: Record<QuestKind, RowStyle> = {
  logNight: { icon: 'sunrise', color: palette.action, title: 'Log last night' },
  breathing: { icon: 'wind', color: physical, title: 'Breathe for a minute' },
  journal: { icon: 'book-open', color: mental, title: 'Write in your journal' },
  bedtimePlan: { icon: 'calendar', color: mental, title: 'Set tonight’s bedtime' },
  stretch: { icon: 'activity', color: physical, title: 'Do the evening stretch' },
  threeActivities: { icon: 'check-square', color: palette.success, title: 'Finish 3 activities' },
  mentalArc: { icon: 'book-open', color: mental, title: 'Close the mental arc' },
  physicalArc: { icon: 'activity', color: physical, title: 'Close the physical arc' },
  allHygiene: { icon: 'moon', color: hygiene, title: 'Do all 3 hygiene steps' },
  everyArc: { icon: 'target', color: mental, title: 'Start every arc' },
  twoArcs: { icon: 'target', color: palette.action, title: 'Close two arcs' },
  fiveActivities: { icon: 'award', color: palette.stardust, title: 'Finish 5 activities' },
};

export const REMINDER_STYLES: Record<ReminderKind, RowStyle> = {
  windDown: { icon: 'sunset', color: palette.coach, title: 'Wind-down' },
  morningLog: { icon: 'sunrise', color: palette.action, title: 'Morning log' },
};

export const STRESS_NAMES = ['Calm', 'Mostly calm', 'Some stress', 'Stressed', 'Overwhelmed'];
export const MOOD_NAMES = ['Very low', 'Low', 'Okay', 'Good', 'Great'];
