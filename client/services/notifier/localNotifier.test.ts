import * as Notifications from 'expo-notifications';

import { localNotifier } from './localNotifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

test('a reminder repeats daily under its kind, which replaces the previous one', async () => {
  await localNotifier.schedule({ kind: 'windDown', time: '22:05', title: 'Title', body: 'Body' });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'windDown',
    content: { title: 'Title', body: 'Body' },
    trigger: { type: 'daily', channelId: 'reminders', hour: 22, minute: 5 },
  });
});

test('a permission that can still be requested is not reported as denied', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });

  expect(await localNotifier.getPermission()).toBe('undetermined');
});

test('the tap that launched the app is reported', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { identifier: 'morningLog' } },
  });
  const listener = jest.fn();

  localNotifier.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('morningLog');
});
