import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { SwitchRow } from '@/components/controls/SwitchRow';
import { SectionHeading } from '@/components/display/Headings';
import { Banner } from '@/components/feedback/Banner';
import { RowGroup } from '@/components/layout/RowGroup';
import { REMINDER_STYLES } from '@/components/routine/routineText';
import { listReminders } from '@/domain/routine/reminders';
import { useAction } from '@/hooks/useAction';
import { useDocument } from '@/hooks/useDocuments';
import { useEnvironment, useFormatter } from '@/hooks/useEnvironment';
import { useProfile } from '@/hooks/useProfile';
import {
  disableReminder,
  enableReminders,
  reminderSettingsDocument,
} from '@/stores/reminders/reminders';

const ACTION_OPTIONS = { failureNotice: 'That setting didn’t save.' };

export function RemindersSection(): ReactNode {
  const reminders = listReminders(useProfile());
  const settings = useDocument(reminderSettingsDocument);
  const permission = useEnvironment((environment) => environment.notificationPermission);
  const { formatTime } = useFormatter();
  const enabling = useAction(enableReminders, ACTION_OPTIONS);
  const disabling = useAction(disableReminder, ACTION_OPTIONS);
  const isBlocked =
    permission === 'denied' ||
    (permission === 'undetermined' && Object.values(settings).includes(true));

  return (
    <>
      <SectionHeading title="Reminders" />
      {isBlocked && (
        <Banner
          tone="warning"
          icon="bell-off"
          title="Notifications are off"
          message="Reminders can’t arrive until you allow notifications for Duskwell."
          action={{ label: 'Open phone settings', onPress: () => Linking.openSettings() }}
        />
      )}
      <RowGroup>
        {reminders.map(({ kind, time }) => (
          <SwitchRow
            key={kind}
            {...REMINDER_STYLES[kind]}
            subtitle={`Every day at ${formatTime(time)}`}
            isOn={settings[kind]}
            onChange={(isOn) => (isOn ? enabling.run([kind]) : disabling.run(kind))}
          />
        ))}
      </RowGroup>
    </>
  );
}
