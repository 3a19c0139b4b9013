import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState, useWatch, type FieldPath } from 'react-hook-form';

import { NIGHT_ERROR_MESSAGES } from '@/components/nights/nightText';
import { computeEditedNight } from '@/domain/nights/editedNight';
import {
  computeManualNight,
  manualNightInputSchema,
  type ManualNightError,
  type ManualNightInput,
  type ManualNightResult,
} from '@/domain/nights/manualNight';
import type { Feelings, Night } from '@/domain/nights/night';
import { useAppContext } from '@/hooks/useAppContext';

type FieldName = FieldPath<ManualNightInput>;

export interface WizardStepProps {
  input: ManualNightInput;
  onChange: (changes: Partial<ManualNightInput>) => void;
}

interface WizardForm {
  input: ManualNightInput;
  /** For a measured night, an answer is null until the user gives it. */
  feelings: Feelings;
  isDirty: boolean;
  /** The night that `input` describes, or null while it is invalid. */
  night: Night | null;
  applyChanges: WizardStepProps['onChange'];
  getStepError: (stepIndex: number) => string | undefined;
  /** Validates the steps before `stepIndex`. Returns the first invalid one, or `stepIndex`. */
  findReachableStep: (stepIndex: number) => Promise<number>;
}

/** The field that holds each step's error, by step index. The other steps cannot be invalid. */
const STEP_ERROR_FIELDS: FieldName[] = ['wakeTime', 'latencyMin'];

const ERROR_FIELDS: Record<ManualNightError, FieldName> = {
  futureDate: 'wakeTime',
  timeInBedTooShort: 'wakeTime',
  timeInBedTooLong: 'wakeTime',
  noSleepTime: 'latencyMin',
};

export function useWizardForm(defaultValues: ManualNightInput, originalNight?: Night): WizardForm {
  const { clock, createId } = useAppContext().services;
  const [id] = useState(() => originalNight?.id ?? createId());
  const [answers, setAnswers] = useState<Partial<ManualNightInput>>({});
  const measuredNight = originalNight?.source === 'watch' ? originalNight : undefined;
  const { restfulness, snoring, racingHeart } = { ...(measuredNight ?? defaultValues), ...answers };
  const feelings = { restfulness, snoring, racingHeart };

  function computeNight(input: ManualNightInput): ManualNightResult {
    const now = clock.getCurrentTime();
    return measuredNight
      ? computeEditedNight(input, { originalNight: measuredNight, feelings, now })
      : computeManualNight(input, { id, now, originalNight });
  }

  const schema = manualNightInputSchema.superRefine((values, context) => {
    const result = computeNight(values);
    if ('night' in result) return;
    const message = NIGHT_ERROR_MESSAGES[result.error];
    context.addIssue({ code: 'custom', path: [ERROR_FIELDS[result.error]], message });
  });

  const form = useForm({ defaultValues, resolver: zodResolver(schema) });
  const input = { ...defaultValues, ...useWatch({ control: form.control }) };
  const { errors, isDirty } = useFormState({ control: form.control });
  const result = computeNight(input);

  return {
    input,
    feelings,
    isDirty,
    night: 'night' in result ? result.night : null,
    applyChanges(changes) {
      setAnswers({ ...answers, ...changes });
      form.setValues({ ...form.getValues(), ...changes }, { shouldDirty: true });
      void form.trigger();
    },
    getStepError(stepIndex) {
      const field = STEP_ERROR_FIELDS[stepIndex];
      return field && errors[field]?.message;
    },
    async findReachableStep(stepIndex) {
      for (const [index, field] of STEP_ERROR_FIELDS.slice(0, stepIndex).entries()) {
        if (!(await form.trigger(field))) return index;
      }
      return stepIndex;
    },
  };
}
