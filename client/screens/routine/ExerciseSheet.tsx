import { useState, type ReactNode } from 'react';

import { ChoiceGroup } from '@/components/controls/ChoiceGroup';
import { FieldCard } from '@/components/controls/FieldCard';
import { Stepper } from '@/components/controls/Stepper';
import { formatDuration } from '@/domain/format/duration';
import { MAX_EXERCISE_MIN } from '@/domain/routine/habitLog';

import { ActivitySheet, type ActivitySheetProps } from './ActivitySheet';

const EXERCISE_CHOICES = [0, 15, 30, 45, 60].map((value) => ({ value, label: `${value}` }));

/** The check-in that follows the stretch. Closing it leaves the habit unanswered. */
export function ExerciseSheet({ day, onClose }: ActivitySheetProps): ReactNode {
  const [exerciseMin, setExerciseMin] = useState(day.exerciseMin ?? 0);
  return (
    <ActivitySheet
      title="Exercise today"
      completion={{ kind: 'stretch', answers: { exerciseMin } }}
      submitLabel="Save check-in"
      onClose={onClose}
    >
      <FieldCard label="Time spent moving" hint="A brisk walk counts.">
        <Stepper
          label="exercise time"
          value={exerciseMin}
          valueText={formatDuration(exerciseMin)}
          step={5}
          maximum={MAX_EXERCISE_MIN}
          onChange={setExerciseMin}
        />
        <ChoiceGroup
          label="Minutes of exercise"
          choices={EXERCISE_CHOICES}
          value={exerciseMin}
          onChange={setExerciseMin}
        />
      </FieldCard>
    </ActivitySheet>
  );
}
