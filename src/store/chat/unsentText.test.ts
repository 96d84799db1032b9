import { waitFor } from '@testing-library/react-native';

import { createReviewedText } from '@/lib/flagReview/flags';
import { buildErrorResponse } from '@test/fakes/createFakeServer';
import { flushPromises } from '@test/fakes/fakeClock';
import { createTestStore } from '@test/store/createTestStore';

import { sendMessage } from './sending';
import { selectUnsyncedCounts } from '../session/selectors';
import { textDraftChanged, type TextDraftKey } from '../textDrafts/slice';

async function arrangeDraft(key: TextDraftKey, errorCode = 'not_found') {
  const { store, server, services } = await createTestStore();
  const { socket } = services;
  const refuseEvent = () => ({ data: null, error: { code: errorCode, message: 'Refused' } });
  socket.stub('join', refuseEvent);
  socket.stub('message', refuseEvent);
  server.stub('GET /shared-calls/post', buildErrorResponse(404, errorCode));
  store.dispatch(textDraftChanged({ key, draft: { ...createReviewedText('On my way'), baseText: '' } }));
  return { store, socket, getDraftCount: () => selectUnsyncedCounts(store.getState()).draftCount };
}

it('discards the draft and the failed messages of a community after a removal', async () => {
  const { store, socket, getDraftCount } = await arrangeDraft('message:community');
  await store.dispatch(sendMessage({ channelId: 'community', body: 'Hello' }));

  socket.emitEvent('community:update', { community_id: 'community' });

  await waitFor(() => expect(getDraftCount()).toBe(0));
});

it('discards the reply draft of a removed post after a reconnect', async () => {
  const { socket, getDraftCount } = await arrangeDraft('reply:post');

  socket.setReachable(true);

  await waitFor(() => expect(getDraftCount()).toBe(0));
});

it('keeps a draft when join fails for another reason', async () => {
  const { socket, getDraftCount } = await arrangeDraft('message:community', 'service_unavailable');

  socket.setReachable(true);
  await flushPromises();

  expect(getDraftCount()).toBe(1);
});
