import type { RecordType, SyncRequest } from '@/api/generated';

import type { RecordRow, RecordsByType } from '../records/types';

type Change<Type extends RecordType> = RecordsByType[Type] & { base_updated_at: string | null };

function buildChanges<Type extends RecordType>(rows: RecordRow[], recordType: Type): Change<Type>[] {
  return rows
    .filter((row) => row.recordType === recordType && row.record !== null)
    .map((row) => ({ ...(row.record as RecordsByType[Type]), base_updated_at: row.baseUpdatedAt }));
}

export function buildSyncRequest(rows: RecordRow[], cursor: string | null, deviceId: string): SyncRequest {
  const tombstones = rows.filter((row) => row.record === null);
  return {
    cursor,
    device_id: deviceId,
    changes: {
      calls: buildChanges(rows, 'calls'),
      check_ins: buildChanges(rows, 'check_ins'),
      journal_entries: buildChanges(rows, 'journal_entries'),
      shifts: buildChanges(rows, 'shifts'),
      skill_entries: buildChanges(rows, 'skill_entries'),
    },
    deletions: tombstones.map((row) => ({
      record_type: row.recordType,
      id: row.id,
      updated_at: row.updatedAt,
      base_updated_at: row.baseUpdatedAt,
    })),
  };
}
