import type { Reminder, ReminderKind } from '@/domain/routine/reminders';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Local notifications. Each reminder repeats daily until it is cancelled. */
export interface Notifier {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Replaces the scheduled reminder of the same kind. */
  schedule: (reminder: Reminder) => Promise<void>;
  cancel: (kind: ReminderKind) => Promise<void>;
  /** Reports each tap, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps: (listener: (kind: ReminderKind) => void) => () => void;
}
