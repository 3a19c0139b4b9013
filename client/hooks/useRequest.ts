import { useState } from 'react';

import type { AppContext } from '@/stores/appContext';
import type { Result } from '@shared/callables';

import { useAction } from './useAction';

export interface RequestState<Args extends unknown[], Reason> {
  run: (...args: Args) => void;
  isPending: boolean;
  /** Why the last call did not succeed. `storageFault` means that the action rejected. */
  error: Reason | 'storageFault' | null;
  clearError: () => void;
}

/** `useAction` for an action that asks the server, and so can be refused or get no answer. */
export function useRequest<Args extends unknown[], Data, Reason>(
  action: (context: AppContext, ...args: Args) => Promise<Result<Data, Reason>>,
  onSuccess?: (data: Data) => void,
): RequestState<Args, Reason> {
  const [error, setError] = useState<Reason | 'storageFault' | null>(null);
  const { run, isPending } = useAction(action, {
    onSuccess: (result) => ('error' in result ? setError(result.error) : onSuccess?.(result.data)),
    onFailure: () => setError('storageFault'),
  });
  return {
    run(...args) {
      setError(null);
      run(...args);
    },
    isPending,
    error,
    clearError: () => setError(null),
  };
}
