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

async function runWithRetryNotice(
  attempt: () => Promise<boolean>,
  message?: string,
): Promise<void> {
  if ((await attempt()) || !message) return;
  const onPress = (): void => void runWithRetryNotice(attempt, message);
  showNotice({ message, action: { label: 'Try again', onPress } });
}

/** Binds a store action to the app context, and tracks its progress. */
export function useAction<Args extends unknown[], Result>(
  action: (context: AppContext, ...args: Args) => Promise<Result>,
  { onSuccess, onFailure, failureNotice }: ActionOptions<Result> = {},
): ActionState<Args> {
  const context = useAppContext();
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  const isRunning = useRef(false);

  /** Resolves to false when the action failed. */
  async function attemptAction(args: Args): Promise<boolean> {
    if (isRunning.current) return true;
    isRunning.current = true;
    setStatus('pending');
    const [outcome] = await Promise.allSettled([action(context, ...args)]);
    isRunning.current = false;
    setStatus(outcome.status === 'fulfilled' ? 'idle' : 'failed');
    if (outcome.status === 'fulfilled') onSuccess?.(outcome.value);
    else onFailure?.(outcome.reason);
    return outcome.status === 'fulfilled';
  }

  function run(...args: Args): void {
    void runWithRetryNotice(() => attemptAction(args), failureNotice);
  }

  return { run, isPending: status === 'pending', hasFailed: status === 'failed' };
}
