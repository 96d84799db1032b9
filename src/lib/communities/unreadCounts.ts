import type { Community, SupportInbox, SupportRequest } from '@/api/generated';

export const MAX_DISPLAYED_COUNT = 99;

type CrewActivity = { communities?: Community[]; ownRequests?: SupportRequest[]; inbox?: SupportInbox };

export function formatUnreadCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

/** Counts unread messages outside muted communities, and requests that wait for an available supporter. */
export function countUnreadItems({ communities = [], ownRequests = [], inbox }: CrewActivity): number {
  const inboxRequests = inbox?.requests ?? [];
  const channels = [
    ...communities.filter((community) => !community.is_muted),
    ...ownRequests,
    ...inboxRequests,
  ];
  const openRequests = inbox?.is_paused ? [] : inboxRequests.filter(({ state }) => state === 'open');
  return channels.reduce((total, channel) => total + channel.unread_count, openRequests.length);
}
