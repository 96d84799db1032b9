import { act, fireEvent, screen } from '@testing-library/react-native';
import type { AppStateStatus } from 'react-native';

import type { AuthenticationResult } from '@/services/deviceAuthentication';
import { enableAppLock } from '@/store/appLock/thunks';
import { flushPersistedState } from '@/store/persistence/thunks';
import { preferencesChanged } from '@/store/preferences/slice';
import { emitAppState } from '@test/actions/emitAppState';
import { pressButton, pressControl } from '@test/actions/presses';
import { buildJournalEntry } from '@test/factories/records';
import { renderApp } from '@test/render/renderApp';
import { openSettingsRow } from '@test/screens/settings';

const LOCK_TITLE = 'Tailboard is locked';
const JOURNAL_TEXT = 'Still thinking about that hallway';
const LONG_TIMEOUT_MS = 15 * 60_000;

/** The app starts unlocked. The user cancels every later prompt unless the test overrides the result. */
async function renderWithAppLock(appLockTimeoutMs = 0) {
  const app = await renderApp({ records: { journal_entries: [buildJournalEntry({ body: JOURNAL_TEXT })] } });
  await act(async () => {
    await app.store.dispatch(enableAppLock());
    app.store.dispatch(preferencesChanged({ appLockTimeoutMs }));
    await app.store.dispatch(flushPersistedState());
  });
  const { authenticateOwner } = app.services.deviceAuthentication;
  authenticateOwner.mockResolvedValue('cancelled');
  return { ...app, authenticateOwner };
}

async function emitAppStates(...appStates: AppStateStatus[]) {
  for (const appState of appStates) {
    await act(async () => emitAppState(appState));
  }
}

async function openJournalEntry() {
  await pressControl('tab', 'Wellness');
  await pressButton(new RegExp(JOURNAL_TEXT));
  return screen.findByDisplayValue(JOURNAL_TEXT);
}

describe('the app switcher', () => {
  it('shows no journal text', async () => {
    const { services } = await renderWithAppLock(LONG_TIMEOUT_MS);
    await openJournalEntry();

    await emitAppStates('inactive');

    expect(screen.queryByDisplayValue(JOURNAL_TEXT)).toBeNull();
    expect(screen.getByLabelText('App lock')).toBeOnTheScreen();
    expect(services.appSwitcher.hidePreview).toHaveBeenCalled();
    expect(services.appSwitcher.showPreview).not.toHaveBeenCalled();
  });

  it('does not lock an app that never reached the background', async () => {
    await renderWithAppLock();

    await emitAppStates('inactive', 'active');

    expect(screen.getByRole('button', { name: 'Log call' })).toBeOnTheScreen();
  });
});

describe('locking', () => {
  it('starts locked after a restart within the timeout', async () => {
    const { services } = await renderWithAppLock(LONG_TIMEOUT_MS);

    await renderApp({ services });

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Log call' })).toBeNull();
  });

  it('stays unlocked within the timeout', async () => {
    await renderWithAppLock(LONG_TIMEOUT_MS);

    await emitAppStates('background', 'active');

    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  });

  it('locks when the clock was changed in the background', async () => {
    await renderWithAppLock(LONG_TIMEOUT_MS);
    await emitAppStates('background');
    const changedTime = Date.now() - 60_000;
    const wallClock = jest.spyOn(Date, 'now').mockReturnValue(changedTime);

    await emitAppStates('active');
    wallClock.mockRestore();

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  it('hides an open sheet from screen readers', async () => {
    await renderWithAppLock();
    await openSettingsRow('Sign out');

    await emitAppStates('background', 'active');

    expect(screen.queryByText('Sign out?')).toBeNull();
    expect(screen.getByText('Sign out?', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('opens Crisis Resources without uncovering the app', async () => {
    await renderWithAppLock();
    await emitAppStates('background', 'active');

    await pressButton('Crisis help');

    expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Log call' })).toBeNull();
  });
});

describe('unlocking', () => {
  it('returns to the same screen with the typed text', async () => {
    const { authenticateOwner } = await renderWithAppLock();
    await openSettingsRow('Profile');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Samantha');
    await emitAppStates('background', 'active');
    authenticateOwner.mockResolvedValue('success');

    await pressButton('Unlock');

    expect(await screen.findByDisplayValue('Samantha')).toBeOnTheScreen();
  });

  it('stays locked after a failed attempt', async () => {
    const { authenticateOwner } = await renderWithAppLock();
    authenticateOwner.mockResolvedValue('failed');

    await emitAppStates('background', 'active');

    expect(await screen.findByText(/couldn't confirm it's you/)).toBeOnTheScreen();
    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  it('does not lock again when the passcode prompt put the app in the background', async () => {
    const { authenticateOwner } = await renderWithAppLock();
    await emitAppStates('background', 'active');
    authenticateOwner.mockImplementationOnce(async (): Promise<AuthenticationResult> => {
      emitAppState('background');
      setImmediate(() => emitAppState('active'));
      return 'success';
    });

    await pressButton('Unlock');

    expect(await screen.findByRole('button', { name: 'Log call' })).toBeOnTheScreen();
  });

  it('lets the user turn the lock off after the passcode was removed', async () => {
    const { authenticateOwner } = await renderWithAppLock();
    authenticateOwner.mockResolvedValue('noPasscode');
    await emitAppStates('background', 'active');

    await pressButton('Turn off app lock');

    expect(await screen.findByRole('button', { name: 'Log call' })).toBeOnTheScreen();
  });
});
