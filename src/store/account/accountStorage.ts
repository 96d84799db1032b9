import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { SecureStorage } from '@/services/secureStorage';
import type { Services } from '@/services/Services';

import { openRecordDatabase, type RecordDatabase } from '../database/openRecordDatabase';
import type { RecordTables } from '../database/RecordTables';
import { createEncryptedStorage, generateHexKey } from '../persistence/encryptedStorage';
import { deletePersistedState } from '../persistence/storedState';

interface AccountStorage {
  database: RecordDatabase;
  stateStorage: KeyValueStorage;
}

const getPrimaryDatabaseName = (userId: string): string => `${userId}.db`;
const getAlternateDatabaseName = (userId: string): string => `${userId}.2.db`;
const getActiveDatabaseItemName = (userId: string): string => `activeDatabase.${userId}`;
const getDatabaseKeyName = (userId: string): string => `databaseKey.${userId}`;
const getStateKeyName = (userId: string): string => `stateKey.${userId}`;

async function getOrCreateKey(secureStorage: SecureStorage, keyName: string): Promise<string> {
  const storedKey = await secureStorage.getItem(keyName);
  if (storedKey !== null) {
    return storedKey;
  }
  const newKey = generateHexKey();
  await secureStorage.setItem(keyName, newKey);
  return newKey;
}

export async function openStateStorage(services: Services, userId: string): Promise<KeyValueStorage> {
  const stateKey = await getOrCreateKey(services.secureStorage, getStateKeyName(userId));
  return createEncryptedStorage(services.keyValueStorage, stateKey);
}

async function readActiveDatabaseName({ secureStorage }: Services, userId: string): Promise<string> {
  return (await secureStorage.getItem(getActiveDatabaseItemName(userId))) ?? getPrimaryDatabaseName(userId);
}

async function openNamedDatabase(services: Services, userId: string, name: string): Promise<RecordDatabase> {
  const databaseKey = await getOrCreateKey(services.secureStorage, getDatabaseKeyName(userId));
  return openRecordDatabase(services.database, name, databaseKey);
}

export async function openAccountDatabase(services: Services, userId: string): Promise<RecordDatabase> {
  return openNamedDatabase(services, userId, await readActiveDatabaseName(services, userId));
}

/**
 * Creates the keys and the database on first use. When data has outlived its key, as in a backup
 * restored to another phone, the new key does not decrypt it and reading rejects with DecryptionError.
 */
export async function openAccountStorage(services: Services, userId: string): Promise<AccountStorage> {
  return {
    stateStorage: await openStateStorage(services, userId),
    database: await openAccountDatabase(services, userId),
  };
}

/**
 * Builds a database under the name that is not in use, and activates it after `populate` has committed. A failure
 * or a crash before then leaves the active database unchanged. The active database must be closed.
 */
export async function replaceAccountDatabase(
  services: Services,
  userId: string,
  populate: (tables: RecordTables) => Promise<void>,
): Promise<void> {
  const primaryName = getPrimaryDatabaseName(userId);
  const oldName = await readActiveDatabaseName(services, userId);
  const newName = oldName === primaryName ? getAlternateDatabaseName(userId) : primaryName;

  // An interrupted replacement can have left a file.
  await services.database.delete(newName);
  const database = await openNamedDatabase(services, userId, newName);
  await database.runExclusive(populate).finally(database.close);
  await services.secureStorage.setItem(getActiveDatabaseItemName(userId), newName);
  await services.database.delete(oldName);
}

/** The account's database must be closed. */
export async function eraseAccountStorage(services: Services, userId: string): Promise<void> {
  try {
    await services.database.delete(getPrimaryDatabaseName(userId));
    await services.database.delete(getAlternateDatabaseName(userId));
    await deletePersistedState(services.keyValueStorage, userId);
  } finally {
    // Without the keys, whatever a failed deletion left behind is unreadable.
    await services.secureStorage.removeItem(getDatabaseKeyName(userId));
    await services.secureStorage.removeItem(getStateKeyName(userId));
    await services.secureStorage.removeItem(getActiveDatabaseItemName(userId));
  }
}
