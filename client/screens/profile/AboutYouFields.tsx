import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { ChoiceGroup, type Choice } from '@/components/controls/ChoiceGroup';
import { TextField } from '@/components/controls/TextField';
import { AppText } from '@/components/display/AppText';
import { PageHeading } from '@/components/display/Headings';
import { Column } from '@/components/layout/Stack';
import { space } from '@/constants/theme';
import type { Profile } from '@/domain/profile/profile';

import type { ProfileForm } from './useProfileForm';

export const SEX_CHOICES: Choice<Profile['sex']>[] = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: 'other', label: 'Other' },
  { value: null, label: 'Rather not say' },
];

export function AboutYouFields({ form }: { form: ProfileForm }): ReactNode {
  const birthYear = useController({ control: form.control, name: 'birthYear' });
  const sex = useController({ control: form.control, name: 'sex' });
  return (
    <Column gap={space.xl}>
      <PageHeading
        title="A little about you"
        subtitle="Sleep changes with age, so we compare you with your own age group."
      />
      <TextField
        label="Birth year"
        placeholder="YYYY"
        inputMode="numeric"
        autoComplete="birthdate-year"
        maxLength={4}
        value={birthYear.field.value}
        error={birthYear.fieldState.error?.message}
        onChangeText={(text) => {
          birthYear.field.onChange(text);
          form.clearErrors('birthYear');
        }}
      />
      <Column gap={space.sm}>
        <AppText variant="bodyBold">Sex (optional)</AppText>
        <ChoiceGroup
          label="Sex"
          choices={SEX_CHOICES}
          value={sex.field.value}
          onChange={sex.field.onChange}
        />
      </Column>
    </Column>
  );
}
