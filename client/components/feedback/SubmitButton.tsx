import type { ReactNode } from 'react';

import { Banner } from './Banner';
import { ActionButton } from '../controls/ActionButton';
import { Column } from '../layout/Stack';

const SAVE_FAILURE_MESSAGE =
  'That didn’t save. Your answers are still here. Check that your phone has free space.';

interface SubmitButtonProps {
  label: string;
  onPress: () => void;
  /** A validation error. It appears here so that it is in view and moves no field. */
  error?: string;
  /** The state of the action that `onPress` runs. */
  action?: { isPending: boolean; hasFailed: boolean };
  isDisabled?: boolean;
}

/** The primary button of a form. After a failed write it explains, and becomes the retry. */
export function SubmitButton({
  label,
  onPress,
  error,
  action,
  isDisabled,
}: SubmitButtonProps): ReactNode {
  const message = error ?? (action?.hasFailed ? SAVE_FAILURE_MESSAGE : undefined);
  return (
    <Column>
      {message && <Banner tone="error" message={message} />}
      <ActionButton
        label={action?.hasFailed ? 'Try again' : label}
        isBusy={action?.isPending}
        isDisabled={isDisabled}
        onPress={onPress}
      />
    </Column>
  );
}
