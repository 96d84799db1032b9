import { act, screen, waitFor } from '@testing-library/react-native';

import { flushPersistedState } from '@/store/persistence/thunks';
import { selectCalls } from '@/store/records/selectors';
import { selectQueuedWithdrawals, withdrawalQueued } from '@/store/sharing/withdrawalQueueSlice';
import { pressButton, pressControl } from '@test/actions/presses';
import { buildCall } from '@test/factories/records';
import { buildCallShare } from '@test/factories/sharing';
import { buildErrorResponse } from '@test/fakes/createFakeServer';
import { renderApp } from '@test/render/renderApp';
import { renderWithStore } from '@test/render/renderWithStore';
import { createTestStore } from '@test/store/createTestStore';

import { SignOutSheet } from '../auth/SignOutSheet';

const CALL = buildCall();
const SHARE = buildCallShare();
const WITHDRAW_ROUTE = `DELETE /shared-calls/${SHARE.shared_call_id}`;

async function renderDeleteSheet({ shares = [SHARE], isReachable = true } = {}) {
  const result = await renderApp({ records: { calls: [CALL] } });
  result.server.stub(`GET /calls/${CALL.id}/shares`, { body: shares });
  result.server.stub(WITHDRAW_ROUTE, { status: 204 });
  result.server.setReachable(isReachable);
  await pressButton(/^Chest pain/);
  await pressButton('Delete call');
  return result;
}

it('withdraws the post by default', async () => {
  const { server } = await renderDeleteSheet();
  await screen.findByText('Removed from B Shift, with any replies.');

  await pressButton('Delete');

  await waitFor(() => expect(server.getRequests(WITHDRAW_ROUTE)).not.toEqual([]));
});

it('leaves the post up when the offer is declined', async () => {
  const { server, store } = await renderDeleteSheet();

  await pressControl('switch', 'Also withdraw my post');
  await pressButton('Delete');

  await screen.findByText('Call deleted');
  expect(selectQueuedWithdrawals(store.getState())).toEqual([]);
  expect(server.getRequests(WITHDRAW_ROUTE)).toEqual([]);
});

it('makes no offer for a call without posts', async () => {
  await renderDeleteSheet({ shares: [] });

  await waitFor(() => expect(screen.queryByText(/^Also withdraw/)).toBeNull());
});

it('says that the post is still up when the withdrawal fails', async () => {
  const { server } = await renderDeleteSheet();
  server.stub(WITHDRAW_ROUTE, buildErrorResponse(503, 'service_unavailable'));
  await screen.findByText('Also withdraw my post');

  await pressButton('Delete');

  expect(await screen.findByText(/^The shared copy is still up/)).toBeOnTheScreen();
});

it('deletes the call offline, after saying that its posts stay up until there is a connection', async () => {
  const { store } = await renderDeleteSheet({ isReachable: false });
  await screen.findByText(/its posts stay up until this phone has a connection/);

  await pressButton('Delete');

  await waitFor(() => expect(selectCalls(store.getState())).toEqual([]));
});

it('completes an offline withdrawal after a restart', async () => {
  const { server, services, store } = await renderDeleteSheet({ isReachable: false });
  await pressButton('Delete');
  await screen.findByText('Call deleted');
  await act(() => store.dispatch(flushPersistedState()));
  await screen.unmountAsync();

  server.setReachable(true);
  const { store: restartedStore } = await createTestStore({ services });

  await waitFor(() => expect(selectQueuedWithdrawals(restartedStore.getState())).toEqual([]));
  expect(server.getRequests(WITHDRAW_ROUTE)).not.toEqual([]);
});

it('warns before signing out with a queued withdrawal', async () => {
  const { store } = await renderWithStore(<SignOutSheet isVisible onClose={jest.fn()} />);

  await act(async () => store.dispatch(withdrawalQueued(CALL.id)));

  expect(await screen.findByText('1 deleted call may still be shared')).toBeOnTheScreen();
});
