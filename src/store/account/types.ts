import type { RecordDatabase } from '../database/openRecordDatabase';
import type { Persistor } from '../persistence/createPersistor';
import type { SyncScheduler } from '../sync/createSyncScheduler';

/** The resources of the signed-in account. They are never reused for another account. */
export interface OpenAccount {
  database: RecordDatabase;
  persistor: Persistor;
  syncScheduler: SyncScheduler;
}
