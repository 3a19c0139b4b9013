import { useEffect } from 'react';

import { refreshCurrentTime, refreshLocale } from '@/stores/environment';
import { refreshEntitlement } from '@/stores/premium/entitlement';
import { refreshNotificationPermission } from '@/stores/reminders/reminders';

import { useAppContext } from './useAppContext';
import { useForegroundEffect } from './useForegroundEffect';

const MINUTE_MS = 60_000;

/** Keeps the app in step with the phone's clock, locale, permissions and store account. */
export function useEnvironmentSync(): void {
  const context = useAppContext();

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    function scheduleNextMinute(): void {
      const delayMs = MINUTE_MS - (context.services.clock.getCurrentTime().getTime() % MINUTE_MS);
      timeout = setTimeout(() => {
        refreshCurrentTime(context);
        scheduleNextMinute();
      }, delayMs);
    }
    scheduleNextMinute();
    return () => clearTimeout(timeout);
  }, [context]);

  useForegroundEffect(() => {
    refreshCurrentTime(context);
    refreshLocale(context);
    // When either of these fails, its last known value stays in force.
    void Promise.allSettled([refreshNotificationPermission(context), refreshEntitlement(context)]);
  });
}
