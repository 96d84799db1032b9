import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions/presses';
import { buildProfile } from '@test/factories/communities';
import { renderApp } from '@test/render/renderApp';

it('removes an unblocked user from the list', async () => {
  const profile = buildProfile();
  const { server } = await renderApp();
  server.stubOnce('GET /blocks', { body: [profile] });
  server.stub('GET /blocks', { body: [] });
  server.stub(`DELETE /blocks/${profile.id}`, { status: 204 });
  await pressButton('Settings');
  await pressButton('Blocked users');

  await pressButton('Unblock Dana');

  expect(await screen.findByRole('heading', { name: 'Nobody is blocked' })).toBeOnTheScreen();
});
