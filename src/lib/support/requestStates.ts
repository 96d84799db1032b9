import { differenceInHours } from 'date-fns';

import type { SupportRequest } from '@/api/generated';
import { ESCALATION_HOURS } from '@/constants/support';

export function hasEnded({ state }: SupportRequest): boolean {
  return state === 'closed' || state === 'cancelled';
}

export function canAccept(request: SupportRequest): boolean {
  return request.state === 'open' && !request.is_requester;
}

export function isOverdue(request: SupportRequest, now: Date): boolean {
  return request.state === 'open' && differenceInHours(now, request.created_at) >= ESCALATION_HOURS;
}

/** An ended request stays current until its last messages are read. */
function isCurrent(request: SupportRequest): boolean {
  return !hasEnded(request) || request.unread_count > 0;
}

function compareOldestFirst(first: SupportRequest, second: SupportRequest): number {
  return first.created_at.localeCompare(second.created_at);
}

/** Open requests come first, sorted oldest first. The others keep their order. */
export function listCurrentRequests(requests: readonly SupportRequest[]): SupportRequest[] {
  const openRequests = requests.filter(({ state }) => state === 'open').sort(compareOldestFirst);
  return [...openRequests, ...requests.filter((request) => request.state !== 'open' && isCurrent(request))];
}

/** Newest first. */
export function listPastRequests(requests: readonly SupportRequest[]): SupportRequest[] {
  return requests
    .filter((request) => !isCurrent(request))
    .sort(compareOldestFirst)
    .reverse();
}
