import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { selectCalls } from '@/store/records/selectors';
import { syncNow } from '@/store/sync/thunks';
import { pressButton } from '@test/actions/presses';
import { buildCall, buildUser } from '@test/factories/records';
import { buildErrorResponse } from '@test/fakes/createFakeServer';
import type { FakeServices } from '@test/fakes/createFakeServices';
import { renderApp } from '@test/render/renderApp';
import { openSettingsRow } from '@test/screens/settings';

const USER = buildUser();

function renderWithCall() {
  return renderApp({ user: USER, records: { calls: [buildCall()] } });
}

async function submitDeletion() {
  await openSettingsRow('Delete account');
  await pressButton('Continue');
  await fireEventAsync.changeText(screen.getByLabelText('Password'), 'the password');
  await pressButton('Delete account');
}

async function readStoredCalls(services: FakeServices) {
  const { store } = await renderApp({ services, user: USER });
  return selectCalls(store.getState());
}

it('erases the device and opens Welcome', async () => {
  const { server, services } = await renderWithCall();
  server.stub('DELETE /account', { status: 204 });

  await submitDeletion();

  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  expect(await readStoredCalls(services)).toEqual([]);
});

it('erases the device when a sync gets 401 before the deletion is confirmed', async () => {
  const { store, server, services } = await renderWithCall();
  const sendResponse = server.deferNextResponse('DELETE /account');
  await submitDeletion();
  server.stub('POST /sync', buildErrorResponse(401, 'unauthorized'));
  await act(() => store.dispatch(syncNow()));
  server.setReachable(false);

  sendResponse({ status: 204 });

  await waitFor(() => expect(screen.getByText('Account deleted')).toBeOnTheScreen());
  expect(await readStoredCalls(services)).toEqual([]);
});

it('erases nothing after a wrong password', async () => {
  const { server, services } = await renderWithCall();
  const errors = { password: ["That password isn't right."] };
  server.stub('DELETE /account', buildErrorResponse(422, 'invalid_password', { errors }));

  await submitDeletion();

  expect(await screen.findByText("That password isn't right.")).toBeOnTheScreen();
  expect(await readStoredCalls(services)).toHaveLength(1);
});

it('tells a subscriber that the subscription continues', async () => {
  await renderApp({ isPro: true });

  await openSettingsRow('Delete account');

  expect(screen.getByText("This doesn't cancel Tailboard Pro")).toBeOnTheScreen();
});
