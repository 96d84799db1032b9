import { act, fireEventAsync, screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '@test/actions/presses';
import { buildErrorResponse } from '@test/fakes/createFakeServer';
import { flushPromises } from '@test/fakes/fakeClock';
import { renderCommunity } from '@test/screens/communities';

async function renderSettings({ isAdmin = false } = {}) {
  const app = await renderCommunity({ is_admin: isAdmin });
  await pressButton('Community settings');
  return app;
}

async function removeCurrentUser({
  server,
  services,
  path,
  community,
}: Awaited<ReturnType<typeof renderSettings>>) {
  server.stub(`GET ${path}`, buildErrorResponse(404, 'not_found'));
  await act(async () => {
    services.socket.emitEvent('community:update', { community_id: community.id });
    await flushPromises();
  });
}

it.each([
  { isAdmin: false, verb: 'Leave', pathSuffix: '/membership' },
  { isAdmin: true, verb: 'Delete', pathSuffix: '' },
])('returns to the updated list after $verb', async ({ isAdmin, verb, pathSuffix }) => {
  const { server, path } = await renderSettings({ isAdmin });
  server.stub(`DELETE ${path}${pathSuffix}`, { status: 204 });
  server.stub('GET /communities', { body: [] });

  await pressButton(`${verb} community`);
  await pressButton(verb);

  expect(await screen.findByRole('heading', { name: 'No communities yet' })).toBeOnTheScreen();
});

it('saves a new name', async () => {
  const { server, path, community } = await renderSettings({ isAdmin: true });
  server.stub(`PUT ${path}`, { body: community });
  await pressButton('Edit community');
  await userEvent.paste(screen.getByLabelText('Name'), 'C Shift');

  await pressButton('Save');

  await screen.findByText('Community saved');
  expect(server.getRequests(`PUT ${path}`)).toMatchObject([{ body: { name: 'C Shift', kind: 'crew' } }]);
});

it('moves the mute switch back when the request fails', async () => {
  const { server, path } = await renderSettings();
  server.stub(`PUT ${path}/membership`, { status: 500 });

  await fireEventAsync.press(screen.getByRole('switch', { name: 'Mute' }));

  await screen.findByText(/Something went wrong/);
  expect(screen.getByRole('switch', { name: 'Mute' })).not.toBeChecked();
});

it('closes with a message when the user is removed', async () => {
  const app = await renderSettings();

  await removeCurrentUser(app);

  expect(await screen.findByText("You're no longer in that community.")).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Crew' })).toBeOnTheScreen();
});

it('waits until Crisis Resources is closed before it reports the removal', async () => {
  const app = await renderSettings();
  await pressButton('Crisis help');
  await removeCurrentUser(app);

  await pressButton('Close');

  expect(await screen.findByText("You're no longer in that community.")).toBeOnTheScreen();
});
