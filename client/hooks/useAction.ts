import { useRef, useState } from 'react';

import { showNotice } from '@/components/feedback/notices';
import type { AppContext } from '@/stores/appContext';

import { useAppContext } from './useAppContext';

interface ActionOptions<Result> {
  onSuccess?: (result: Result) => void;
  onFailure?: (error: unknown) => void;
  /** Shown as a notice with a retry. Without it, the caller must show `hasFailed`. */
  failureNotice?: string;
}

export interface ActionState<Args extends unknown[]> {
  /** Does nothing while an earlier call is pending, so a double tap runs the action once. */
  run: (...args: Args) => void;
  isPending: boolean;
  hasFailed: boolean;
}

/** Binds a store action to the app context, and tracks its progress. */
export function useAction<Args extends unknown[], Result>(
  action: (context: AppContext, ...args: Args) => Promise<Result>,
  { onSuccess, onFailure, failureNotice }: ActionOptions<Result> = {},
): ActionState<Args> {
  const context = useAppContext();
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  const isRunning = useRef(false);

  function run(...args: Args): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setStatus('pending');
    action(context, ...args).then(
      (result) => {
        isRunning.current = false;
        setStatus('idle');
        onSuccess?.(result);
      },
      (error: unknown) => {
        isRunning.current = false;
        setStatus('failed');
        onFailure?.(error);
        const retry = { label: 'Try again', onPress: () => run(...args) };
        if (failureNotice) showNotice({ message: failureNotice, action: retry });
      },
    );
  }

  return { run, isPending: status === 'pending', hasFailed: status === 'failed' };
}
