import { buildCall, buildSyncResponse } from '@test/factories/records';
import { createFakeDatabaseService } from '@test/fakes/createFakeDatabaseService';

import { migrateDatabase } from './migrations';
import { READ_PAGE_SIZE, RecordTables } from './RecordTables';
import { getPulledRows } from '../sync/resolveSyncResponse';

async function createTables() {
  const connection = await createFakeDatabaseService().open('account.db', 'key');
  await migrateDatabase(connection);
  return new RecordTables(connection);
}

function buildCallRows(rowCount: number) {
  const calls = Array.from({ length: rowCount }, () => buildCall());
  return getPulledRows(buildSyncResponse({ changes: { calls } }));
}

const listIds = (items: { id: string }[]) => items.map((item) => item.id).sort();

describe('readRecordLists', () => {
  it.each([0, READ_PAGE_SIZE, READ_PAGE_SIZE + 1])('returns each of %i records once', async (rowCount) => {
    const tables = await createTables();
    const rows = buildCallRows(rowCount);
    await tables.writeRows(rows);

    const { calls } = await tables.readRecordLists();

    expect(listIds(calls)).toEqual(listIds(rows));
  });

  it('returns a record that follows a full page of tombstones', async () => {
    const tables = await createTables();
    const tombstones = buildCallRows(READ_PAGE_SIZE).map((row) => ({ ...row, record: null }));
    const [row] = buildCallRows(1);
    await tables.writeRows([...tombstones, row]);

    const { calls } = await tables.readRecordLists();

    expect(calls).toEqual([row.record]);
  });
});
