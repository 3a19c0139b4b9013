import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { NIGHT_ERROR_MESSAGES } from '@/components/nights/nightText';
import {
  findBirthYearError,
  findScheduleError,
  MIN_AGE,
  profileSchema,
  type BirthYearError,
  type ProfileDetails,
} from '@/domain/profile/profile';
import { useAppContext } from '@/hooks/useAppContext';

export type ProfileFormValues = Omit<ProfileDetails, 'birthYear'> & { birthYear: string };
export type ProfileForm = UseFormReturn<ProfileFormValues>;

const BIRTH_YEAR_MESSAGES: Record<BirthYearError, string> = {
  invalidYear: 'Enter the year you were born, such as 1990.',
  belowMinimumAge: `Duskwell is for people aged ${MIN_AGE} and over.`,
};

const formFieldsSchema = profileSchema.omit({ id: true }).extend({ birthYear: z.string() });

export function useProfileForm(defaultValues: ProfileFormValues): ProfileForm {
  const { clock } = useAppContext().services;
  const schema = formFieldsSchema.superRefine((values, context) => {
    const yearError = findBirthYearError(Number(values.birthYear), clock.getCurrentTime());
    if (yearError) {
      context.addIssue({
        code: 'custom',
        path: ['birthYear'],
        message: BIRTH_YEAR_MESSAGES[yearError],
      });
    }
    const scheduleError = findScheduleError(values);
    if (scheduleError) {
      context.addIssue({
        code: 'custom',
        path: ['wakeTarget'],
        message: NIGHT_ERROR_MESSAGES[scheduleError],
      });
    }
  });
  return useForm({ defaultValues, resolver: zodResolver(schema) });
}

export function toProfileDetails(values: ProfileFormValues): ProfileDetails {
  return { ...values, birthYear: Number(values.birthYear) };
}
