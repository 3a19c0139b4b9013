import { z } from 'zod';

import type { TargetSchedule } from '@/domain/profile/profile';
import { listReminders, reminderKindSchema, type ReminderKind } from '@/domain/routine/reminders';
import type { NotificationPermission } from '@/services/notifier/notifier';

import type { AppContext } from '../appContext';
import type { StoredDocument } from '../persistence/storedDocument';

/** Whether each reminder is switched on. It is delivered only with notification permission. */
type ReminderSettings = Record<ReminderKind, boolean>;

export const reminderSettingsDocument: StoredDocument<ReminderSettings> = {
  key: 'reminderSettings',
  label: 'reminder settings',
  schema: z.record(reminderKindSchema, z.boolean()),
  defaultValue: { windDown: false, morningLog: false },
};

export async function refreshNotificationPermission(context: AppContext): Promise<void> {
  const notificationPermission = await context.services.notifier.getPermission();
  context.environment.setState({ notificationPermission });
}

/** Stores the choice even when permission is denied, so that granting it later is enough. */
export async function enableReminders(
  context: AppContext,
  kinds: ReminderKind[],
): Promise<NotificationPermission> {
  const notificationPermission = await context.services.notifier.requestPermission();
  context.environment.setState({ notificationPermission });
  await setRemindersEnabled(context, kinds, true);
  return notificationPermission;
}

export function disableReminder(context: AppContext, kind: ReminderKind): Promise<void> {
  return setRemindersEnabled(context, [kind], false);
}

function setRemindersEnabled(
  { database }: AppContext,
  kinds: ReminderKind[],
  isEnabled: boolean,
): Promise<void> {
  const changes = Object.fromEntries(kinds.map((kind) => [kind, isEnabled]));
  return database.runTransaction(({ update }) =>
    update(reminderSettingsDocument, (settings) => ({ ...settings, ...changes })),
  );
}

/** Makes the phone's scheduled notifications match `schedule` and `settings`. */
export async function syncReminders(
  { services, environment }: AppContext,
  schedule: TargetSchedule,
  settings: ReminderSettings,
): Promise<void> {
  const isPermitted = environment.getState().notificationPermission === 'granted';
  for (const reminder of listReminders(schedule)) {
    if (isPermitted && settings[reminder.kind]) await services.notifier.schedule(reminder);
    else await services.notifier.cancel(reminder.kind);
  }
}
