import { dateIn, type ChatMessage } from '@dagsro/contract';
import type { OutboxMessage } from '../../store/outbox';

export type ChatRow = { key: string } & (
  | { type: 'date'; date: string }
  | { type: 'sent'; message: ChatMessage; showsSender: boolean }
  | { type: 'queued'; message: OutboxMessage }
);

/**
 * Builds the rows of the inverted chat list, newest first, from `sentMessages` (newest first) and
 * `queuedMessages` (oldest first). A message in both, whose response is still due, appears once.
 */
export function buildChatRows(
  sentMessages: ChatMessage[],
  queuedMessages: OutboxMessage[],
  timeZone: string,
): ChatRow[] {
  const rows: ChatRow[] = [];
  let previous: { date: string; senderId: string } | undefined;
  for (const message of [...sentMessages].reverse()) {
    const date = dateIn(message.createdAt, timeZone);
    const startsDay = date !== previous?.date;
    if (startsDay) rows.push({ key: `date:${message.id}`, type: 'date', date });
    rows.push({
      key: message.id,
      type: 'sent',
      message,
      showsSender: startsDay || message.senderId !== previous?.senderId,
    });
    previous = { date, senderId: message.senderId };
  }
  for (const message of queuedMessages) {
    if (!sentMessages.some(({ id }) => id === message.id))
      rows.push({ key: message.id, type: 'queued', message });
  }
  return rows.reverse();
}
