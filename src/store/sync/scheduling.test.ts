import { emitAppState } from '@test/actions/emitAppState';
import { buildCall } from '@test/factories/records';
import { buildErrorResponse } from '@test/fakes/createFakeServer';
import { advanceClock, flushPromises, installFakeClock } from '@test/fakes/fakeClock';
import { createTestStore } from '@test/store/createTestStore';
import { getSyncRequests } from '@test/sync/syncRequests';

import { selectSyncSummary } from './selectors';
import { syncNow } from './thunks';
import { selectIsOffline } from '../connectivity/slice';
import { saveRecord } from '../records/thunks';
import { signOut } from '../session/endSession';

installFakeClock();

describe('timers', () => {
  it('syncs every 2 minutes', async () => {
    const { server } = await createTestStore();
    server.clearRequests();

    await advanceClock(4 * 60_000);

    expect(getSyncRequests(server)).toHaveLength(2);
  });

  it('doubles the retry delay up to 1 minute, less at most 25% of jitter', async () => {
    const { store, server } = await createTestStore();
    const requestTimes: number[] = [];
    server.stub('POST /sync', () => {
      requestTimes.push(Date.now());
      return buildErrorResponse(503, 'unavailable');
    });

    await store.dispatch(syncNow());
    await advanceClock(200_000);

    [2_000, 4_000, 8_000, 16_000, 32_000, 60_000, 60_000].forEach((expectedDelayMs, index) => {
      const delayMs = requestTimes[index + 1] - requestTimes[index];
      expect(delayMs).toBeGreaterThanOrEqual(expectedDelayMs * 0.75);
      expect(delayMs).toBeLessThanOrEqual(expectedDelayMs);
    });
  });

  it('stops after sign-out', async () => {
    const { store, server } = await createTestStore();
    await store.dispatch(signOut());
    server.clearRequests();

    await advanceClock(10 * 60_000);

    expect(getSyncRequests(server)).toEqual([]);
  });
});

it('runs one further attempt for all of the triggers during an attempt', async () => {
  const { store, server } = await createTestStore();
  server.clearRequests();
  const sendResponse = server.deferNextResponse('POST /sync');
  void store.dispatch(syncNow());
  await flushPromises();

  const attempts = [store.dispatch(syncNow()), store.dispatch(syncNow()), store.dispatch(syncNow())];
  sendResponse(buildErrorResponse(503, 'unavailable'));
  await Promise.all(attempts);

  expect(getSyncRequests(server)).toHaveLength(2);
});

describe('the network hint', () => {
  async function queueCallDuringOutage() {
    const { store, services, server } = await createTestStore();
    server.setReachable(false);
    services.network.emitChange(false);
    await store.dispatch(saveRecord('calls', buildCall()));
    await flushPromises();
    server.setReachable(true);
    return { store, services };
  }

  it('starts a sync when it reports a connection', async () => {
    const { store, services } = await queueCallDuringOutage();

    services.network.emitChange(true);
    await flushPromises();

    expect(selectSyncSummary(store.getState()).status).toBe('synced');
  });

  it('does not prevent a sync on foreground while it wrongly reports no connection', async () => {
    const { store } = await queueCallDuringOutage();

    emitAppState('active');
    await flushPromises();

    expect(selectSyncSummary(store.getState()).status).toBe('synced');
    expect(selectIsOffline(store.getState())).toBe(false);
  });

  it('is overridden by a timeout, which keeps the queue', async () => {
    const { store, services, server } = await createTestStore();
    server.stub('POST /sync', () => new Promise(() => {}));
    services.network.emitChange(true);

    await store.dispatch(saveRecord('calls', buildCall()));
    await advanceClock(60_000);

    expect(selectSyncSummary(store.getState())).toMatchObject({ status: 'offline', pendingCount: 1 });
  });
});
