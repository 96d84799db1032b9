import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { SecureStorage } from '@/services/secureStorage';
import type { Services } from '@/services/Services';

import { openRecordDatabase, type RecordDatabase } from '../database/openRecordDatabase';
import { createEncryptedStorage, generateHexKey } from '../persistence/encryptedStorage';
import { deletePersistedState } from '../persistence/storedState';

interface AccountStorage {
  database: RecordDatabase;
  stateStorage: KeyValueStorage;
}

const getDatabaseName = (userId: string): string => `${userId}.db`;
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

export async function openAccountDatabase(services: Services, userId: string): Promise<RecordDatabase> {
  const databaseKey = await getOrCreateKey(services.secureStorage, getDatabaseKeyName(userId));
  return openRecordDatabase(services.database, getDatabaseName(userId), databaseKey);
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

/** The database must be closed. */
export function deleteAccountDatabase(services: Services, userId: string): Promise<void> {
  return services.database.delete(getDatabaseName(userId));
}

/** The account's database must be closed. */
export async function eraseAccountStorage(services: Services, userId: string): Promise<void> {
  try {
    await deleteAccountDatabase(services, userId);
    await deletePersistedState(services.keyValueStorage, userId);
  } finally {
    // Without the keys, whatever a failed deletion left behind is unreadable.
    await services.secureStorage.removeItem(getDatabaseKeyName(userId));
    await services.secureStorage.removeItem(getStateKeyName(userId));
  }
}
