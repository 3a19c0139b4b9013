import { toCalendarDate } from '@/domain/time/calendarDate';
import { useDocument } from '@/hooks/useDocuments';
import { useFormatter } from '@/hooks/useEnvironment';
import { usePlan } from '@/hooks/usePlan';
import type { BillingPeriod } from '@/services/billing/billing';
import { entitlementDocument } from '@/stores/premium/entitlement';

export const PERIOD_NAMES: Record<BillingPeriod, string> = { month: 'Monthly', year: 'Yearly' };

/** The plan and its end date, or null for a user who has never subscribed. */
export function useSubscriptionText(): string | null {
  const entitlement = useDocument(entitlementDocument);
  const isPremium = usePlan() === 'premium';
  const { formatLongDate } = useFormatter();
  if (!entitlement) return null;
  const endDate = formatLongDate(toCalendarDate(new Date(entitlement.premiumUntil)));
  return isPremium
    ? `${PERIOD_NAMES[entitlement.period]} plan, until ${endDate}`
    : `Premium ended on ${endDate}`;
}
