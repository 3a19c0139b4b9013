import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState, useWatch, type FieldPath } from 'react-hook-form';

import { NIGHT_ERROR_MESSAGES } from '@/components/nights/nightText';
import {
  computeManualNight,
  manualNightInputSchema,
  type ManualNightError,
  type ManualNightInput,
  type ManualNightResult,
} from '@/domain/nights/manualNight';
import type { Night } from '@/domain/nights/night';
import { useAppContext } from '@/hooks/useAppContext';

type FieldName = FieldPath<ManualNightInput>;

export interface WizardStepProps {
  input: ManualNightInput;
  onChange: (changes: Partial<ManualNightInput>) => void;
}

interface WizardForm {
  input: ManualNightInput;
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

  function computeNight(input: ManualNightInput): ManualNightResult {
    return computeManualNight(input, { id, now: clock.getCurrentTime(), originalNight });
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
    isDirty,
    night: 'night' in result ? result.night : null,
    applyChanges(changes) {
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
