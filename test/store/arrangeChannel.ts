import { api, type Message } from '@/api/generated';
import { buildChatItems } from '@/lib/chat/chatItems';
import { chatApi, selectChannelHistory } from '@/store/chat/chatApi';
import { selectOutgoingMessages } from '@/store/chat/outboxSlice';

import { createTestStore } from './createTestStore';
import { buildCommunity } from '../factories/communities';
import { stubChannel } from '../fakes/stubChannel';

const PAGE_SIZE = 2;

/** A store that has listed one community. openChat subscribes to its history, as the chat screen does. */
export async function arrangeChannel() {
  const { store, services, server } = await createTestStore();
  const community = buildCommunity();
  const channelId = community.id;
  const channel = stubChannel(server, channelId, PAGE_SIZE);
  server.stub('GET /communities', { body: [community] });
  await store.dispatch(api.endpoints.listCommunities.initiate());

  function listItems() {
    const messages = selectChannelHistory(store.getState(), channelId)?.messages ?? [];
    return buildChatItems(messages, selectOutgoingMessages(store.getState(), channelId));
  }

  return {
    ...channel,
    store,
    services,
    server,
    socket: services.socket,
    channelId,
    listItems,
    listBodies: () => listItems().map(({ body }) => body),
    getCommunity: () => api.endpoints.listCommunities.select()(store.getState()).data?.[0],
    openChat: () => store.dispatch(chatApi.endpoints.getChannelHistory.initiate(channelId)),
    emitMessage: (message: Message) => services.socket.emitEvent('message', message),
  };
}
