import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface StepFlow {
  stepIndex: number;
  setStepIndex: (stepIndex: number) => void;
  /** Leaves the screen without asking, for use after a save. */
  finish: () => void;
  /** Set while the user is being asked whether to discard their changes. */
  pendingExit: { confirm: () => void; cancel: () => void } | null;
}

/**
 * Makes every back action, Android's button included, return to the previous step, and holds
 * an exit from the screen for confirmation while `hasUnsavedChanges`. Forward navigation passes.
 */
export function useStepFlow(hasUnsavedChanges: boolean): StepFlow {
  const navigation = useNavigation();
  const [stepIndex, setStepIndex] = useState(0);
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const isFinished = useRef(false);

  usePreventRemove(stepIndex > 0 || hasUnsavedChanges, ({ data: { action } }) => {
    const isExit = action.type === 'GO_BACK' || action.type === 'POP';
    if (isFinished.current) navigation.dispatch(action);
    else if (action.type === 'GO_BACK' && stepIndex > 0) setStepIndex(stepIndex - 1);
    else if (isExit && hasUnsavedChanges) setHeldAction(action);
    else navigation.dispatch(action);
  });

  return {
    stepIndex,
    setStepIndex,
    finish: () => {
      isFinished.current = true;
      navigation.goBack();
    },
    pendingExit: heldAction && {
      confirm: () => {
        setHeldAction(null);
        navigation.dispatch(heldAction);
      },
      cancel: () => setHeldAction(null),
    },
  };
}
