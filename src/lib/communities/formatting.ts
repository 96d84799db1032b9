import type { Community, Message, PublicProfile } from '@/api/generated';
import { COMMUNITY_KINDS } from '@/constants/communities';

import { addDaysToKey, type DayKey, toDayKey } from '../dates/dayKeys';
import { formatNumericDay, formatTime } from '../dates/formatting';
import { formatCount } from '../text/formatCount';

type MessageContent = Pick<Message, 'kind' | 'body'>;

const MAX_QUOTE_LENGTH = 80;

/** The server returns a null profile for a deleted account. */
export function getDisplayName(profile: PublicProfile | null): string {
  return profile === null ? 'Deleted user' : (profile.display_name ?? 'Provider');
}

/** `Crew · 8 members` */
export function summarizeCommunity(community: Community): string {
  return `${COMMUNITY_KINDS[community.kind].label} · ${formatCount(community.member_count, 'member')}`;
}

export function getMessageText({ kind, body }: MessageContent): string {
  return kind === 'crisis_resources' ? 'Crisis resources' : body;
}

function getSingleLineText(message: MessageContent): string {
  return getMessageText(message).replace(/\s+/g, ' ');
}

/** `Dana: Coffee is on` */
export function formatMessagePreview(message: Message): string {
  const authorName = message.is_own ? 'You' : getDisplayName(message.author);
  return `${authorName}: ${getSingleLineText(message)}`;
}

/** The start of the message in quotation marks, which identifies the target of an action. */
export function quoteMessage(message: MessageContent): string {
  const characters = Array.from(getSingleLineText(message));
  const ellipsis = characters.length > MAX_QUOTE_LENGTH ? '…' : '';
  return `“${characters.slice(0, MAX_QUOTE_LENGTH).join('').trimEnd()}${ellipsis}”`;
}

/** The time for today, then `Yesterday`, then `1/22`. */
export function formatActivityTime(timestamp: string, today: DayKey, is24Hour: boolean): string {
  const day = toDayKey(timestamp);
  if (day >= today) {
    return formatTime(timestamp, is24Hour);
  }
  return day === addDaysToKey(today, -1) ? 'Yesterday' : formatNumericDay(day);
}
