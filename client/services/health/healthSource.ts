import type { SleepSession, TimeWindow } from '@/domain/imports/sleepSession';
import type { VitalReadings } from '@/domain/imports/vitalReadings';

export type HealthAccessProblem = 'denied' | 'unavailable' | 'updateRequired';
export type HealthAccess = 'granted' | HealthAccessProblem;

/** The phone's health store, which holds the nights that a wearable recorded. It is only read. */
export interface HealthSource {
  storeName: 'Apple Health' | 'Health Connect';
  /** Shows the system prompt. HealthKit hides a refusal: it reports `granted` and has no data. */
  requestAccess: () => Promise<HealthAccess>;
  /** Shows no prompt, so access that was never requested is `denied`. Call it before a read. */
  getAccess: () => Promise<HealthAccess>;
  /** A session that crosses the edge of `window` can also be returned for the adjacent window. */
  readSessions: (window: TimeWindow) => Promise<SleepSession[]>;
  /** Can include readings outside `window`. A kind that the user has not permitted is empty. */
  readVitals: (window: TimeWindow) => Promise<VitalReadings>;
  /** Opens the app in which the user controls access. */
  openSettings: () => Promise<void>;
}
