import { millisecondsInMinute } from 'date-fns/constants';

import type { Message } from '@/api/generated';

import { type DayKey, toDayKey } from '../dates/dayKeys';

/** A message of this user that the server has not confirmed. */
export type OutgoingMessage = Pick<Message, 'id' | 'channel_id' | 'kind' | 'body' | 'created_at'> & {
  status: 'sending' | 'failed';
  /** The server's reason for a refusal, written for the user. */
  failureReason?: string;
};

type ChatMessage = Omit<OutgoingMessage, 'status'> &
  Pick<Message, 'author' | 'is_own'> & { status: OutgoingMessage['status'] | 'sent' };

export type ChatItem = ChatMessage & {
  /** Set on the first message of each local day. */
  startsDay: DayKey | null;
  /** A group is a run of messages from one author without a long pause. */
  startsGroup: boolean;
  endsGroup: boolean;
};

const MAX_GROUP_GAP_MS = 5 * millisecondsInMinute;

function isSameGroup(earlier: ChatMessage, later: ChatMessage): boolean {
  return (
    earlier.is_own === later.is_own &&
    (later.is_own || earlier.author?.id === later.author?.id) &&
    Date.parse(later.created_at) - Date.parse(earlier.created_at) < MAX_GROUP_GAP_MS
  );
}

/** Returns the rows of a chat, oldest first: the stored messages, then those that are not stored yet. */
export function buildChatItems(
  messages: readonly Message[],
  outgoingMessages: readonly OutgoingMessage[],
): ChatItem[] {
  const storedIds = new Set(messages.map(({ id }) => id));
  const chatMessages = [
    ...messages
      .filter((message) => !message.is_deleted)
      .map((message): ChatMessage => ({ ...message, status: 'sent' })),
    ...outgoingMessages
      .filter(({ id }) => !storedIds.has(id))
      .map((message): ChatMessage => ({ ...message, author: null, is_own: true })),
  ];

  const items: ChatItem[] = [];
  let previousDay: DayKey | undefined;
  for (const message of chatMessages) {
    const day = toDayKey(message.created_at);
    const previousItem = items.at(-1);
    const continuesGroup =
      previousItem !== undefined && day === previousDay && isSameGroup(previousItem, message);
    if (continuesGroup) {
      previousItem.endsGroup = false;
    }
    items.push({
      ...message,
      startsDay: day === previousDay ? null : day,
      startsGroup: !continuesGroup,
      endsGroup: true,
    });
    previousDay = day;
  }
  return items;
}
