import { randomUUID } from 'node:crypto';

import type { SupportRequest } from '@/api/generated';

import { buildProfile } from './communities';

/** By default, the user's own anonymous request, sent just now. */
export function buildSupportRequest(overrides: Partial<SupportRequest> = {}): SupportRequest {
  const { state = 'open' } = overrides;
  return {
    id: randomUUID(),
    kind: 'talk',
    state,
    anonymous: true,
    is_requester: true,
    requester_name: null,
    requester_role: null,
    preferred_supporter: null,
    supporter: state === 'accepted' || state === 'closed' ? buildProfile() : null,
    unread_count: 0,
    last_message: null,
    created_at: new Date().toISOString(),
    ...overrides,
  };
}
