import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { enableAppLock } from '@/store/appLock/thunks';
import { selectPreferences } from '@/store/preferences/slice';
import { pressButton, pressControl } from '@test/actions/presses';
import { renderApp } from '@test/render/renderApp';
import { openSettingsRow } from '@test/screens/settings';

function setSwitch(label: string, value: boolean) {
  return fireEventAsync(screen.getByLabelText(label), 'valueChange', value);
}

it('applies the chosen theme to native controls', async () => {
  const { services } = await renderApp();
  await openSettingsRow('Appearance');

  await pressControl('radio', 'Light');

  expect(services.appearance.setColorScheme).toHaveBeenLastCalledWith('light');
});

it('says when the reminder has no notification permission', async () => {
  const { services } = await renderApp();
  services.notifications.setPermission(false);
  await pressButton('Settings');

  await setSwitch('End-of-shift reminder', true);

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
});

it.each([
  ['Privacy statement', /subject to legal process/],
  ['Terms of use', 'Not a medical record'],
])('opens "%s" from registration', async (linkLabel, expectedText) => {
  await renderApp({ user: null });
  await pressButton('Create account');

  await pressButton(linkLabel);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('app lock', () => {
  it('stores the chosen timeout', async () => {
    const { store } = await renderApp();
    await openSettingsRow('App lock');
    await setSwitch('Lock Tailboard', true);

    await pressButton(/^When I leave/);
    await pressControl('radio', 'After 5 minutes');

    expect(selectPreferences(store.getState())).toMatchObject({
      isAppLockEnabled: true,
      appLockTimeoutMs: 300_000,
    });
  });

  it('stays off on a phone without a passcode', async () => {
    const { store, services } = await renderApp();
    services.deviceAuthentication.authenticateOwner.mockResolvedValue('noPasscode');
    await openSettingsRow('App lock');

    await setSwitch('Lock Tailboard', true);

    expect(screen.getByText(/App lock needs a passcode/)).toBeOnTheScreen();
    expect(selectPreferences(store.getState()).isAppLockEnabled).toBe(false);
  });

  it('stays on when the user does not authenticate', async () => {
    const { store, services } = await renderApp();
    await act(() => store.dispatch(enableAppLock()));
    services.deviceAuthentication.authenticateOwner.mockResolvedValue('cancelled');
    await openSettingsRow('App lock');

    await setSwitch('Lock Tailboard', false);

    expect(selectPreferences(store.getState()).isAppLockEnabled).toBe(true);
  });
});
