import type { RecordType } from '@/api/generated';

import type { ColorName } from './colors';
import type { IconName } from './icons';

type RecordTypeDisplay = { label: string; pluralLabel: string; icon: IconName; color: ColorName };

export const RECORD_TYPE_DISPLAY: Record<RecordType, RecordTypeDisplay> = {
  calls: { label: 'Call', pluralLabel: 'Calls', icon: 'pulse', color: 'calls' },
  check_ins: { label: 'Check-in', pluralLabel: 'Check-ins', icon: 'happy', color: 'wellness' },
  journal_entries: {
    label: 'Journal entry',
    pluralLabel: 'Journal entries',
    icon: 'book',
    color: 'wellness',
  },
  shifts: { label: 'Shift', pluralLabel: 'Shifts', icon: 'calendar', color: 'shifts' },
  skill_entries: { label: 'Skill', pluralLabel: 'Skills outside calls', icon: 'grid', color: 'calls' },
};

export const RECORD_TYPES = Object.keys(RECORD_TYPE_DISPLAY) as RecordType[];

/** The `updated_at` of a generated record until its first edit. It precedes every version that a user saves. */
export const GENERATED_RECORD_VERSION = '1970-01-01T00:00:00.001Z';
