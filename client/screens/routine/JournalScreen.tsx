import type { ReactNode } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';

import { RatingField } from '@/components/controls/RatingField';
import { TextField } from '@/components/controls/TextField';
import { Footnote, PageHeading } from '@/components/display/Headings';
import { DiscardPrompt } from '@/components/feedback/DiscardPrompt';
import { LoadPlaceholder } from '@/components/feedback/LoadPlaceholder';
import { SubmitButton } from '@/components/feedback/SubmitButton';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { MOOD_NAMES, STRESS_NAMES } from '@/components/routine/routineText';
import { arcColors } from '@/constants/theme';
import { MAX_NOTE_LENGTH } from '@/domain/routine/habitLog';
import type { RoutineDay } from '@/domain/routine/routineDay';
import { useActivityCompletion, useRoutineDay } from '@/hooks/useRoutine';
import { useStepFlow } from '@/hooks/useStepFlow';

const HEADER = <NavigationBar title="Journal" exit="close" />;

export function JournalScreen(): ReactNode {
  const day = useRoutineDay();
  if (day.status === 'ready') return <JournalForm day={day.value} />;
  return (
    <Screen header={HEADER} glowColor={arcColors.mental}>
      <LoadPlaceholder load={day} />
    </Screen>
  );
}

function JournalForm({ day }: { day: RoutineDay }): ReactNode {
  const { control, handleSubmit } = useForm({
    defaultValues: { stress: day.stress, mood: day.mood, note: day.note ?? '' },
  });
  const stress = useController({ control, name: 'stress', rules: { required: true } }).field;
  const mood = useController({ control, name: 'mood', rules: { required: true } }).field;
  const note = useController({ control, name: 'note' }).field;
  const { errors, isDirty } = useFormState({ control });
  const flow = useStepFlow(isDirty);
  const completion = useActivityCompletion(flow.finish);
  const submit = handleSubmit((values) =>
    completion.run({ kind: 'journal', answers: { ...values, note: values.note.trim() || null } }),
  );
  const error = errors.stress || errors.mood ? 'Rate both your stress and your mood.' : undefined;

  return (
    <Screen
      header={HEADER}
      glowColor={arcColors.mental}
      footer={
        <SubmitButton label="Save entry" error={error} action={completion} onPress={submit} />
      }
    >
      <PageHeading title="How was today?" subtitle="Put it down, so it can wait until morning." />
      <RatingField
        label="Stress"
        ratingNames={STRESS_NAMES}
        color={arcColors.mental}
        value={stress.value}
        onChange={stress.onChange}
      />
      <RatingField
        label="Mood"
        ratingNames={MOOD_NAMES}
        color={arcColors.mental}
        value={mood.value}
        onChange={mood.onChange}
      />
      <TextField
        label="Anything on your mind? (optional)"
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={note.value}
        onChangeText={note.onChange}
      />
      <Footnote>
        Your note stays on this phone. {note.value.length}/{MAX_NOTE_LENGTH}
      </Footnote>
      <DiscardPrompt flow={flow} />
    </Screen>
  );
}
