import type { RecordLists, RecordType } from '@/api/generated';
import type { SqlConnection } from '@/services/database';

import { getRecordKey } from '../records/rows';
import type { AnyRecord, RecordReference, RecordRow, RecordVersion } from '../records/types';

interface SyncProgress {
  cursor: string | null;
  /** When a pull last reached the final page. */
  lastSyncedAt: string | null;
}

interface StoredSyncState extends SyncProgress {
  /** Identifies this database to the server's conflict detection. */
  deviceId: string;
}

export interface StoredLogbook {
  recordLists: RecordLists;
  unconfirmedVersions: RecordVersion[];
  lastSyncedAt: string | null;
}

type SerializedRow = Omit<RecordRow, 'record'> & { json: string | null };

type SerializedRecord = { rowId: number; recordType: RecordType; json: string };

/**
 * expo-sqlite builds a whole result in native memory, on Android in the limited Java heap, and then copies
 * it to JavaScript. 20,000 calls are about 35 MB of JSON, so the logbook is read in pages.
 */
export const READ_PAGE_SIZE = 1_000;

const SELECT_RECORD_PAGE = `
  SELECT rowid AS rowId, record_type AS recordType, json
  FROM records
  WHERE rowid > ? AND json IS NOT NULL
  ORDER BY rowid
  LIMIT ${READ_PAGE_SIZE}`;

// The first count scans the primary key's index, and the second the index of tombstones.
const SCAN_INDEXES =
  'SELECT (SELECT count(*) FROM records), (SELECT count(*) FROM records WHERE json IS NULL)';

const SELECT_DELETED_IDS = 'SELECT id FROM records WHERE record_type = ? AND json IS NULL';

const SELECT_UNCONFIRMED_VERSIONS = `
  SELECT record_type AS recordType, id, updated_at AS updatedAt
  FROM records
  WHERE synced_updated_at IS NOT updated_at`;

const SELECT_ROWS = `
  SELECT record_type AS recordType, id, json, updated_at AS updatedAt,
         synced_updated_at AS syncedUpdatedAt, base_updated_at AS baseUpdatedAt
  FROM records`;

const SELECT_UNCONFIRMED_ROWS = `${SELECT_ROWS} WHERE synced_updated_at IS NOT updated_at`;

// A list is bound as one JSON parameter, so that any number of rows takes one atomic statement.
const SELECT_REFERENCED_ROWS = `${SELECT_ROWS}
  WHERE (record_type, id) IN (SELECT value ->> 'recordType', value ->> 'id' FROM json_each(?))`;

// Without MATERIALIZED, SQLite serializes each element of the list again for each of its six columns.
const UPSERT_ROWS = `
  WITH elements AS MATERIALIZED (SELECT value FROM json_each(?))
  INSERT OR REPLACE INTO records (record_type, id, json, updated_at, synced_updated_at, base_updated_at)
  SELECT value ->> 'recordType', value ->> 'id', value ->> 'record', value ->> 'updatedAt',
         value ->> 'syncedUpdatedAt', value ->> 'baseUpdatedAt'
  FROM elements`;

function parseRow(row: SerializedRow): RecordRow {
  const { recordType, id, json, updatedAt, syncedUpdatedAt, baseUpdatedAt } = row;
  const record = json === null ? null : (JSON.parse(json) as AnyRecord);
  return { recordType, id, record, updatedAt, syncedUpdatedAt, baseUpdatedAt };
}

/** The queries of one account's database. Each write is atomic. */
export class RecordTables {
  constructor(private readonly connection: SqlConnection) {}

  /** Reads what start-up needs. Also rejects if an index is corrupt, which would make later writes fail. */
  async readLogbook(): Promise<StoredLogbook> {
    await this.connection.getFirstAsync(SCAN_INDEXES);
    return {
      recordLists: await this.readRecordLists(),
      unconfirmedVersions: await this.readUnconfirmedVersions(),
      lastSyncedAt: (await this.readSyncState()).lastSyncedAt,
    };
  }

  /** Returns every record that is not deleted, in no particular order. */
  async readRecordLists(): Promise<RecordLists> {
    const recordLists: RecordLists = {
      calls: [],
      check_ins: [],
      journal_entries: [],
      shifts: [],
      skill_entries: [],
    };
    let lastRowId: number | undefined = 0;
    while (lastRowId !== undefined) {
      const page: SerializedRecord[] = await this.connection.getAllAsync(SELECT_RECORD_PAGE, lastRowId);
      for (const { recordType, json } of page) {
        recordLists[recordType].push(JSON.parse(json));
      }
      lastRowId = page.at(-1)?.rowId;
    }
    return recordLists;
  }

  async readDeletedIds(recordType: RecordType): Promise<Set<string>> {
    const rows = await this.connection.getAllAsync<{ id: string }>(SELECT_DELETED_IDS, recordType);
    return new Set(rows.map((row) => row.id));
  }

  /** Returns the version of each record and tombstone that the server has not confirmed. */
  readUnconfirmedVersions(): Promise<RecordVersion[]> {
    return this.connection.getAllAsync<RecordVersion>(SELECT_UNCONFIRMED_VERSIONS);
  }

  /** Reads only the pages of these rows and of their index, so it can succeed in a corrupt database. */
  async readUnconfirmedRows(): Promise<RecordRow[]> {
    return (await this.connection.getAllAsync<SerializedRow>(SELECT_UNCONFIRMED_ROWS)).map(parseRow);
  }

  /** Returns the rows that exist, keyed by getRecordKey. */
  async readRows(references: readonly RecordReference[]): Promise<Map<string, RecordRow>> {
    const parameter = JSON.stringify(references.map(({ recordType, id }) => ({ recordType, id })));
    const rows = await this.connection.getAllAsync<SerializedRow>(SELECT_REFERENCED_ROWS, parameter);
    return new Map(rows.map((row) => [getRecordKey(row), parseRow(row)]));
  }

  async writeRows(rows: readonly RecordRow[]): Promise<void> {
    await this.connection.runAsync(UPSERT_ROWS, JSON.stringify(rows));
  }

  async readSyncState(): Promise<StoredSyncState> {
    const syncState = await this.connection.getFirstAsync<StoredSyncState>(
      'SELECT device_id AS deviceId, cursor, last_synced_at AS lastSyncedAt FROM sync_state',
    );
    if (syncState === null) {
      throw new Error('Table sync_state has no row');
    }
    return syncState;
  }

  /** The cursor commits with its page, so an interrupted pull can skip no record. */
  async writeSyncPage(rows: readonly RecordRow[], { cursor, lastSyncedAt }: SyncProgress): Promise<void> {
    await this.connection.withTransactionAsync(async () => {
      await this.writeRows(rows);
      await this.connection.runAsync(
        'UPDATE sync_state SET cursor = ?, last_synced_at = ?',
        cursor,
        lastSyncedAt,
      );
    });
  }

  /** Clears the cursor and marks every row and tombstone as unconfirmed. Each row keeps its base. */
  async resetSyncState(): Promise<void> {
    await this.connection.withTransactionAsync(() =>
      this.connection.execAsync(
        'UPDATE records SET synced_updated_at = NULL; UPDATE sync_state SET cursor = NULL',
      ),
    );
  }
}
