import type { HealthAccessProblem } from '@/services/health/healthSource';

export type HealthSyncOutcome = 'synced' | 'noNights' | 'failed' | HealthAccessProblem;

export type HealthSyncState =
  | { status: 'idle' | HealthSyncOutcome }
  /** `backfillFraction` is set once the first sync has found nights to read. */
  | { status: 'syncing'; backfillFraction?: number };
