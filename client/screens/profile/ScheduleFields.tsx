import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { PageHeading } from '@/components/display/Headings';
import { SleepTimesField } from '@/components/time/SleepTimesField';
import { getForwardDistance } from '@/domain/time/clockTime';

import type { ProfileForm } from './useProfileForm';

export function ScheduleFields({ form }: { form: ProfileForm }): ReactNode {
  const bed = useController({ control: form.control, name: 'bedtimeTarget' });
  const wake = useController({ control: form.control, name: 'wakeTarget' });
  return (
    <>
      <PageHeading
        title="Your usual night"
        subtitle="Your plan and reminders follow these times."
      />
      <SleepTimesField
        times={{ bedTime: bed.field.value, wakeTime: wake.field.value }}
        timeInBedMin={getForwardDistance(bed.field.value, wake.field.value)}
        isInvalid={wake.fieldState.invalid}
        onChange={({ bedTime, wakeTime }) => {
          if (bedTime) bed.field.onChange(bedTime);
          if (wakeTime) wake.field.onChange(wakeTime);
          void form.trigger('wakeTarget');
        }}
      />
    </>
  );
}
