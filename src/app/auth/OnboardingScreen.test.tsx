import { screen, userEvent } from '@testing-library/react-native';

import { selectPickerOption } from '@test/actions/pickers';
import { pressButton } from '@test/actions/presses';
import { buildUser } from '@test/factories/records';
import { renderApp } from '@test/render/renderApp';

const NEW_USER = buildUser({ display_name: null, role: null });

it('says that Tailboard is not a patient care report', async () => {
  await renderApp({ user: NEW_USER });

  expect(await screen.findByText('Not a patient care report')).toBeOnTheScreen();
});

it('names each missing answer', async () => {
  await renderApp({ user: NEW_USER });

  await pressButton('Open my logbook');

  expect(await screen.findByText('Enter a name. A nickname is fine.')).toBeOnTheScreen();
  expect(screen.getByText('Choose your role.')).toBeOnTheScreen();
});

it('saves the profile and opens Home', async () => {
  const { server } = await renderApp({ user: NEW_USER });
  server.stub('PATCH /profile', ({ body }) => ({ body: { ...NEW_USER, ...body } }));
  await userEvent.paste(await screen.findByLabelText('Name'), ' Sam ');
  await selectPickerOption('Role', 'paramedic');
  await pressButton('Time zone');
  await userEvent.paste(screen.getByLabelText('Search time zones'), 'denver');
  await userEvent.press(await screen.findByRole('radio', { name: /Mountain Time/ }));

  await pressButton('Open my logbook');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  expect(server.getRequests('PATCH /profile')[0].body).toEqual({
    display_name: 'Sam',
    role: 'paramedic',
    tz: 'America/Denver',
  });
});
