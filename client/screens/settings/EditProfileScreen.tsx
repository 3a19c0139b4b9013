import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { DiscardPrompt } from '@/components/feedback/DiscardPrompt';
import { SubmitButton } from '@/components/feedback/SubmitButton';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { useAction } from '@/hooks/useAction';
import { useProfile } from '@/hooks/useProfile';
import { useStepFlow } from '@/hooks/useStepFlow';
import type { ScreenProps } from '@/navigation/routes';
import { updateProfile } from '@/stores/profile/profile';

import { AboutYouFields } from '../profile/AboutYouFields';
import { ScheduleFields } from '../profile/ScheduleFields';
import { toProfileDetails, useProfileForm } from '../profile/useProfileForm';

export function EditProfileScreen({ route }: ScreenProps<'EditProfile'>): ReactNode {
  const profile = useProfile();
  const form = useProfileForm({ ...profile, birthYear: `${profile.birthYear}` });
  const { errors, isDirty } = useFormState({ control: form.control });
  const flow = useStepFlow(isDirty);
  const saving = useAction(updateProfile, { onSuccess: flow.finish });
  const submit = form.handleSubmit((values) => saving.run(toProfileDetails(values)));

  return (
    <Screen
      header={<NavigationBar exit="close" />}
      footer={
        <SubmitButton
          label="Save"
          error={errors.wakeTarget?.message}
          action={saving}
          onPress={submit}
        />
      }
    >
      {route.params.section === 'about' ? (
        <AboutYouFields form={form} />
      ) : (
        <ScheduleFields form={form} />
      )}
      <DiscardPrompt flow={flow} />
    </Screen>
  );
}
