import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { showNotice } from '@/components/feedback/notices';
import { getLastNightDate } from '@/domain/nights/lastNight';
import type { ReminderKind } from '@/domain/routine/reminders';
import { findNight } from '@/stores/nights/findNight';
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
    function applyReminders(): void {
      syncReminders(context, { bedtimeTarget, wakeTarget }, settings).catch(() =>
        showNotice({
          message: 'Your reminders couldn’t be updated.',
          action: { label: 'Try again', onPress: applyReminders },
        }),
      );
    }
    if (permission !== null) applyReminders();
  }, [context, bedtimeTarget, wakeTarget, settings, permission]);

  const openReminder = useEffectEvent(async (kind: ReminderKind) => {
    if (kind === 'windDown') return navigation.navigate('Readiness');
    const date = getLastNightDate(
      { bedtimeTarget, wakeTarget },
      context.services.clock.getCurrentTime(),
    );
    // When the read fails, the wizard reports it.
    const night = await findNight(context, date).catch(() => undefined);
    navigation.navigate(night ? 'MorningReview' : 'NightWizard', { date });
  });
  useEffect(
    () => context.services.notifier.subscribeToTaps((kind) => void openReminder(kind)),
    [context],
  );
}
