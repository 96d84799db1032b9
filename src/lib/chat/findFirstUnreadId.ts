import type { Community, Message } from '@/api/generated';
import { MAX_DISPLAYED_COUNT } from '@/lib/communities/unreadCounts';

export type ChannelActivity = Pick<Community, 'unread_count' | 'last_message'>;

/**
 * Returns undefined unless messages, oldest first, contains every message that activity counts as unread.
 * The server stops counting above MAX_DISPLAYED_COUNT, so a higher count identifies no message.
 */
export function findFirstUnreadId(
  messages: readonly Message[],
  activity: ChannelActivity,
): string | undefined {
  const unreadCount = activity.unread_count;
  if (unreadCount === 0 || unreadCount > MAX_DISPLAYED_COUNT) {
    return undefined;
  }
  const lastIndex = messages.findLastIndex(({ id }) => id === activity.last_message?.id);
  return messages
    .slice(0, lastIndex + 1)
    .filter((message) => !message.is_own && !message.is_deleted)
    .at(-unreadCount)?.id;
}
