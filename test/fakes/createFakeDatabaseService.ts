import type { Database, SqlJsStatic, SqlValue } from 'sql.js';

import type { SqlConnection } from '@/services/database';
import { DecryptionError } from '@/services/DecryptionError';

declare const SqlJs: SqlJsStatic;

interface Faults {
  isReadable: boolean;
  isWritable: boolean;
}

function createConnection(database: Database, faults: Faults): SqlConnection {
  async function getAllAsync<Row>(sql: string, ...parameters: SqlValue[]) {
    if (!faults.isReadable) {
      throw new Error('disk I/O error');
    }
    const rows: Row[] = [];
    const statement = database.prepare(sql, parameters);
    // Statement.getAsObject would decode the column names again for every row.
    const columnNames = statement.getColumnNames();
    while (statement.step()) {
      const row: Record<string, SqlValue> = {};
      statement.get().forEach((value, index) => (row[columnNames[index]] = value));
      rows.push(row as Row);
    }
    statement.free();
    return rows;
  }

  return {
    getAllAsync,
    async getFirstAsync<Row>(sql: string, ...parameters: SqlValue[]) {
      return (await getAllAsync<Row>(sql, ...parameters))[0] ?? null;
    },
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, ...parameters) {
      if (!faults.isWritable) {
        throw new Error('database or disk is full');
      }
      database.run(sql, parameters);
    },
    async withTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
    // The database stays in memory, as a file stays on disk.
    async closeAsync() {},
  };
}

/** A DatabaseService on sql.js. Like SQLCipher, it opens a database only with the key that created it. */
export function createFakeDatabaseService() {
  const files = new Map<string, { database: Database; hexKey: string }>();
  const faults: Faults = { isReadable: true, isWritable: true };

  return {
    files,

    async open(name: string, hexKey: string) {
      const file = files.get(name) ?? { database: new SqlJs.Database(), hexKey };
      if (file.hexKey !== hexKey) {
        throw new DecryptionError(`hexKey does not decrypt database name=${name}`);
      }
      files.set(name, file);
      return createConnection(file.database, faults);
    },

    async delete(name: string) {
      files.get(name)?.database.close();
      files.delete(name);
    },

    /** Zeroes the root page of a table or an index, as SQLCipher does with a page that fails its HMAC check. */
    corruptRootPage(objectName: string) {
      for (const file of files.values()) {
        const [result] = file.database.exec(
          'SELECT rootpage, page_size FROM sqlite_master, pragma_page_size WHERE name = ?',
          [objectName],
        );
        const [pageNumber, pageSize] = result.values[0] as number[];
        const bytes = file.database.export().fill(0, (pageNumber - 1) * pageSize, pageNumber * pageSize);
        file.database = new SqlJs.Database(bytes);
      }
    },

    setReadable(isReadable: boolean) {
      faults.isReadable = isReadable;
    },

    setWritable(isWritable: boolean) {
      faults.isWritable = isWritable;
    },
  };
}
