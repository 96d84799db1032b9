import { buildCall, buildUser } from '@test/factories/records';
import { createTestStore } from '@test/store/createTestStore';

import { planReset, resetLocalData } from './reset';
import { RecordTables } from '../database/RecordTables';
import { flushPersistedState } from '../persistence/thunks';
import { selectCalls } from '../records/selectors';
import { saveRecords } from '../records/thunks';
import { signOut } from '../session/endSession';
import { MAX_PERSISTED_ENTRY_COUNT } from '../sync/queueSlice';
import type { AppStore } from '../types';

const PRIMARY_KEY_INDEX = 'sqlite_autoindex_records_1';
const user = buildUser();
const syncedCall = buildCall({ occurred_at: '2026-06-01T00:00:00.000Z' });
const unsyncedCall = buildCall({ occurred_at: '2026-06-02T00:00:00.000Z' });

const getCallIds = (store: AppStore) => selectCalls(store.getState()).map(({ id }) => id);

async function createOfflineDevice(unsyncedCalls = [unsyncedCall]) {
  const { store, server, services } = await createTestStore({ user, records: { calls: [syncedCall] } });
  server.setReachable(false);
  await store.dispatch(saveRecords('calls', unsyncedCalls));
  await store.dispatch(flushPersistedState());
  return services;
}

async function planAndReset(store: AppStore) {
  await store.dispatch(resetLocalData(await store.dispatch(planReset())));
}

afterEach(() => jest.restoreAllMocks());

describe('a temporary read failure', () => {
  async function planDuringFailure() {
    const services = await createOfflineDevice();
    services.database.setReadable(false);
    const { store } = await createTestStore({ services });
    return { store, services, plan: await store.dispatch(planReset()) };
  }

  it('erases no record when the failure ends before the confirmation', async () => {
    const { store, services, plan } = await planDuringFailure();
    services.database.setReadable(true);

    await store.dispatch(resetLocalData(plan));

    expect(getCallIds(store)).toEqual([unsyncedCall.id, syncedCall.id]);
  });

  it('erases no record while a new database is unreadable too', async () => {
    const { store, services, plan } = await planDuringFailure();

    await expect(store.dispatch(resetLocalData(plan))).rejects.toThrow('disk I/O error');
    services.database.setReadable(true);
    const restarted = await createTestStore({ services });

    expect(getCallIds(restarted.store)).toEqual([unsyncedCall.id, syncedCall.id]);
  });
});

describe('a corrupt database', () => {
  async function restartWithCorruptPage(objectName: string, unsyncedCalls = [unsyncedCall]) {
    const services = await createOfflineDevice(unsyncedCalls);
    services.database.corruptRootPage(objectName);
    return createTestStore({ services });
  }

  it('keeps the unsynced records when a reset stops before writing them', async () => {
    const { store, services } = await restartWithCorruptPage(PRIMARY_KEY_INDEX);
    jest.spyOn(RecordTables.prototype, 'writeRows').mockRejectedValueOnce(new Error('interrupted'));
    await expect(planAndReset(store)).rejects.toThrow('interrupted');

    const restarted = await createTestStore({ services });
    await planAndReset(restarted.store);

    expect(getCallIds(restarted.store)).toEqual([unsyncedCall.id]);
  });

  it('keeps the unsynced records that a temporary failure hid from the plan', async () => {
    const { store, services } = await restartWithCorruptPage(PRIMARY_KEY_INDEX);
    services.database.setReadable(false);
    const plan = await store.dispatch(planReset());
    services.database.setReadable(true);

    await store.dispatch(resetLocalData(plan));

    expect(getCallIds(store)).toEqual([unsyncedCall.id]);
  });

  it('opens the new database after a restart', async () => {
    const { store, services } = await restartWithCorruptPage(PRIMARY_KEY_INDEX);
    await planAndReset(store);

    const restarted = await createTestStore({ services });

    expect(getCallIds(restarted.store)).toEqual([unsyncedCall.id]);
    expect(services.database.files.size).toBe(1);
  });

  it('keeps the unsynced records through a second reset', async () => {
    const { store, services } = await restartWithCorruptPage(PRIMARY_KEY_INDEX);
    await planAndReset(store);
    services.database.corruptRootPage(PRIMARY_KEY_INDEX);
    const restarted = await createTestStore({ services });

    await planAndReset(restarted.store);

    expect(getCallIds(restarted.store)).toEqual([unsyncedCall.id]);
  });

  it('erases the new database at sign-out', async () => {
    const { store, services } = await restartWithCorruptPage(PRIMARY_KEY_INDEX);
    await planAndReset(store);

    await store.dispatch(signOut());

    expect(services.database.files.size).toBe(0);
  });

  it('keeps the unsynced records when their index is corrupt', async () => {
    const { store } = await restartWithCorruptPage('unconfirmed_records');

    await planAndReset(store);

    expect(getCallIds(store)).toEqual([unsyncedCall.id]);
  });

  it('loses only the unsynced record that is unreadable', async () => {
    const corruptCall = buildCall();
    const services = await createOfflineDevice([corruptCall, unsyncedCall]);
    const { database } = services.database.files.get(`${user.id}.db`);
    database.run("UPDATE records SET json = '{' WHERE id = ?", [corruptCall.id]);
    const { store } = await createTestStore({ services });

    const plan = await store.dispatch(planReset());

    expect(plan).toMatchObject({ recoveredRows: [{ id: unsyncedCall.id }], lostRecordCount: 1 });
  });

  it('reports an unknown loss when the stored queue is truncated', async () => {
    const calls = Array.from({ length: MAX_PERSISTED_ENTRY_COUNT + 1 }, () => buildCall());
    const { store } = await restartWithCorruptPage('unconfirmed_records', calls);

    const plan = await store.dispatch(planReset());

    expect(plan.lostRecordCount).toBeNull();
  });
});

it('keeps the whole logbook when only the key of the drafts is missing', async () => {
  const services = await createOfflineDevice();
  await services.secureStorage.removeItem(`stateKey.${user.id}`);
  const { store } = await createTestStore({ services });

  await planAndReset(store);

  expect(getCallIds(store)).toEqual([unsyncedCall.id, syncedCall.id]);
});
