import { useState, type ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';

import { ActionButton } from '@/components/controls/ActionButton';
import { PageHeading } from '@/components/display/Headings';
import { SubmitButton } from '@/components/feedback/SubmitButton';
import { Entrance } from '@/components/layout/Entrance';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { StepIndicator } from '@/components/layout/StepIndicator';
import { reminderKindSchema } from '@/domain/routine/reminders';
import { useAction } from '@/hooks/useAction';
import { useStepFlow } from '@/hooks/useStepFlow';
import { createProfile } from '@/stores/profile/profile';
import { enableReminders } from '@/stores/reminders/reminders';

import { RemindersStep } from './RemindersStep';
import { AboutYouFields } from '../profile/AboutYouFields';
import { ScheduleFields } from '../profile/ScheduleFields';
import { SourceOptions } from '../profile/SourceOptions';
import {
  toProfileDetails,
  useProfileForm,
  type ProfileFormValues,
} from '../profile/useProfileForm';

const STEPS = ['about', 'schedule', 'source', 'reminders'] as const;

const INITIAL_VALUES: ProfileFormValues = {
  birthYear: '',
  sex: null,
  bedtimeTarget: '23:00',
  wakeTarget: '07:00',
  source: 'manual',
};

export function SetupScreen(): ReactNode {
  const form = useProfileForm(INITIAL_VALUES);
  const { errors } = useFormState({ control: form.control });
  const source = useController({ control: form.control, name: 'source' });
  const { stepIndex, setStepIndex } = useStepFlow(false);
  const step = STEPS[stepIndex];
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  const creation = useAction(createProfile);
  const finishSetup = (): void => creation.run(toProfileDetails(form.getValues()));
  const reminders = useAction(enableReminders, {
    onSuccess: (permission) =>
      permission === 'granted' ? finishSetup() : setIsPermissionDenied(true),
  });

  async function goToNextStep(): Promise<void> {
    const isValid = await form.trigger(step === 'about' ? 'birthYear' : 'wakeTarget');
    if (isValid) setStepIndex(stepIndex + 1);
  }

  function renderFooter(): ReactNode {
    if (step !== 'reminders') {
      const error = step === 'schedule' ? errors.wakeTarget?.message : undefined;
      return <SubmitButton label="Next" error={error} onPress={goToNextStep} />;
    }
    if (isPermissionDenied || creation.hasFailed) {
      return <SubmitButton label="Continue" action={creation} onPress={finishSetup} />;
    }
    return (
      <>
        <SubmitButton
          label="Turn on reminders"
          action={reminders}
          onPress={() => reminders.run(reminderKindSchema.options)}
        />
        <ActionButton label="Not now" variant="plain" onPress={finishSetup} />
      </>
    );
  }

  return (
    <Screen
      scrollKey={step}
      header={
        <NavigationBar center={<StepIndicator stepIndex={stepIndex} stepCount={STEPS.length} />} />
      }
      footer={renderFooter()}
    >
      <Entrance>
        {step === 'about' && <AboutYouFields form={form} />}
        {step === 'schedule' && <ScheduleFields form={form} />}
        {step === 'source' && (
          <>
            <PageHeading title="How will you log?" subtitle="You can change this at any time." />
            <SourceOptions source={source.field.value} onChange={source.field.onChange} />
          </>
        )}
        {step === 'reminders' && (
          <RemindersStep schedule={form.getValues()} isDenied={isPermissionDenied} />
        )}
      </Entrance>
    </Screen>
  );
}
