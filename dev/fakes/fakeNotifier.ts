import type { Reminder, ReminderKind } from '@/domain/routine/reminders';
import type { Notifier } from '@/services/notifier/notifier';

import type { DevSettingsStore } from './devSettings';

export interface FakeNotifier extends Notifier {
  scheduledReminders: Map<ReminderKind, Reminder>;
  simulateTap: (kind: ReminderKind) => void;
}

export function createFakeNotifier(settings: DevSettingsStore): FakeNotifier {
  const scheduledReminders = new Map<ReminderKind, Reminder>();
  const listeners = new Set<(kind: ReminderKind) => void>();
  return {
    scheduledReminders,
    simulateTap: (kind) => listeners.forEach((listener) => listener(kind)),
    getPermission: async () => settings.getState().notificationPermission,
    async requestPermission() {
      // A phone prompts only once.
      if (settings.getState().notificationPermission === 'undetermined') {
        settings.setState((state) => ({ notificationPermission: state.notificationAnswer }));
      }
      return settings.getState().notificationPermission;
    },
    async schedule(reminder) {
      scheduledReminders.set(reminder.kind, reminder);
    },
    async cancel(kind) {
      scheduledReminders.delete(kind);
    },
    subscribeToTaps(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
