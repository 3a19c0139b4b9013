import { SLEEPERS, type Sleeper } from './sleepers';

export interface Scenario {
  /** The length of the history. */
  dayCount: number;
  sleeper?: Sleeper;
  /** The history ends this many days before today. */
  endsDaysAgo?: number;
  /** The share of days without any entry. */
  gapProbability?: number;
  /** False leaves out activities, check-ins and their rewards. */
  hasRoutine?: boolean;
}

export const SCENARIOS = {
  empty: { dayCount: 0 },
  thirteenNights: { dayCount: 13, endsDaysAgo: 1 },
  thirtyNights: { dayCount: 30 },
  tenYears: { dayCount: 3653 },
  poorSleeper: { dayCount: 30, sleeper: SLEEPERS.poor },
  daySleeper: { dayCount: 30, sleeper: SLEEPERS.day },
} satisfies Record<string, Scenario>;
