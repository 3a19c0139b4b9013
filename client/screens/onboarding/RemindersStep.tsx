import type { ReactNode } from 'react';

import { PageHeading } from '@/components/display/Headings';
import { Banner } from '@/components/feedback/Banner';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { REMINDER_STYLES } from '@/components/routine/routineText';
import type { TargetSchedule } from '@/domain/profile/profile';
import { listReminders } from '@/domain/routine/reminders';
import { useFormatter } from '@/hooks/useEnvironment';

interface RemindersStepProps {
  schedule: TargetSchedule;
  isDenied: boolean;
}

export function RemindersStep({ schedule, isDenied }: RemindersStepProps): ReactNode {
  const { formatTime } = useFormatter();
  return (
    <>
      <PageHeading
        title="Two gentle nudges"
        subtitle="One to wind down, one to log your night. Nothing else, ever."
      />
      <RowGroup>
        {listReminders(schedule).map(({ kind, time, body }) => (
          <ListRow key={kind} {...REMINDER_STYLES[kind]} subtitle={body} value={formatTime(time)} />
        ))}
      </RowGroup>
      {isDenied && (
        <Banner
          tone="warning"
          icon="bell-off"
          title="Notifications are off"
          message="Duskwell works without them. You can allow them later from Settings."
        />
      )}
    </>
  );
}
