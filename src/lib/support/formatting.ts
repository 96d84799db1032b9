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

export function getRequesterRoleLabel({ requester_role: role }: SupportRequest): string | undefined {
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

/** Describes who receives a request. preferredSupporter is null when it goes to every supporter. */
export function describeRouting(preferredSupporter: PublicProfile | null): string {
  return preferredSupporter
    ? `If the request is still open after ${ESCALATION_HOURS} hours, every supporter sees it and gets a reminder.`
    : `Every supporter sees the request, and gets a reminder if it's still open after ${ESCALATION_HOURS} hours.`;
}

/** The subtitle of a thread: what the supporter knows of the user, or the requester's role. */
export function getThreadSubtitle(request: SupportRequest): string | undefined {
  if (!request.is_requester) {
    return getRequesterRoleLabel(request);
  }
  return request.anonymous ? "You're anonymous" : 'Your name shows';
}

export function describeThreadPrivacy(request: SupportRequest): string {
  if (!request.is_requester && request.anonymous) {
    return "They chose to stay anonymous.\nDon't ask for a name, station or agency.";
  }
  return `Private between you and ${getPeerName(request) ?? 'one supporter'}.`;
}

export function describeEmptyThread(request: SupportRequest): Notice {
  switch (request.state) {
    case 'open':
      return { title: 'Request sent', message: 'You can write now, or wait for a reply.' };
    case 'accepted':
      return request.is_requester
        ? { title: `${getPeerName(request)} accepted`, message: 'Say as much or as little as you want.' }
        : { title: 'Start the conversation', message: "They haven't written yet. A short hello is enough." };
    case 'cancelled':
      return { title: 'No messages', message: 'Supporters no longer see this request.' };
    case 'closed':
      return { title: 'No messages', message: 'There is nothing in this thread.' };
  }
}
