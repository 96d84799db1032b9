import type { SqlConnection } from '@/services/database';

/** Append only. `PRAGMA user_version` holds the number of migrations that a database has applied. */
const MIGRATIONS = [
  `CREATE TABLE records (
     record_type TEXT NOT NULL,
     id TEXT NOT NULL,
     json TEXT,
     updated_at TEXT NOT NULL,
     synced_updated_at TEXT,
     base_updated_at TEXT,
     PRIMARY KEY (record_type, id)
   );
   CREATE INDEX unconfirmed_records ON records (updated_at) WHERE synced_updated_at IS NOT updated_at;
   CREATE INDEX tombstones ON records (record_type, id) WHERE json IS NULL;
   CREATE TABLE sync_state (device_id TEXT NOT NULL, cursor TEXT, last_synced_at TEXT);
   INSERT INTO sync_state (device_id) VALUES (lower(hex(randomblob(16))));`,
];

export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const row = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(`user_version=${storedVersion} is newer than the supported ${MIGRATIONS.length}`);
  }

  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index >= storedVersion) {
      await connection.withTransactionAsync(async () => {
        await connection.execAsync(migration);
        await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
      });
    }
  }
}
