import { api } from '@/api/generated';
import { buildMessagePage } from '@test/factories/communities';
import { flushPromises } from '@test/fakes/fakeClock';
import { arrangeChannel } from '@test/store/arrangeChannel';

import { loadOlderMessages } from './paging';
import { markChannelRead } from './receiving';
import { blockUser } from '../moderation/thunks';

describe('after a reconnect', () => {
  it('joins the open channel again', async () => {
    const { socket, channelId, openChat } = await arrangeChannel();
    await openChat();

    socket.setReachable(false);
    socket.setReachable(true);
    await flushPromises();

    expect(socket.getRequests('join')).toEqual([{ channel_id: channelId }, { channel_id: channelId }]);
  });

  it('shows two missed messages and a live one once, in order', async () => {
    const { socket, openChat, addMessage, emitMessage, listBodies } = await arrangeChannel();
    await openChat();
    socket.setReachable(false);
    addMessage({ body: 'First' });
    addMessage({ body: 'Second' });

    socket.setReachable(true);
    emitMessage(addMessage({ body: 'Third' }));
    await flushPromises();

    expect(listBodies()).toEqual(['First', 'Second', 'Third']);
  });

  it('fetches every page of changes', async () => {
    const { socket, openChat, addMessage, listBodies } = await arrangeChannel();
    const bodies = ['1', '2', '3', '4', '5'];
    await openChat();
    bodies.forEach((body) => addMessage({ body }));

    socket.setReachable(true);
    await flushPromises();

    expect(listBodies()).toEqual(bodies);
  });

  it('removes a message that was deleted meanwhile', async () => {
    const { socket, openChat, addMessage, deleteMessage, listBodies } = await arrangeChannel();
    const message = addMessage();
    await openChat();
    deleteMessage(message);

    socket.setReachable(true);
    await flushPromises();

    expect(listBodies()).toEqual([]);
  });

  it('fills the gap of a failed catch-up although a live message followed it', async () => {
    const { server, socket, channelId, openChat, addMessage, emitMessage, listBodies } =
      await arrangeChannel();
    await openChat();
    addMessage({ body: 'Missed' });
    server.stubOnce(`GET /channels/${channelId}/changes`, { status: 500 });
    socket.setReachable(true);
    await flushPromises();
    emitMessage(addMessage({ body: 'Live' }));

    socket.setReachable(true);
    await flushPromises();

    expect(listBodies()).toEqual(['Missed', 'Live']);
  });
});

describe('history', () => {
  it('includes a message that arrives while the first page loads', async () => {
    const { server, channelId, openChat, addMessage, emitMessage, listBodies } = await arrangeChannel();
    const sendResponse = server.deferNextResponse(`GET /channels/${channelId}/messages`);
    void openChat();
    await flushPromises();

    emitMessage(addMessage({ body: 'Early' }));
    sendResponse({ body: buildMessagePage([]) });
    await flushPromises();

    expect(listBodies()).toEqual(['Early']);
  });

  it('skips no page after a deletion in an unloaded page', async () => {
    const { store, channelId, openChat, addMessage, deleteMessage, emitMessage, listBodies } =
      await arrangeChannel();
    const [oldestMessage] = ['1', '2', '3', '4', '5'].map((body) => addMessage({ body }));
    await openChat();
    emitMessage(deleteMessage(oldestMessage!));

    await store.dispatch(loadOlderMessages(channelId));

    expect(listBodies()).toEqual(['2', '3', '4', '5']);
  });

  it('includes the earlier messages of a user again after unblocking', async () => {
    const { store, server, openChat, addMessage, listBodies } = await arrangeChannel();
    const userId = addMessage({ body: 'Earlier' }).author!.id;
    server.stub(`PUT /blocks/${userId}`, { status: 204 });
    server.stub(`DELETE /blocks/${userId}`, { status: 204 });
    const subscription = openChat();
    await subscription;
    await store.dispatch(blockUser(userId));
    subscription.unsubscribe();

    await store.dispatch(api.endpoints.unblockUser.initiate({ userId }));
    await flushPromises();
    await openChat();

    expect(listBodies()).toEqual(['Earlier']);
  });
});

describe('unread count', () => {
  it('counts a repeated event once', async () => {
    const { addMessage, emitMessage, getCommunity } = await arrangeChannel();
    const message = addMessage();

    emitMessage(message);
    emitMessage(message);

    expect(getCommunity()).toMatchObject({ unread_count: 1, last_message: message });
  });

  it("ignores the user's own message", async () => {
    const { addMessage, emitMessage, getCommunity } = await arrangeChannel();

    emitMessage(addMessage({ is_own: true }));

    expect(getCommunity()?.unread_count).toBe(0);
  });

  it('needs no request for a live message', async () => {
    const { server, addMessage, emitMessage } = await arrangeChannel();
    server.clearRequests();

    emitMessage(addMessage());
    await flushPromises();

    expect(server.getRequests('GET /communities')).toEqual([]);
  });

  it('is not cleared by the marker of an earlier message', async () => {
    const { store, channelId, addMessage, emitMessage, getCommunity } = await arrangeChannel();
    const readMessage = addMessage();
    emitMessage(addMessage());

    await store.dispatch(markChannelRead(channelId, readMessage.sequence));

    expect(getCommunity()?.unread_count).toBe(1);
  });
});
