import { randomUUID } from 'node:crypto';

import type { Community, Member, Message, MessagePage, PublicProfile, Report } from '@/api/generated';

let lastSequence = 0;

export function buildProfile(overrides: Partial<PublicProfile> = {}): PublicProfile {
  return { id: randomUUID(), display_name: 'Dana', role: 'paramedic', ...overrides };
}

export function buildCommunity(overrides: Partial<Community> = {}): Community {
  return {
    id: randomUUID(),
    name: 'B Shift',
    kind: 'crew',
    is_admin: false,
    is_muted: false,
    join_code: overrides.is_admin ? 'ACDE3467' : null,
    member_count: 2,
    unread_count: 0,
    last_message: null,
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return { profile: buildProfile(), is_admin: false, is_blocked: false, ...overrides };
}

/** By default, each message is newer than the one built before it. */
export function buildMessage(overrides: Partial<Message> = {}): Message {
  const { sequence = ++lastSequence } = overrides;
  return {
    id: randomUUID(),
    channel_id: randomUUID(),
    kind: 'text',
    body: 'Coffee is on',
    author: buildProfile(),
    is_own: false,
    is_deleted: false,
    sequence,
    revision: sequence,
    created_at: '2026-06-10T16:00:00.000Z',
    ...overrides,
  };
}

export function buildDeletedMessage(message: Message): Message {
  return { ...message, body: '', is_deleted: true, revision: Math.max(++lastSequence, message.revision + 1) };
}

export function buildMessagePage(items: Message[] = [], overrides: Partial<MessagePage> = {}): MessagePage {
  const revision = Math.max(0, ...items.map((message) => message.revision));
  return { items, has_more: false, revision, ...overrides };
}

export function buildReport(overrides: Partial<Report> = {}): Report {
  return {
    id: randomUUID(),
    content_type: 'message',
    content_id: randomUUID(),
    shared_call_id: null,
    text: 'Buy my boots',
    author: buildProfile(),
    reason: 'spam',
    details: '',
    ...overrides,
  };
}
