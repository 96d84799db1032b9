import type { SqlConnection } from './database';
import { DecryptionError } from './DecryptionError';

/** SQLite's text for SQLITE_NOTADB. Neither native module exposes the result code. */
const WRONG_KEY_MESSAGE = 'file is not a database';

/** Keys the connection with a raw 256-bit key, which skips SQLCipher's slow passphrase derivation. */
export async function unlockWithSqlCipher(connection: SqlConnection, hexKey: string): Promise<void> {
  await connection.execAsync(`PRAGMA key = "x'${hexKey}'"`);

  // Plain SQLite ignores both pragmas and would store the logbook unencrypted.
  if ((await connection.getFirstAsync('PRAGMA cipher_version')) === null) {
    throw new Error('SQLCipher is not linked: build the app with the expo-sqlite option useSQLCipher=true');
  }

  try {
    // SQLCipher verifies the key at the first read.
    await connection.execAsync('SELECT count(*) FROM sqlite_master');
  } catch (error) {
    if (String(error).includes(WRONG_KEY_MESSAGE)) {
      throw new DecryptionError('hexKey does not decrypt the database', { cause: error });
    }
    throw error;
  }
}
