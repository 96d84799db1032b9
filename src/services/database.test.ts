import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createDatabaseService } from './database';
import { DecryptionError } from './DecryptionError';
import { unlockWithSqlCipher } from './sqlCipher';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

const HEX_KEY = 'ab'.repeat(32);
const database = createDatabaseService(unlockWithSqlCipher);

function mockConnection({ hasSqlCipher = true, readErrorMessage = '' } = {}) {
  const connection = {
    execAsync: jest.fn(async (sql: string) => {
      if (readErrorMessage && sql.startsWith('SELECT')) {
        throw new Error(readErrorMessage);
      }
    }),
    getFirstAsync: async () => (hasSqlCipher ? { cipher_version: '4.7.0 community' } : null),
    closeAsync: jest.fn(),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(connection);
  return connection;
}

it('sets the raw key in the first statement', async () => {
  const connection = mockConnection();

  await database.open('account.db', HEX_KEY);

  expect(connection.execAsync).toHaveBeenNthCalledWith(1, `PRAGMA key = "x'${HEX_KEY}'"`);
});

it('refuses to open a database without SQLCipher', async () => {
  mockConnection({ hasSqlCipher: false });

  await expect(database.open('account.db', HEX_KEY)).rejects.toThrow('SQLCipher is not linked');
});

it('rejects a wrong key with DecryptionError and closes the connection', async () => {
  const connection = mockConnection({ readErrorMessage: 'Error code 26: file is not a database' });

  await expect(database.open('account.db', HEX_KEY)).rejects.toBeInstanceOf(DecryptionError);
  expect(connection.closeAsync).toHaveBeenCalled();
});

it('does not report an I/O error as a wrong key', async () => {
  mockConnection({ readErrorMessage: 'disk I/O error' });

  await expect(database.open('account.db', HEX_KEY)).rejects.not.toBeInstanceOf(DecryptionError);
});

it('deletes the file only after closing its connection', async () => {
  const connection = mockConnection();

  await database.delete('account.db');

  const [closeOrder] = connection.closeAsync.mock.invocationCallOrder;
  expect(jest.mocked(deleteDatabaseAsync).mock.invocationCallOrder[0]).toBeGreaterThan(closeOrder);
});
