import { useEffect } from 'react';

import { refreshCurrentTime, refreshLocale } from '@/stores/environment';
import { refreshEntitlement } from '@/stores/premium/entitlement';
import { refreshNotificationPermission } from '@/stores/reminders/reminders';

import { useAppContext } from './useAppContext';
import { useEnvironment } from './useEnvironment';
import { useForegroundEffect } from './useForegroundEffect';

const MINUTE_MS = 60_000;

/** Keeps the app in step with the phone's clock, locale, permissions and store account. */
export function useEnvironmentSync(): void {
  const context = useAppContext();
  const nowMs = useEnvironment(({ now }) => now.getTime());

  useEffect(() => {
    const interval = setInterval(
      () => refreshCurrentTime(context),
      MINUTE_MS - (nowMs % MINUTE_MS),
    );
    return () => clearInterval(interval);
  }, [context, nowMs]);

  useForegroundEffect(() => {
    refreshCurrentTime(context);
    refreshLocale(context);
    // When either of these fails, its last known value stays in force.
    void Promise.allSettled([refreshNotificationPermission(context), refreshEntitlement(context)]);
  });
}
