import type { SupportRequestKind } from '@/api/generated';

export const ANONYMOUS_NAME = 'Anonymous provider';

/** After this long, the server offers an open request to every supporter and reminds them. */
export const ESCALATION_HOURS = 24;

type RequestKindText = { optionLabel: string; inboxLabel: string; placeholder: string };

export const REQUEST_KINDS: Record<SupportRequestKind, RequestKindText> = {
  talk: {
    optionLabel: 'I want to talk',
    inboxLabel: 'Wants to talk',
    placeholder: "What's on your mind? A few words is enough.",
  },
  check_in: {
    optionLabel: 'Check on me',
    inboxLabel: 'Wants a check-in',
    placeholder: 'When should they check on you?',
  },
};

export const REQUEST_KIND_VALUES = Object.keys(REQUEST_KINDS) as SupportRequestKind[];
