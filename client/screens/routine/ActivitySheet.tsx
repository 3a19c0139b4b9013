import type { ReactNode } from 'react';

import { SubmitButton } from '@/components/feedback/SubmitButton';
import { Sheet } from '@/components/layout/Sheet';
import { ACTIVITY_STYLES } from '@/components/routine/routineText';
import type { RoutineDay } from '@/domain/routine/routineDay';
import { useActivityCompletion } from '@/hooks/useRoutine';
import type { ActivityCompletion } from '@/stores/routine/routineActions';

export interface ActivitySheetProps {
  day: RoutineDay;
  onClose: () => void;
}

interface CompletionSheetProps {
  /** What the button stores. */
  completion: ActivityCompletion;
  submitLabel: string;
  /** Defaults to the activity's name. */
  title?: string;
  /** Blocks the button, and says why. */
  error?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet whose button completes an activity. It closes once that is stored. */
export function ActivitySheet(props: CompletionSheetProps): ReactNode {
  const { completion, submitLabel, title, error, onClose, children } = props;
  const action = useActivityCompletion(onClose);
  return (
    <Sheet
      title={title ?? ACTIVITY_STYLES[completion.kind].title}
      onClose={onClose}
      footer={
        <SubmitButton
          label={submitLabel}
          error={error}
          isDisabled={error !== undefined}
          action={action}
          onPress={() => action.run(completion)}
        />
      }
    >
      {children}
    </Sheet>
  );
}
