import { z } from 'zod';

import { computeEveningPlan } from './eveningPlan';
import type { TargetSchedule } from '../profile/profile';
import { shiftClockTime, type ClockTime } from '../time/clockTime';

const MORNING_LOG_DELAY_MIN = 20;

export const reminderKindSchema = z.enum(['windDown', 'morningLog']);
export type ReminderKind = z.infer<typeof reminderKindSchema>;

export interface Reminder {
  kind: ReminderKind;
  time: ClockTime;
  title: string;
  body: string;
}

export function listReminders(schedule: TargetSchedule): Reminder[] {
  return [
    {
      kind: 'windDown',
      time: computeEveningPlan(schedule.bedtimeTarget).windDown,
      title: 'Time to wind down',
      body: 'Bedtime is getting close. A few small steps close your ring.',
    },
    {
      kind: 'morningLog',
      time: shiftClockTime(schedule.wakeTarget, MORNING_LOG_DELAY_MIN),
      title: 'How did you sleep?',
      body: 'Your review is a few taps away.',
    },
  ];
}
