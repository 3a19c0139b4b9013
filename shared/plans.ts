export type Plan = 'free' | 'premium';

interface PlanLimits {
  /** Pending and active battles, in either role. */
  openBattleCount: number;
  /** Cloud briefs and chat replies together, per rolling 7 days. */
  cloudRepliesPerWeek: number;
  /** Days that History shows, today included. */
  historyDayCount: number;
  /** Per calendar month. */
  exportsPerMonth: number;
  maxLevel: number;
  hasLongTermTrends: boolean;
  hasArchetypeDetails: boolean;
  hasSleepAge: boolean;
}

/** The only table of what each plan includes. The app and the server both read it. */
export const PLAN_LIMITS: Record<Plan, PlanLimits> = {
  free: {
    openBattleCount: 1,
    cloudRepliesPerWeek: 3,
    historyDayCount: 7,
    exportsPerMonth: 1,
    maxLevel: 5,
    hasLongTermTrends: false,
    hasArchetypeDetails: false,
    hasSleepAge: false,
  },
  premium: {
    openBattleCount: 5,
    cloudRepliesPerWeek: Infinity,
    historyDayCount: Infinity,
    exportsPerMonth: Infinity,
    maxLevel: Infinity,
    hasLongTermTrends: true,
    hasArchetypeDetails: true,
    hasSleepAge: true,
  },
};

/** `premiumUntil` is an ISO 8601 instant, or null for a user who has never subscribed. */
export function getPlan(premiumUntil: string | null, now: Date): Plan {
  return premiumUntil !== null && new Date(premiumUntil) > now ? 'premium' : 'free';
}
