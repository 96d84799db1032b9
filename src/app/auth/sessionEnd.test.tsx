import { act, fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';

import { selectCalls } from '@/store/records/selectors';
import { saveRecords } from '@/store/records/thunks';
import { selectSessionStatus } from '@/store/session/selectors';
import { syncNow } from '@/store/sync/thunks';
import { pressButton } from '@test/actions/presses';
import { buildCall, buildUser } from '@test/factories/records';
import { buildErrorResponse } from '@test/fakes/createFakeServer';
import { renderApp } from '@test/render/renderApp';
import { renderWithStore } from '@test/render/renderWithStore';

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
  const user = buildUser();

  async function rejectToken(errorCode) {
    const app = await renderApp({ user, token: 'rejected-token' });
    app.server.stub('POST /sync', buildErrorResponse(401, errorCode));
    await act(() => app.store.dispatch(syncNow()));
    return app;
  }

  it('opens Sign-in with the email address and says that nothing was lost', async () => {
    await rejectToken('unauthorized');

    expect(await screen.findByText(/Nothing was lost/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(user.email);
  });

  it('erases the kept logbook and its address after confirmation', async () => {
    const { services } = await rejectToken('unauthorized');

    await pressButton('Erase this copy');
    await pressButton('Erase');

    await waitFor(() => expect(screen.getByLabelText('Email')).toHaveDisplayValue(''));
    expect(services.database.files.size).toBe(0);
  });

  it('registers a lost account again with its recovery token', async () => {
    const { server } = await rejectToken('account_lost');
    server.stub('POST /auth/register', { body: { challenge_id: 'challenge-1' } });

    await pressButton('Create it again');
    await userEvent.paste(screen.getByLabelText('Password'), 'valid-password');
    await pressButton('Continue');
    await fireEventAsync.changeText(await screen.findByLabelText('6-digit code'), '123456');

    await waitFor(() =>
      expect(server.getRequests('POST /auth/verify')).toMatchObject([
        { body: { recovery_token: 'rejected-token' } },
      ]),
    );
  });
});
