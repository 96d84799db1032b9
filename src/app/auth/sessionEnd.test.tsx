import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { selectCalls } from '@/store/records/selectors';
import { saveRecords } from '@/store/records/thunks';
import { selectSessionStatus } from '@/store/session/selectors';
import { syncNow } from '@/store/sync/thunks';
import { buildCall, buildUser } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { renderWithStore } from '@test/renderWithStore';
import { pressButton } from '@test/userActions';

import { SignOutButton } from './SignOutButton';

describe('sign-out with unsynced records', () => {
  async function openSignOutSheet() {
    const app = await renderWithStore(<SignOutButton />);
    app.server.setReachable(false);
    const calls = Array.from({ length: 6 }, () => buildCall());
    await act(() => app.store.dispatch(saveRecords('calls', calls)));
    await pressButton('Sign out');
    return app;
  }

  it('states how many would be lost', async () => {
    await openSignOutSheet();

    expect(screen.getByText('6 entries not backed up')).toBeOnTheScreen();
  });

  it('keeps them when the user stays signed in', async () => {
    const { store } = await openSignOutSheet();

    await pressButton('Stay signed in');

    expect(selectCalls(store.getState())).toHaveLength(6);
  });

  it('removes the warning after a backup', async () => {
    const { server } = await openSignOutSheet();
    const backupButton = screen.getByRole('button', { name: 'Back up now' });
    server.setReachable(true);

    await fireEventAsync.press(backupButton);

    expect(await screen.findByText(/Everything is backed up/)).toBeOnTheScreen();
  });

  it('signs out after the user chooses to erase them', async () => {
    const { store } = await openSignOutSheet();

    await pressButton('Erase and sign out');

    await waitFor(() => expect(selectSessionStatus(store.getState())).toBe('signedOut'));
  });
});

describe('expired session', () => {
  it('opens Sign-in with the email address and says that nothing was lost', async () => {
    const user = buildUser();
    const { store, server } = await renderApp({ user });
    server.stub('POST /sync', { status: 401, body: { code: 'unauthorized', message: 'Sign in again.' } });

    await act(() => store.dispatch(syncNow()));

    expect(await screen.findByText(/Nothing was lost/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(user.email);
  });
});
