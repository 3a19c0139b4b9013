import type { IMessage } from 'react-native-gifted-chat';

import type { Exchange } from '@/domain/coach/exchange';
import { findSafetyReply } from '@/domain/coach/generateReply';
import { parseQuestion } from '@/domain/coach/parser/parseQuestion';

import type { ReplyContent } from './Bubbles';
import type { Sending } from './useSending';

export const USER = { _id: 'user' };

/** One row of the list: a question, and its reply unless that is pending. */
export interface ChatMessage extends IMessage {
  content: ReplyContent | null;
}

/** An urgent message gets its reply even when the phone cannot store it. */
function findUnsavedReply(text: string): ReplyContent | null {
  const question = parseQuestion(text);
  const reply = findSafetyReply(question);
  return reply && { question, reply, mode: 'device' };
}

/** Newest first. The stored reply of the outgoing message stays hidden until it is final. */
export function listChatMessages(
  exchanges: Exchange[],
  { outgoing, hasFailed }: Sending,
  now: Date,
): ChatMessage[] {
  const messages = exchanges
    .filter(({ id }) => id !== outgoing?.id)
    .map((exchange): ChatMessage => {
      const { id, text, createdAt } = exchange;
      return { _id: id, user: USER, text, createdAt: Date.parse(createdAt), content: exchange };
    });
  if (outgoing) {
    const { id, text } = outgoing;
    const content = hasFailed ? findUnsavedReply(text) : null;
    messages.push({ _id: id, user: USER, text, createdAt: now, content });
  }
  return messages.reverse();
}
