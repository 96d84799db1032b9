import { OFFLINE_ERROR } from '@/api/errors';
import { flushPromises } from '@test/fakes/fakeClock';
import { arrangeChannel } from '@test/store/arrangeChannel';
import { createTestStore } from '@test/store/createTestStore';

import { selectOutgoingMessages } from './outboxSlice';
import { deleteMessage, retryMessage, sendMessage } from './sending';
import { flushPersistedState } from '../persistence/thunks';
import { selectUnsyncedCounts } from '../session/selectors';

async function arrangeFailedMessage() {
  const channel = await arrangeChannel();
  await channel.openChat();
  channel.socket.stub('message', () => Promise.reject(OFFLINE_ERROR));
  await channel.store.dispatch(sendMessage({ channelId: channel.channelId, body: 'On my way' }));
  return { ...channel, messageId: channel.socket.getRequests('message')[0]!.id };
}

it('shows a message once when its event precedes its acknowledgement', async () => {
  const { store, socket, channelId, openChat, addMessage, emitMessage, listItems } = await arrangeChannel();
  await openChat();
  socket.stub('message', (input) => {
    const message = addMessage({ ...input, is_own: true });
    emitMessage(message);
    return { data: message, error: null };
  });

  await store.dispatch(sendMessage({ channelId, body: 'On my way' }));

  expect(listItems()).toMatchObject([{ body: 'On my way', status: 'sent' }]);
});

it('retries under the same id', async () => {
  const { store, socket, messageId } = await arrangeFailedMessage();

  await store.dispatch(retryMessage(messageId));

  expect(socket.getRequests('message').map(({ id }) => id)).toEqual([messageId, messageId]);
});

it('clears a failure when the catch-up shows that the server stored the message', async () => {
  const { store, socket, channelId, messageId, addMessage } = await arrangeFailedMessage();
  addMessage({ id: messageId, is_own: true });

  socket.setReachable(true);
  await flushPromises();

  expect(selectOutgoingMessages(store.getState(), channelId)).toEqual([]);
});

it('does not resend a failed message on reconnect', async () => {
  const { socket } = await arrangeFailedMessage();

  socket.setReachable(true);
  await flushPromises();

  expect(socket.getRequests('message')).toHaveLength(1);
});

it('deletes a failed message without a connection', async () => {
  const { store, server, channelId, messageId, listItems } = await arrangeFailedMessage();
  server.setReachable(false);

  await store.dispatch(deleteMessage({ channelId, messageId }));

  expect(listItems()).toEqual([]);
});

it('counts a failed message among the drafts that signing out would erase', async () => {
  const { store } = await arrangeFailedMessage();

  expect(selectUnsyncedCounts(store.getState()).draftCount).toBe(1);
});

it('keeps a message that was being sent as failed after a restart', async () => {
  const { store, services, socket, channelId } = await arrangeChannel();
  socket.stub('message', () => new Promise(() => {}));
  void store.dispatch(sendMessage({ channelId, body: 'On my way' }));
  await store.dispatch(flushPersistedState());

  const restarted = await createTestStore({ services });

  expect(selectOutgoingMessages(restarted.store.getState(), channelId)).toMatchObject([
    { body: 'On my way', status: 'failed' },
  ]);
});

it.each([
  [{ code: 'thread_closed', message: 'This conversation is closed.' }, 'This conversation is closed.'],
  [{ code: 'invalid_input', message: 'Check the fields.', errors: { body: ['Too long.'] } }, 'Too long.'],
])('keeps the reason of the refusal %j', async (error, failureReason) => {
  const { store, socket, channelId, listItems } = await arrangeChannel();
  socket.stub('message', () => ({ data: null, error }));

  await store.dispatch(sendMessage({ channelId, body: 'On my way' }));

  expect(listItems()).toMatchObject([{ status: 'failed', failureReason }]);
});
