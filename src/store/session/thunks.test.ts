import { api } from '@/api/generated';
import { createTestStore } from '@test/createTestStore';
import { emitAppState } from '@test/emitAppState';
import { buildCall, buildSyncResponse, buildUser } from '@test/factories';
import { advanceClock, flushPromises, installFakeClock } from '@test/fakeClock';
import { buildErrorResponse } from '@test/fakes/createFakeServer';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { getSentRecords } from '@test/sync/syncRequests';

import {
  selectExpiredEmail,
  selectSessionStatus,
  selectToken,
  selectUnsyncedCounts,
  selectUser,
} from './selectors';
import { completeSignIn, signOut, updateUser } from './thunks';
import { preferencesChanged, selectPreferences } from '../preferences/slice';
import { selectCalls } from '../records/selectors';
import { saveRecord, saveRecords } from '../records/thunks';
import { selectSyncSummary } from '../sync/selectors';
import { syncNow } from '../sync/thunks';

const UNAUTHORIZED = buildErrorResponse(401, 'unauthorized');
const user = buildUser();
const otherSession = { token: 'other-token', user: buildUser({ email: 'other@example.com' }) };

installFakeClock();

async function createStoreWithQueuedCalls(callCount: number) {
  const { store, services, server } = await createTestStore({ user });
  server.setReachable(false);
  await store.dispatch(
    saveRecords(
      'calls',
      Array.from({ length: callCount }, () => buildCall()),
    ),
  );
  await flushPromises();
  server.setReachable(true);
  return { store, services, server };
}

describe('start-up', () => {
  it('restores the session and the profile without a connection', async () => {
    const { services, server } = await createTestStore({ user });
    server.setReachable(false);

    const { store } = await createTestStore({ services });

    expect(selectSessionStatus(store.getState())).toBe('ready');
    expect(selectUser(store.getState())).toEqual(user);
  });

  it('deletes a token that the keychain kept from a previous installation', async () => {
    const { secureStorage } = (await createTestStore()).services;

    const { store, server } = await createTestStore({
      user: null,
      services: { ...createFakeServices(), secureStorage },
    });

    expect(selectSessionStatus(store.getState())).toBe('signedOut');
    expect(await secureStorage.getItem('session')).toBeNull();
    expect(server.getRequests('POST /sync')).toEqual([]);
  });

  it('retries a locked keychain on foreground and syncs the queue', async () => {
    const { services, server } = await createStoreWithQueuedCalls(2);
    jest.spyOn(services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked'));
    await createTestStore({ services });

    emitAppState('active');
    await flushPromises();

    expect(getSentRecords(server, 'calls')).toHaveLength(2);
  });
});

describe('completeSignIn', () => {
  it('rejects and stays signed out when the token cannot be stored', async () => {
    const { store, services } = await createTestStore({ user: null });
    jest.spyOn(services.secureStorage, 'setItem').mockRejectedValue(new Error('Keystore failure'));

    await expect(store.dispatch(completeSignIn(otherSession))).rejects.toThrow('Keystore failure');
    expect(selectSessionStatus(store.getState())).toBe('signedOut');
  });
});

describe('updateUser', () => {
  it('keeps the profile across a restart', async () => {
    const { store, services } = await createTestStore({ user });

    await store.dispatch(updateUser({ ...user, role: 'emt' }));
    const restarted = await createTestStore({ services });

    expect(selectUser(restarted.store.getState())?.role).toBe('emt');
  });

  it("ignores another account's profile", async () => {
    const { store } = await createTestStore({ user });

    await store.dispatch(updateUser(otherSession.user));

    expect(selectUser(store.getState())).toEqual(user);
  });
});

describe('renewal', () => {
  it('stores a renewed token on foreground', async () => {
    const { services, server } = await createTestStore({ user });
    server.stubOnce('POST /auth/renew', { body: { token: 'renewed-token', user } });

    emitAppState('active');
    await flushPromises();
    const { store } = await createTestStore({ services });

    expect(selectToken(store.getState())).toBe('renewed-token');
  });

  it('does not restore a session that was signed out during the request', async () => {
    const { store, services, server } = await createTestStore({ user });
    const sendResponse = server.deferNextResponse('POST /auth/renew');
    emitAppState('active');
    await store.dispatch(signOut());

    sendResponse({ body: { token: 'renewed-token', user } });
    await flushPromises();

    expect(services.secureStorage.values.size).toBe(0);
  });

  it('does not undo a profile edit that was made during the request', async () => {
    const { store, server } = await createTestStore({ user });
    const sendResponse = server.deferNextResponse('POST /auth/renew');
    emitAppState('active');
    await store.dispatch(updateUser({ ...user, role: 'emt' }));

    sendResponse({ body: { token: 'renewed-token', user } });
    await flushPromises();

    expect(selectUser(store.getState())?.role).toBe('emt');
  });
});

describe('after a 401', () => {
  async function expireSessionWithQueuedCalls(callCount: number) {
    const { store, server } = await createStoreWithQueuedCalls(callCount);
    store.dispatch(preferencesChanged({ theme: 'dark' }));
    server.stubOnce('POST /sync', UNAUTHORIZED);
    server.stubOnce('POST /auth/renew', UNAUTHORIZED);
    emitAppState('active');
    await flushPromises();
    server.clearRequests();
    return { store, server };
  }

  it("returns to sign-in with the account's address", async () => {
    const { store } = await expireSessionWithQueuedCalls(6);

    expect(selectSessionStatus(store.getState())).toBe('signedOut');
    expect(selectExpiredEmail(store.getState())).toBe(user.email);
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

describe('signOut', () => {
  it('can state the number of unsynced records first', async () => {
    const { store } = await createStoreWithQueuedCalls(6);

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

  it("erases the account's database, persisted slices and secrets without a connection", async () => {
    const { store, services, server } = await createStoreWithQueuedCalls(6);
    server.setReachable(false);
    emitAppState('background');
    store.dispatch(preferencesChanged({ theme: 'dark' }));

    await store.dispatch(signOut());
    await advanceClock(1_000);

    expect(services.database.files.size).toBe(0);
    expect([...services.keyValueStorage.values.keys()]).toEqual(['installed']);
    expect(services.secureStorage.values.size).toBe(0);
  });

  it('deletes the keys even when deleting the database fails', async () => {
    const { store, services } = await createTestStore();
    jest.spyOn(services.database, 'delete').mockRejectedValue(new Error('I/O error'));

    await expect(store.dispatch(signOut())).rejects.toThrow('I/O error');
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
