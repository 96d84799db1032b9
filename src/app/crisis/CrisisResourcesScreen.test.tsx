import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { signOut } from '@/store/session/endSession';
import { pressButton } from '@test/actions/presses';
import { renderApp } from '@test/render/renderApp';

async function openCrisisResources(options = { user: null }) {
  const app = await renderApp(options);
  await pressButton('Crisis help');
  return app;
}

beforeEach(() => {
  jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(true);
});

it('dials the crisis line even when canOpenURL reports false', async () => {
  jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(false);
  await openCrisisResources();

  await pressButton('Call 988');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:988');
});

it('shows the number as selectable text when the call cannot start', async () => {
  Linking.openURL.mockRejectedValue(new Error('No activity handles tel:988'));
  await openCrisisResources();

  await pressButton('Call 988');

  expect(await screen.findByText('988')).toHaveProp('selectable', true);
});

it("prefills the text message with the platform's syntax", async () => {
  const expectedUrl = Platform.select({ ios: 'sms:741741&body=HOME', android: 'sms:741741?body=HOME' });
  await openCrisisResources();

  await pressButton('Text HOME to 741741');

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

it('stays open when the session ends', async () => {
  const { store } = await openCrisisResources({});

  await act(() => store.dispatch(signOut()));

  expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
});

it('closes to Welcome after the session has ended', async () => {
  const { store } = await openCrisisResources({});
  await act(() => store.dispatch(signOut()));

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});
