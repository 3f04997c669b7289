import type { Message } from '../../../../data/api/endpoints.generated';
import type { UnsentMessage } from '../../../../data/chat/unsentMessagesSlice';
import { formatDateKey } from '../../../shared/i18n';

export interface ThreadEntry {
  id: string;
  text: string;
  time: string | number;
  status: 'received' | 'sending' | 'failed' | 'sent' | 'read';
  errorCode: string | null;
  isFirstOfDay: boolean;
}

function getStatus(message: Message, otherUserId: string): ThreadEntry['status'] {
  if (message.senderId === otherUserId) {
    return 'received';
  }
  return message.readAt === null ? 'sent' : 'read';
}

/** Merges stored and unsent messages, newest first. A message that is both, after a lost ack, appears once. */
export function buildThreadEntries(
  otherUserId: string,
  messages: Message[],
  unsentMessages: UnsentMessage[],
): ThreadEntry[] {
  const unsentEntries = unsentMessages
    .filter(({ id, recipientId }) => recipientId === otherUserId && !messages.some(message => message.id === id))
    .map(
      ({ id, text, createdAt, errorCode }) =>
        ({ id, text, time: createdAt, status: errorCode === null ? 'sending' : 'failed', errorCode }) as const,
    )
    .reverse();
  const storedEntries = messages.map(message => ({
    id: message.id,
    text: message.text,
    time: message.sentAt,
    status: getStatus(message, otherUserId),
    errorCode: null,
  }));
  return [...unsentEntries, ...storedEntries].map((entry, index, entries) => {
    const olderEntry = entries[index + 1];
    return { ...entry, isFirstOfDay: !olderEntry || formatDateKey(olderEntry.time) !== formatDateKey(entry.time) };
  });
}
