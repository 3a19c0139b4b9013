import type { Clock } from '@/services/clock/clock';

import type { DevSettingsStore } from './devSettings';

export interface AdjustableClock extends Clock {
  /** The clock keeps running from `time`. */
  setTime: (time: Date) => void;
}

export function createAdjustableClock(settings: DevSettingsStore): AdjustableClock {
  return {
    getCurrentTime: () => new Date(Date.now() + settings.getState().clockOffsetMs),
    setTime: (time) => settings.setState({ clockOffsetMs: time.getTime() - Date.now() }),
  };
}
