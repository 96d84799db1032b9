import { api } from '@/api/generated';
import { emitAppState } from '@test/actions/emitAppState';
import { buildCall, buildSyncResponse, buildUser } from '@test/factories/records';
import { buildErrorResponse } from '@test/fakes/createFakeServer';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { advanceClock, flushPromises, installFakeClock } from '@test/fakes/fakeClock';
import { createTestStore } from '@test/store/createTestStore';
import { createStoreWithQueuedCalls } from '@test/sync/createStoreWithQueuedCalls';
import { getSentRecords } from '@test/sync/syncRequests';

import { eraseExpiredAccount, signOut } from './endSession';
import {
  selectExpiredAccount,
  selectRecoveryToken,
  selectSessionStatus,
  selectUnsyncedCounts,
} from './selectors';
import { completeSignIn } from './thunks';
import { preferencesChanged, selectPreferences } from '../preferences/slice';
import { selectCalls } from '../records/selectors';
import { saveRecord } from '../records/thunks';
import { selectSyncSummary } from '../sync/selectors';
import { syncNow } from '../sync/thunks';

const UNAUTHORIZED = buildErrorResponse(401, 'unauthorized');
const user = buildUser();
const otherSession = { token: 'other-token', user: buildUser({ email: 'other@example.com' }) };

installFakeClock();

describe('after a 401', () => {
  async function expireSessionWithQueuedCalls(callCount: number) {
    const { store, services, server } = await createStoreWithQueuedCalls(user, callCount);
    store.dispatch(preferencesChanged({ theme: 'dark' }));
    server.stubOnce('POST /sync', UNAUTHORIZED);
    server.stubOnce('POST /auth/renew', UNAUTHORIZED);
    emitAppState('active');
    await flushPromises();
    server.clearRequests();
    return { store, services, server };
  }

  it("returns to sign-in with the account's address", async () => {
    const { store } = await expireSessionWithQueuedCalls(6);

    expect(selectSessionStatus(store.getState())).toBe('signedOut');
    expect(selectExpiredAccount(store.getState())).toEqual({ id: user.id, email: user.email });
  });

  it('remembers the account across a restart', async () => {
    const { services } = await expireSessionWithQueuedCalls(6);

    const { store } = await createTestStore({ services });

    expect(selectExpiredAccount(store.getState())?.id).toBe(user.id);
  });

  it('remembers the account after another user has signed in and out', async () => {
    const { store } = await expireSessionWithQueuedCalls(6);

    await store.dispatch(completeSignIn(otherSession));
    await store.dispatch(signOut());

    expect(selectExpiredAccount(store.getState())?.id).toBe(user.id);
  });

  it('does not show the account to a new installation', async () => {
    const { secureStorage } = (await expireSessionWithQueuedCalls(6)).services;

    const { store } = await createTestStore({
      user: null,
      services: { ...createFakeServices(), secureStorage },
    });

    expect(selectExpiredAccount(store.getState())).toBeNull();
  });

  it("can erase the account's database, persisted slices and secrets", async () => {
    const { store, services } = await expireSessionWithQueuedCalls(6);

    await store.dispatch(eraseExpiredAccount(user.id));

    expect(services.database.files.size).toBe(0);
    expect([...services.keyValueStorage.values.keys()]).toEqual(['installed']);
    expect(services.secureStorage.values.size).toBe(0);
  });

  it('sends the whole queue once the same user signs in', async () => {
    const { store, server } = await expireSessionWithQueuedCalls(6);

    await store.dispatch(completeSignIn({ token: 'new-token', user }));
    await store.dispatch(syncNow());

    expect(getSentRecords(server, 'calls')).toHaveLength(6);
    expect(selectSyncSummary(store.getState()).status).toBe('synced');
  });

  it('keeps a persisted change that had not been written yet', async () => {
    const { store } = await expireSessionWithQueuedCalls(6);

    await store.dispatch(completeSignIn({ token: 'new-token', user }));

    expect(selectPreferences(store.getState()).theme).toBe('dark');
  });

  it('neither shows nor sends the kept records when another user signs in', async () => {
    const { store, server } = await expireSessionWithQueuedCalls(6);

    await store.dispatch(completeSignIn(otherSession));
    await store.dispatch(syncNow());

    expect(selectCalls(store.getState())).toEqual([]);
    expect(getSentRecords(server, 'calls')).toEqual([]);
  });
});

describe('after the server has lost the account', () => {
  it.each([
    { email: user.email, expectedToken: 'lost-token' },
    { email: otherSession.user.email, expectedToken: undefined },
  ])('gives $email the recovery token $expectedToken', async ({ email, expectedToken }) => {
    const { store, server } = await createTestStore({ user, token: 'lost-token' });
    server.stub('POST /sync', buildErrorResponse(401, 'account_lost'));

    await store.dispatch(syncNow());
    await flushPromises();

    expect(selectRecoveryToken(store.getState(), email)).toBe(expectedToken);
  });
});

describe('signOut', () => {
  it('can state the number of unsynced records first', async () => {
    const { store } = await createStoreWithQueuedCalls(user, 6);

    expect(selectUnsyncedCounts(store.getState())).toEqual({ recordCount: 6, draftCount: 0 });
  });

  it("revokes the server's session", async () => {
    const { store, server } = await createTestStore({ token: 'secret' });

    await store.dispatch(signOut());
    await flushPromises();

    expect(server.getRequests('POST /auth/sign-out')).toMatchObject([
      { headers: { authorization: 'Bearer secret' } },
    ]);
  });

  it("erases the account's database, persisted slices and keys without a connection", async () => {
    const { store, services, server } = await createStoreWithQueuedCalls(user, 6);
    server.setReachable(false);
    emitAppState('background');
    store.dispatch(preferencesChanged({ theme: 'dark' }));

    await store.dispatch(signOut());
    await advanceClock(1_000);

    expect(services.database.files.size).toBe(0);
    expect([...services.keyValueStorage.values.keys()]).toEqual(['installed']);
    expect([...services.secureStorage.values.keys()]).toEqual(['revocationQueue']);
  });

  it.each([204, 401])(
    'repeats an offline sign-out after a restart, until it gets status %i',
    async (status) => {
      const { store, services, server } = await createTestStore();
      server.stub('POST /auth/sign-out', { status });
      server.setReachable(false);
      await store.dispatch(signOut());
      await createTestStore({ services });

      server.setReachable(true);
      emitAppState('active');
      await flushPromises();

      expect(server.getRequests('POST /auth/sign-out')).toHaveLength(1);
      expect(services.secureStorage.values.size).toBe(0);
    },
  );

  it('deletes the keys even when deleting the database fails', async () => {
    const { store, services } = await createTestStore();
    jest.spyOn(services.database, 'delete').mockRejectedValue(new Error('I/O error'));

    await expect(store.dispatch(signOut())).rejects.toThrow('I/O error');
    await flushPromises();
    expect(services.secureStorage.values.size).toBe(0);
  });

  it('leaves nothing of the account in the store or the API cache', async () => {
    const call = buildCall();
    const { store, server } = await createTestStore({ user, records: { calls: [call] } });
    server.stub('GET /profile', { body: user });
    await store.dispatch(api.endpoints.getProfile.initiate());

    await store.dispatch(signOut());

    expect(JSON.stringify(store.getState())).not.toMatch(new RegExp(`${user.id}|${user.email}|${call.id}`));
  });

  describe('with a sync in flight', () => {
    async function switchAccountDuringSync() {
      const { store, services, server } = await createTestStore({ user });
      const sendResponse = server.deferNextResponse('POST /sync');
      await store.dispatch(saveRecord('calls', buildCall()));
      await flushPromises();
      await store.dispatch(signOut());
      server.clearRequests();
      await store.dispatch(completeSignIn(otherSession));
      return { store, services, server, sendResponse };
    }

    it('does not display, store or upload the late records under the next account', async () => {
      const { store, services, server, sendResponse } = await switchAccountDuringSync();

      sendResponse({ body: buildSyncResponse({ changes: { calls: [buildCall()] }, has_more: true }) });
      await flushPromises();
      const restarted = await createTestStore({ services });

      expect(selectCalls(store.getState())).toEqual([]);
      expect(selectCalls(restarted.store.getState())).toEqual([]);
      expect(getSentRecords(server, 'calls')).toEqual([]);
    });

    it('does not sign the next account out after a late 401', async () => {
      const { store, sendResponse } = await switchAccountDuringSync();

      sendResponse(UNAUTHORIZED);
      await flushPromises();

      expect(selectSessionStatus(store.getState())).toBe('ready');
    });
  });
});
