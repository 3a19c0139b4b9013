export type HealthAccess = 'granted' | 'denied' | 'unavailable';

/** The phone's health store, which holds the nights that a wearable recorded. */
export interface HealthSource {
  requestAccess: () => Promise<HealthAccess>;
}

/** For a build that has no health store. The app then offers manual entry. */
export const unavailableHealthSource: HealthSource = {
  requestAccess: () => Promise.resolve('unavailable'),
};
