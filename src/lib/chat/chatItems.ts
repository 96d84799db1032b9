import { differenceInMinutes } from 'date-fns';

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

const MAX_GROUP_GAP_MINUTES = 5;

function isSameGroup(earlier: ChatMessage | undefined, later: ChatMessage | undefined): boolean {
  return (
    earlier !== undefined &&
    later !== undefined &&
    earlier.is_own === later.is_own &&
    (later.is_own || earlier.author?.id === later.author?.id) &&
    differenceInMinutes(later.created_at, earlier.created_at) < MAX_GROUP_GAP_MINUTES &&
    toDayKey(earlier.created_at) === toDayKey(later.created_at)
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
  const days = chatMessages.map((message) => toDayKey(message.created_at));

  return chatMessages.map((message, index) => ({
    ...message,
    startsDay: days[index] === days[index - 1] ? null : toDayKey(message.created_at),
    startsGroup: !isSameGroup(chatMessages[index - 1], message),
    endsGroup: !isSameGroup(message, chatMessages[index + 1]),
  }));
}
