import { toCalendarDate } from '@/domain/time/calendarDate';
import { getLocalClockTime } from '@/domain/time/clockTime';
import { useLazyDocument } from '@/hooks/useDocuments';
import { useEnvironment, useFormatter } from '@/hooks/useEnvironment';
import { useHealthSyncState } from '@/hooks/useHealthSync';
import { lastSyncDocument } from '@/stores/health/healthDocuments';

/** "Synced today at 08:10". Undefined while the stored time is not loaded. */
export function useLastSyncText(): string | undefined {
  const lastSync = useLazyDocument(lastSyncDocument);
  const { status } = useHealthSyncState();
  const { formatDate, formatTime } = useFormatter();
  const today = useEnvironment(({ now }) => toCalendarDate(now));
  if (status === 'syncing') return 'Syncing…';
  if (lastSync.status !== 'ready') return undefined;
  if (lastSync.value === null) return 'Not synced yet';

  const syncedAt = new Date(lastSync.value);
  const date = toCalendarDate(syncedAt);
  const dateText = date === today ? 'today' : formatDate(date);
  return `Synced ${dateText} at ${formatTime(getLocalClockTime(syncedAt))}`;
}
