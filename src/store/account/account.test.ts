import { buildCall, buildSyncResponse, buildUser } from '@test/factories/records';
import { flushPromises } from '@test/fakes/fakeClock';
import { createTestStore } from '@test/store/createTestStore';

import { planReset, resetLocalData } from './reset';
import { selectCalls } from '../records/selectors';
import { saveRecord } from '../records/thunks';
import { selectSessionStatus } from '../session/selectors';
import { restoreSession } from '../session/thunks';

const user = buildUser();
const call = buildCall();

async function createDeviceWithCall() {
  const { services } = await createTestStore({ user, records: { calls: [call] } });
  return services;
}

describe('when the database cannot be read', () => {
  async function startWithFailedRead() {
    const services = await createDeviceWithCall();
    services.database.setReadable(false);
    const { store } = await createTestStore({ services });
    services.database.setReadable(true);
    return store;
  }

  it('reports a storage error instead of an empty logbook', async () => {
    const store = await startWithFailedRead();

    expect(selectSessionStatus(store.getState())).toBe('storageError');
  });

  it('refuses writes', async () => {
    const store = await startWithFailedRead();

    await expect(store.dispatch(saveRecord('calls', buildCall()))).rejects.toThrow('no account is open');
  });

  it('loads the records on retry', async () => {
    const store = await startWithFailedRead();

    await store.dispatch(restoreSession());

    expect(selectCalls(store.getState())).toEqual([call]);
  });
});

describe('when the database key is missing', () => {
  async function startWithoutKey() {
    const services = await createDeviceWithCall();
    await services.secureStorage.removeItem(`databaseKey.${user.id}`);
    return createTestStore({ services });
  }

  it('reports the missing key and erases nothing', async () => {
    const { store, services } = await startWithoutKey();

    expect(selectSessionStatus(store.getState())).toBe('missingKey');
    expect(services.database.files.size).toBe(1);
  });

  it('downloads every record after a reset', async () => {
    const { store, server } = await startWithoutKey();
    server.stub('POST /sync', ({ body }) => ({
      body: buildSyncResponse({ changes: { calls: body.cursor === null ? [call] : [] } }),
    }));

    await store.dispatch(resetLocalData(await store.dispatch(planReset())));
    await flushPromises();

    expect(selectCalls(store.getState())).toEqual([call]);
  });
});

it('ignores a reset while the account is open', async () => {
  const { store, services } = await createTestStore({ records: { calls: [call] } });

  await store.dispatch(resetLocalData({ recoveredRows: [], lostRecordCount: 0, isStateLost: false }));
  const restarted = await createTestStore({ services });

  expect(selectCalls(restarted.store.getState())).toEqual([call]);
});

it('refuses a database that a newer version of the app migrated', async () => {
  const services = await createDeviceWithCall();
  services.database.files.get(`${user.id}.db`).database.exec('PRAGMA user_version = 99');

  const { store } = await createTestStore({ services });

  expect(selectSessionStatus(store.getState())).toBe('storageError');
});
