import type { PublicProfile, SupportRequest } from '@/api/generated';
import { ROLE_LABELS } from '@/constants/roles';
import { ANONYMOUS_NAME, ESCALATION_HOURS, REQUEST_KINDS } from '@/constants/support';

import { joinDetails } from '../calls/formatting';
import { getDisplayName } from '../communities/formatting';

type Notice = { title: string; message: string };

/** Returns the name of the other side, or null for an own request that no supporter has accepted. */
export function getPeerName(request: SupportRequest): string | null {
  if (!request.is_requester) {
    return request.requester_name ?? ANONYMOUS_NAME;
  }
  const wasAccepted = request.state === 'accepted' || request.state === 'closed';
  return wasAccepted ? getDisplayName(request.supporter) : null;
}

export function getPeerRoleLabel(request: SupportRequest): string | undefined {
  const role = request.is_requester ? request.supporter?.role : request.requester_role;
  return role ? ROLE_LABELS[role] : undefined;
}

/** The text of a list row. It quotes no message, because a partner can see the screen. */
export function summarizeRequest(
  request: SupportRequest,
  sentAtLabel: string,
): { title: string; subtitle: string } {
  const peerName = getPeerName(request);
  if (peerName === null) {
    const recipient = request.preferred_supporter
      ? getDisplayName(request.preferred_supporter)
      : 'a supporter';
    return {
      title: request.state === 'open' ? `Waiting for ${recipient}` : 'Canceled request',
      subtitle: joinDetails([request.anonymous ? 'Anonymous' : 'With your name', sentAtLabel]),
    };
  }
  if (request.state === 'closed') {
    return {
      title: peerName,
      subtitle: joinDetails([request.is_requester ? 'You asked' : 'You supported', sentAtLabel]),
    };
  }
  if (!request.is_requester) {
    return { title: peerName, subtitle: joinDetails([REQUEST_KINDS[request.kind].inboxLabel, sentAtLabel]) };
  }
  return {
    title: request.unread_count > 0 ? `${peerName} replied` : `Talking with ${peerName}`,
    subtitle: request.anonymous ? 'You are anonymous in this thread' : 'They can see your name',
  };
}

/** Says who receives a request. preferredSupporter is null when it goes to every supporter. */
export function describeRouting(preferredSupporter: PublicProfile | null): string {
  return preferredSupporter
    ? `It goes to ${getDisplayName(preferredSupporter)} first. If it's still open after ${ESCALATION_HOURS} hours, every supporter sees it and gets a reminder.`
    : `It goes to every available supporter. If it's still open after ${ESCALATION_HOURS} hours, they each get a reminder.`;
}

export function describeThreadPrivacy(request: SupportRequest): Notice {
  if (!request.is_requester) {
    return {
      title: 'Private between the two of you',
      message: request.anonymous
        ? "They chose to stay anonymous. Don't ask for a name, station or agency."
        : 'No other supporter, crew or agency can read this.',
    };
  }
  const reader = getPeerName(request) ?? 'the supporter who accepts';
  return {
    title: request.anonymous ? 'You are anonymous in this thread' : 'Your name and role are shown',
    message: `This stays between you and ${reader}. If it can't wait, use Crisis help.`,
  };
}

export function describeEmptyThread(request: SupportRequest): Notice {
  switch (request.state) {
    case 'open':
      return { title: 'Request sent', message: 'You can write now, or wait until a supporter accepts.' };
    case 'accepted':
      return request.is_requester
        ? { title: `${getPeerName(request)} accepted`, message: 'Say as much or as little as you want.' }
        : { title: 'Start the conversation', message: "They haven't written yet. A short hello is enough." };
    case 'closed':
    case 'cancelled':
      return { title: 'No messages', message: 'There is nothing in this thread.' };
  }
}
