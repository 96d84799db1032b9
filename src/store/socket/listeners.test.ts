import { api } from '@/api/generated';
import { emitAppState } from '@test/actions/emitAppState';
import { flushPromises } from '@test/fakes/fakeClock';
import { createTestStore } from '@test/store/createTestStore';

import { signOut } from '../session/endSession';

it('does not connect while signed out', async () => {
  const { services } = await createTestStore({ user: null });

  emitAppState('active');

  expect(services.socket.isConnected()).toBe(false);
});

it('disconnects on sign-out', async () => {
  const { store, services } = await createTestStore();

  await store.dispatch(signOut());

  expect(services.socket.isConnected()).toBe(false);
});

it('stays disconnected in the background when the network changes', async () => {
  const { services } = await createTestStore();

  emitAppState('background');
  services.network.emitChange(false);
  services.network.emitChange(true);

  expect(services.socket.isConnected()).toBe(false);
});

it('reconnects in the foreground', async () => {
  const { services } = await createTestStore();
  emitAppState('background');

  emitAppState('active');

  expect(services.socket.isConnected()).toBe(true);
});

it('skips the backoff when the network returns', async () => {
  const { services } = await createTestStore();
  services.network.emitChange(false);
  const connect = jest.spyOn(services.socket, 'connect');

  services.network.emitChange(true);

  expect(connect).toHaveBeenCalledTimes(1);
});

it.each(['request:new', 'request:update', 'reminder'] as const)('refetches the inbox on %s', async (name) => {
  const { store, services, server } = await createTestStore();
  server.stub('GET /support/inbox', { body: { is_paused: false, requests: [] } });
  await store.dispatch(api.endpoints.getSupportInbox.initiate());

  services.socket.emitEvent(name, { request_id: 'request', state: 'open' });
  await flushPromises();

  expect(server.getRequests('GET /support/inbox')).toHaveLength(2);
});
