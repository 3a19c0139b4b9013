import * as Notifications from 'expo-notifications';

import { reminderKindSchema } from '@/domain/routine/reminders';
import { MINUTES_PER_HOUR, toMinuteOfDay } from '@/domain/time/clockTime';

import type { Notifier } from './notifier';

const CHANNEL_ID = 'reminders';

export const localNotifier: Notifier = {
  async getPermission() {
    // Android reports the status "denied" before the first prompt, so `canAskAgain` decides.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    // Android 13 and later show the permission prompt only after a channel exists.
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },

  async schedule({ kind, time, title, body }) {
    const minuteOfDay = toMinuteOfDay(time);
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: kind,
      content: { title, body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: CHANNEL_ID,
        hour: Math.floor(minuteOfDay / MINUTES_PER_HOUR),
        minute: minuteOfDay % MINUTES_PER_HOUR,
      },
    });
  },

  cancel: (kind) => Notifications.cancelScheduledNotificationAsync(kind),

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const kind = reminderKindSchema.safeParse(response?.notification.request.identifier).data;
      if (!kind) return;
      Notifications.clearLastNotificationResponse();
      listener(kind);
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

/** Has no effect on iOS, or when the channel exists. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}
