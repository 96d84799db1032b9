import { emitAppState } from '@test/actions/emitAppState';
import { buildUser } from '@test/factories/records';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { flushPromises, installFakeClock } from '@test/fakes/fakeClock';
import { createTestStore } from '@test/store/createTestStore';
import { createStoreWithQueuedCalls } from '@test/sync/createStoreWithQueuedCalls';
import { getSentRecords } from '@test/sync/syncRequests';

import { signOut } from './endSession';
import { selectSessionStatus, selectToken, selectUser } from './selectors';
import { completeSignIn, updateUser } from './thunks';

const user = buildUser();
const otherSession = { token: 'other-token', user: buildUser({ email: 'other@example.com' }) };

installFakeClock();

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
    const { services, server } = await createStoreWithQueuedCalls(user, 2);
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
