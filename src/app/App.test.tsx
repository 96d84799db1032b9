import { renderAsync, screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/createFakeServices';

import { App } from './App';

it('starts the store and offers sign-in on a new device', async () => {
  await renderAsync(<App services={createFakeServices()} />);

  expect(await screen.findByRole('button', { name: /sign in/i })).toBeOnTheScreen();
});
