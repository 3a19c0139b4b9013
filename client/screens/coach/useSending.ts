import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { toPlainText } from '@/domain/coach/reply';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { askCoach, type OutgoingMessage } from '@/stores/coach/askCoach';

export interface Sending {
  /** The message that is waiting for its reply, or that could not be stored. */
  outgoing: OutgoingMessage | null;
  isPending: boolean;
  hasFailed: boolean;
  sendMessage: (text: string) => void;
  retry: () => void;
}

export function useSending(): Sending {
  const { createId } = useAppContext().services;
  const [outgoing, setOutgoing] = useState<OutgoingMessage | null>(null);
  const { run, isPending, hasFailed } = useAction(askCoach, {
    onSuccess({ reply }) {
      setOutgoing(null);
      AccessibilityInfo.announceForAccessibility(toPlainText(reply));
    },
  });

  function sendMessage(text: string): void {
    const message = { id: createId(), text };
    setOutgoing(message);
    run(message);
  }

  return { outgoing, isPending, hasFailed, sendMessage, retry: () => outgoing && run(outgoing) };
}
