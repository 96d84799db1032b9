import { randomUUID } from 'node:crypto';

import type {
  Call,
  CallSkillEntry,
  CheckIn,
  JournalEntry,
  Shift,
  SkillEntry,
  SyncResponse,
  User,
  VitalSet,
} from '@/api/generated';

import { toTimestamp } from './timestamps';

/** Noon on Wednesday in America/New_York, the time zone of the tests. */
const DEFAULT_TIMESTAMP = '2026-06-10T16:00:00.000Z';

export function buildCall(overrides: Partial<Call> = {}): Call {
  return {
    id: randomUUID(),
    dispatch_type: 'chest_pain',
    priority: null,
    setting: null,
    safety_flags: [],
    age_band: null,
    sex: null,
    disposition: 'transported',
    acuity: 3,
    notes: '',
    reflection: '',
    occurred_at: DEFAULT_TIMESTAMP,
    shift_id: null,
    status: 'saved',
    is_hidden_from_home: false,
    has_follow_up: false,
    vital_sets: [],
    skill_entries: [],
    updated_at: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildCallAt(localTime: string, overrides: Partial<Call> = {}): Call {
  return buildCall({ occurred_at: toTimestamp(localTime), ...overrides });
}

export function buildVitalSet(overrides: Partial<VitalSet> = {}): VitalSet {
  return {
    id: randomUUID(),
    offset_min: 0,
    hr: null,
    sbp: null,
    dbp: null,
    rr: null,
    spo2: null,
    gcs: null,
    glucose: null,
    ...overrides,
  };
}

export function buildCallSkillEntry(overrides: Partial<CallSkillEntry> = {}): CallSkillEntry {
  return {
    id: randomUUID(),
    skill_code: 'iv_access',
    category: 'vascular_access',
    success: null,
    attempt_count: null,
    performed_at: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildSkillEntry(overrides: Partial<SkillEntry> = {}): SkillEntry {
  return { ...buildCallSkillEntry(), is_simulated: false, updated_at: DEFAULT_TIMESTAMP, ...overrides };
}

export function buildCheckIn(overrides: Partial<CheckIn> = {}): CheckIn {
  return {
    id: randomUUID(),
    kind: 'general',
    mood: 3,
    stress: null,
    energy: null,
    alertness: null,
    sleep_hours: null,
    note: null,
    call_id: null,
    created_at: DEFAULT_TIMESTAMP,
    updated_at: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildJournalEntry(overrides: Partial<JournalEntry> = {}): JournalEntry {
  return {
    id: randomUUID(),
    prompt_id: null,
    body: 'Long night.',
    call_id: null,
    is_conflict_copy: false,
    created_at: DEFAULT_TIMESTAMP,
    updated_at: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildShift(overrides: Partial<Shift> = {}): Shift {
  return {
    id: randomUUID(),
    starts_at: '2026-06-10T11:00:00.000Z',
    ends_at: '2026-06-10T23:00:00.000Z',
    agency_label: 'County EMS',
    type: 'day',
    tz: 'America/New_York',
    series_id: null,
    updated_at: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    email: 'provider@example.com',
    display_name: 'Sam',
    role: 'paramedic',
    tz: 'America/New_York',
    is_supporter: false,
    created_at: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

type SyncResponseOverrides = Partial<Omit<SyncResponse, 'changes'>> & {
  changes?: Partial<SyncResponse['changes']>;
};

/** By default, accepts everything that was sent and pulls nothing. */
export function buildSyncResponse({ changes, ...overrides }: SyncResponseOverrides = {}): SyncResponse {
  return {
    cursor: 'cursor',
    has_more: false,
    changes: { calls: [], check_ins: [], journal_entries: [], shifts: [], skill_entries: [], ...changes },
    deletions: [],
    rejected_records: [],
    superseded_records: [],
    ...overrides,
  };
}
