import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

type SqlValue = string | number | null;

/** The subset of expo-sqlite's SQLiteDatabase that the app uses. */
export interface SqlConnection {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, ...parameters: SqlValue[]) => Promise<unknown>;
  getFirstAsync: <Row>(sql: string, ...parameters: SqlValue[]) => Promise<Row | null>;
  getAllAsync: <Row>(sql: string, ...parameters: SqlValue[]) => Promise<Row[]>;
  /**
   * Every statement that runs on the connection meanwhile joins the transaction, so callers must
   * serialize their access. The exclusive variant is unusable: it opens a second connection without the key.
   */
  withTransactionAsync: (task: () => Promise<void>) => Promise<void>;
  closeAsync: () => Promise<void>;
}

export interface DatabaseService {
  /** Creates the database if it is absent. Rejects with DecryptionError when `hexKey` is not its key. */
  open: (name: string, hexKey: string) => Promise<SqlConnection>;
  /** Succeeds when the database is absent. It must have no open connection. */
  delete: (name: string) => Promise<void>;
}

type UnlockDatabase = (connection: SqlConnection, hexKey: string) => Promise<void>;

// By default expo-sqlite returns a cached connection, which would keep the key that it was opened with.
const OPEN_OPTIONS = { useNewConnection: true };

/** `unlockDatabase` runs before any other statement on each connection. */
export function createDatabaseService(unlockDatabase: UnlockDatabase): DatabaseService {
  return {
    async open(name, hexKey) {
      const connection = await openDatabaseAsync(name, OPEN_OPTIONS);
      try {
        await unlockDatabase(connection, hexKey);
        return connection;
      } catch (error) {
        await connection.closeAsync();
        throw error;
      }
    },

    async delete(name) {
      // deleteDatabaseAsync rejects when the file is absent, and opening the database creates the file.
      const connection = await openDatabaseAsync(name, OPEN_OPTIONS);
      await connection.closeAsync();
      await deleteDatabaseAsync(name);
    },
  };
}
