import type { CommunityKind, ReportedContentType, ReportReason } from '@/api/generated';

import type { IconName } from './icons';

type CommunityKindDetails = { label: string; description: string; namePlaceholder: string; icon: IconName };

export const COMMUNITY_KINDS: Record<CommunityKind, CommunityKindDetails> = {
  crew: {
    label: 'Crew',
    description: 'The people you ride with',
    namePlaceholder: 'Your shift, station or unit',
    icon: 'people-outline',
  },
  class: {
    label: 'Class',
    description: 'Classmates and instructors',
    namePlaceholder: 'Your program or cohort',
    icon: 'school-outline',
  },
  agency: {
    label: 'Agency',
    description: 'Providers across a service',
    namePlaceholder: 'Your service',
    icon: 'business-outline',
  },
};

export const COMMUNITY_KIND_VALUES = Object.keys(COMMUNITY_KINDS) as CommunityKind[];

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  patient_information: 'Patient info',
  harassment: 'Harassment',
  spam: 'Spam',
  other: 'Something else',
};

export const REPORT_REASONS = Object.keys(REPORT_REASON_LABELS) as ReportReason[];

export const REPORTED_CONTENT_NOUNS: Record<ReportedContentType, string> = {
  message: 'message',
  shared_call: 'post',
  reply: 'reply',
  support_thread: 'conversation',
};
