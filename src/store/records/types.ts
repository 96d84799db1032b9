import type { Call, CheckIn, JournalEntry, RecordType, Shift, SkillEntry } from '@/api/generated';

export interface RecordsByType {
  calls: Call;
  check_ins: CheckIn;
  journal_entries: JournalEntry;
  shifts: Shift;
  skill_entries: SkillEntry;
}

export type AnyRecord = RecordsByType[RecordType];

/** What a caller saves. The store assigns `updated_at`. */
export type RecordInput<Type extends RecordType> = Omit<RecordsByType[Type], 'updated_at'>;

export interface RecordReference {
  recordType: RecordType;
  id: string;
}

export interface RecordVersion extends RecordReference {
  updatedAt: string;
}

/** A row of the device database. */
export interface RecordRow extends RecordVersion {
  /** Null in a tombstone. */
  record: AnyRecord | null;
  /** The version that the server last confirmed, or null if it has confirmed none. */
  syncedUpdatedAt: string | null;
  /** The server version that this one was edited from. The server detects conflicts with it. */
  baseUpdatedAt: string | null;
}
