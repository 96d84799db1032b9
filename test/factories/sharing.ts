import { randomUUID } from 'node:crypto';

import type { CallShare, Reply, SharedCall } from '@/api/generated';
import { buildSharePayload } from '@/lib/sharing/buildSharePayload';

import { buildProfile } from './communities';
import { buildCall } from './records';

export function buildSharedCall(overrides: Partial<SharedCall> = {}): SharedCall {
  return {
    id: randomUUID(),
    community_id: randomUUID(),
    author: buildProfile(),
    is_own: false,
    payload: buildSharePayload(buildCall()),
    comment: '',
    reply_count: 0,
    shared_this_week: true,
    ...overrides,
  };
}

export function buildReply(overrides: Partial<Reply> = {}): Reply {
  return {
    id: randomUUID(),
    author: buildProfile({ display_name: 'Luis' }),
    is_own: false,
    body: 'Good catch.',
    shared_this_week: true,
    ...overrides,
  };
}

export function buildCallShare(overrides: Partial<CallShare> = {}): CallShare {
  return {
    shared_call_id: randomUUID(),
    community_id: randomUUID(),
    community_name: 'B Shift',
    ...overrides,
  };
}
