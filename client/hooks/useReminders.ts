import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { showNotice } from '@/components/feedback/notices';
import type { ReminderKind } from '@/domain/routine/reminders';
import { findTodaysNight } from '@/stores/nights/nightActions';
import { reminderSettingsDocument, syncReminders } from '@/stores/reminders/reminders';

import { useAppContext } from './useAppContext';
import { useDocument } from './useDocuments';
import { useEnvironment } from './useEnvironment';
import { useProfile } from './useProfile';

/** Reschedules the reminders when their inputs change, and opens a tapped reminder's screen. */
export function useReminders(): void {
  const context = useAppContext();
  const navigation = useNavigation();
  const { bedtimeTarget, wakeTarget } = useProfile();
  const settings = useDocument(reminderSettingsDocument);
  const permission = useEnvironment((environment) => environment.notificationPermission);

  useEffect(() => {
    function sync(): void {
      syncReminders(context, { bedtimeTarget, wakeTarget }, settings).catch(() =>
        showNotice({
          message: 'Your reminders couldn’t be updated.',
          action: { label: 'Try again', onPress: sync },
        }),
      );
    }
    if (permission !== null) sync();
  }, [context, bedtimeTarget, wakeTarget, settings, permission]);

  const openReminder = useEffectEvent(async (kind: ReminderKind) => {
    if (kind === 'windDown') return navigation.navigate('Readiness');
    // When the read fails, the wizard reports it.
    const night = await findTodaysNight(context).catch(() => undefined);
    if (night) navigation.navigate('MorningReview', { date: night.date });
    else navigation.navigate('NightWizard');
  });
  useEffect(
    () => context.services.notifier.subscribeToTaps((kind) => void openReminder(kind)),
    [context],
  );
}
