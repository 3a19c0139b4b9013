import type { ReactNode } from 'react';

import { SubmitButton } from '@/components/feedback/SubmitButton';

import { describeRequestError, isTransientError, type RequestError } from './requestText';

interface RequestButtonProps {
  label: string;
  onPress: () => void;
  request: { isPending: boolean; error: RequestError | null };
  isDisabled?: boolean;
}

/** The primary button of a server request. It explains a refusal, and retries after a failure. */
export function RequestButton({ request, ...buttonProps }: RequestButtonProps): ReactNode {
  const { isPending, error } = request;
  return (
    <SubmitButton
      {...buttonProps}
      error={error ? describeRequestError(error) : undefined}
      action={{ isPending, hasFailed: isTransientError(error) }}
    />
  );
}
