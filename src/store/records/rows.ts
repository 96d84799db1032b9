import type { RecordReference, RecordRow } from './types';

export function getRecordKey({ recordType, id }: RecordReference): string {
  return `${recordType}/${id}`;
}

export function isRowConfirmed(row: RecordRow): boolean {
  return row.syncedUpdatedAt === row.updatedAt;
}

/**
 * Returns the version fields of a local write over `previousRow`. `updatedAt` always exceeds the previous
 * value, so an edit supersedes the stored version even when the device clock is slow.
 */
export function calculateNextVersion(
  previousRow: RecordRow | undefined,
  now: Date,
): Pick<RecordRow, 'updatedAt' | 'syncedUpdatedAt' | 'baseUpdatedAt'> {
  if (previousRow === undefined) {
    return { updatedAt: now.toISOString(), syncedUpdatedAt: null, baseUpdatedAt: null };
  }
  const { updatedAt, syncedUpdatedAt, baseUpdatedAt } = previousRow;
  return {
    updatedAt: new Date(Math.max(now.getTime(), Date.parse(updatedAt) + 1)).toISOString(),
    syncedUpdatedAt,
    baseUpdatedAt,
  };
}
