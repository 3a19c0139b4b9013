import { z } from 'zod';

import { SIGNAL_KINDS, type HealthSignal } from './signals';
import { calendarDateSchema } from '../time/calendarDate';

/**
 * Per signal kind, the dates of its nights when the user dismissed it. Dates are stored instead of
 * IDs, so that editing or re-importing a night does not make it new. The initial value is `{}`.
 */
export const signalDismissalsSchema = z.partialRecord(
  z.enum(SIGNAL_KINDS),
  z.array(calendarDateSchema),
);

export type SignalDismissals = z.infer<typeof signalDismissalsSchema>;

export function dismissSignal(
  dismissals: SignalDismissals,
  signal: HealthSignal,
): SignalDismissals {
  return { ...dismissals, [signal.kind]: signal.nights.map((night) => night.date) };
}

export function restoreSignal(
  dismissals: SignalDismissals,
  signal: HealthSignal,
): SignalDismissals {
  return { ...dismissals, [signal.kind]: [] };
}

/** False once `signal` has a night that it did not have when it was dismissed. */
export function isSignalDismissed(dismissals: SignalDismissals, signal: HealthSignal): boolean {
  const dismissedDates = dismissals[signal.kind] ?? [];
  return signal.nights.every((night) => dismissedDates.includes(night.date));
}
