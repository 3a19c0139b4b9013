import type { IconName } from '@/components/display/Icon';
import type { Allowance, CoachMode, FallbackReason } from '@/domain/coach/coachMode';
import { formatCount } from '@/domain/format/count';
import type { DateFormatter } from '@/domain/format/dateFormatter';
import { toCalendarDate } from '@/domain/time/calendarDate';
import { PLAN_LIMITS } from '@shared/plans';

export const FREE_REPLY_COUNT = PLAN_LIMITS.free.cloudRepliesPerWeek;

/** Says where a reply or brief was written. */
export const MODE_LABELS: Record<CoachMode, { icon: IconName; label: string }> = {
  device: { icon: 'lock', label: 'On this phone' },
  cloud: { icon: 'cloud', label: 'Cloud · Gemini' },
};

export const FALLBACK_NOTICES: Record<FallbackReason, { icon: IconName; message: string }> = {
  offline: { icon: 'wifi-off', message: 'You were offline, so this was written on your phone.' },
  timeout: {
    icon: 'clock',
    message: 'The cloud coach took too long, so this was written on your phone.',
  },
  failure: {
    icon: 'cloud-off',
    message: 'The cloud coach couldn’t answer, so this was written on your phone.',
  },
  allowanceSpent: {
    icon: 'lock',
    message: `Your ${FREE_REPLY_COUNT} free cloud replies for the week were used, so this was written on your phone.`,
  },
  dailyCapReached: {
    icon: 'cloud-off',
    message: 'The free cloud coach was full for the day, so this was written on your phone.',
  },
  burstLimitReached: {
    icon: 'pause',
    message: 'The cloud coach needed a few minutes’ break, so this was written on your phone.',
  },
  unavailable: {
    icon: 'cloud-off',
    message: 'This version has no cloud coach, so this was written on your phone.',
  },
};

/** `allowance` is null for premium. */
export function describeAllowance(allowance: Allowance | null, formatter: DateFormatter): string {
  if (!allowance) return 'Unlimited cloud replies';
  const { remainingCount, nextRenewal } = allowance;
  return remainingCount === 0 && nextRenewal
    ? `Next cloud reply on ${formatter.formatDate(toCalendarDate(nextRenewal))}`
    : `${formatCount(remainingCount, 'cloud reply', 'cloud replies')} left this week`;
}
