import { Mutex } from 'async-mutex';

import type { DatabaseService } from '@/services/database';

import { migrateDatabase } from './migrations';
import { RecordTables } from './RecordTables';

export interface RecordDatabase {
  /**
   * Runs tasks one at a time, so that a task's read, write and dispatch are never interleaved with
   * another's. Rejects after `close`, which discards a response that arrives after sign-out.
   */
  runExclusive: <Result>(task: (tables: RecordTables) => Promise<Result>) => Promise<Result>;
  /** Waits for the tasks that are already queued. */
  close: () => Promise<void>;
}

export async function openRecordDatabase(
  databaseService: DatabaseService,
  name: string,
  hexKey: string,
): Promise<RecordDatabase> {
  const connection = await databaseService.open(name, hexKey);
  try {
    // With WAL, only synchronous=FULL makes a commit survive a power loss.
    await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
    await migrateDatabase(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }

  const tables = new RecordTables(connection);
  const mutex = new Mutex();
  let isClosed = false;

  return {
    async runExclusive(task) {
      if (isClosed) {
        throw new Error(`Database name=${name} is closed`);
      }
      return mutex.runExclusive(() => task(tables));
    },
    close() {
      isClosed = true;
      return mutex.runExclusive(() => connection.closeAsync());
    },
  };
}
