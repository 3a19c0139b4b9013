import type { ReactNode } from 'react';

import type { StepFlow } from '@/hooks/useStepFlow';

import { ConfirmSheet } from './ConfirmSheet';

/** Asks before `flow` leaves a screen with unsaved changes. */
export function DiscardPrompt({ flow: { pendingExit } }: { flow: StepFlow }): ReactNode {
  if (!pendingExit) return null;
  return (
    <ConfirmSheet
      title="Leave without saving?"
      message="What you entered here will be lost."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={pendingExit.confirm}
      onCancel={pendingExit.cancel}
    />
  );
}
