import { toFieldErrors } from '@/api/errors';
import type { RecordType, SyncResponse } from '@/api/generated';

import { buildQueueEntry, type QueueEntry } from './queueSlice';
import { getRecordKey, isRowConfirmed } from '../records/rows';
import type { AnyRecord, RecordRow, RecordVersion } from '../records/types';

interface SyncExchange {
  response: SyncResponse;
  sentRows: RecordRow[];
  pulledRows: RecordRow[];
  /** The device's rows now, keyed by getRecordKey. A row can have been edited since it was sent. */
  currentRows: ReadonlyMap<string, RecordRow>;
}

function getResponseKey({ record_type, id }: { record_type: RecordType; id: string }): string {
  return getRecordKey({ recordType: record_type, id });
}

function buildConfirmedRow(version: RecordVersion, record: AnyRecord | null): RecordRow {
  return { ...version, record, syncedUpdatedAt: version.updatedAt, baseUpdatedAt: version.updatedAt };
}

export function getPulledRows({
  changes,
  deletions,
}: Pick<SyncResponse, 'changes' | 'deletions'>): RecordRow[] {
  const recordRows = (Object.keys(changes) as RecordType[]).flatMap((recordType) =>
    changes[recordType].map((record) =>
      buildConfirmedRow({ recordType, id: record.id, updatedAt: record.updated_at }, record),
    ),
  );
  const tombstones = deletions.map(({ record_type, id, updated_at }) =>
    buildConfirmedRow({ recordType: record_type, id, updatedAt: updated_at }, null),
  );
  return [...recordRows, ...tombstones];
}

export function getRejectedEntries(response: SyncResponse, sentRows: RecordRow[]): QueueEntry[] {
  const errorsByKey = new Map(response.rejected_records.map((item) => [getResponseKey(item), item.errors]));
  return sentRows.flatMap((row) => {
    const errors = errorsByKey.get(getRecordKey(row));
    return errors ? [buildQueueEntry(row, toFieldErrors(errors))] : [];
  });
}

/** Returns the rows to write: the acknowledged rows, and the pulled rows that replace no local edit. */
export function resolveRows({ response, sentRows, pulledRows, currentRows }: SyncExchange): RecordRow[] {
  const rejectedKeys = new Set(response.rejected_records.map(getResponseKey));
  const supersededKeys = new Set(response.superseded_records.map(getResponseKey));
  const resolvedRows = new Map<string, RecordRow>();

  for (const sentRow of sentRows) {
    const key = getRecordKey(sentRow);
    const currentRow = currentRows.get(key) ?? sentRow;
    // An edit of a version that lost keeps its base, so that the server compares it with the winner.
    const isEditOfLosingVersion = supersededKeys.has(key) && currentRow.updatedAt !== sentRow.updatedAt;
    if (!rejectedKeys.has(key) && !isEditOfLosingVersion) {
      // Confirms only the version that was sent. If it lost, the winner in pulledRows replaces it below.
      resolvedRows.set(key, {
        ...currentRow,
        syncedUpdatedAt: sentRow.updatedAt,
        baseUpdatedAt: sentRow.updatedAt,
      });
    }
  }

  for (const pulledRow of pulledRows) {
    const key = getRecordKey(pulledRow);
    const localRow = resolvedRows.get(key) ?? currentRows.get(key);
    if (localRow === undefined || isRowConfirmed(localRow)) {
      resolvedRows.set(key, pulledRow);
    }
  }
  return [...resolvedRows.values()];
}
