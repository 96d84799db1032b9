import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@test/actions/presses';
import { buildUser } from '@test/factories/records';
import { buildErrorResponse } from '@test/fakes/createFakeServer';
import { renderApp } from '@test/render/renderApp';
import { openSettingsRow } from '@test/screens/settings';

const USER = buildUser();

async function fillFields(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await fireEventAsync.changeText(await screen.findByLabelText(label), value);
  }
}

describe('profile', () => {
  it('shows the saved name in Settings', async () => {
    const { server } = await renderApp({ user: USER });
    server.stub('PATCH /profile', ({ body }) => ({ body: { ...USER, ...body } }));
    await openSettingsRow('Profile');
    await fillFields({ Name: ' Samantha ' });

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Profile: Samantha, Paramedic/ })).toBeOnTheScreen();
  });

  it('keeps the typed name while offline', async () => {
    const { server } = await renderApp();
    await openSettingsRow('Profile');
    await fillFields({ Name: 'Samantha' });
    server.setReachable(false);

    await pressButton('Save');

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Samantha')).toBeOnTheScreen();
  });

  it('asks before discarding an edit', async () => {
    await renderApp();
    await openSettingsRow('Profile');
    await fillFields({ Name: 'Samantha' });

    await pressButton('Go back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('password change', () => {
  async function submitPasswordChange() {
    await openSettingsRow('Password');
    await fillFields({ 'Current password': 'old password', 'New password': 'a longer new password' });
    await pressButton('Change password');
  }

  it('sends both passwords and confirms', async () => {
    const { server } = await renderApp();
    server.stub('POST /account/password', { status: 204 });

    await submitPasswordChange();

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
    expect(server.getRequests('POST /account/password')[0].body).toEqual({
      password: 'old password',
      new_password: 'a longer new password',
    });
  });

  it('shows a wrong current password as a field error', async () => {
    const { server } = await renderApp();
    const errors = { password: ["That password isn't right."] };
    server.stub('POST /account/password', buildErrorResponse(422, 'invalid_password', { errors }));

    await submitPasswordChange();

    expect(await screen.findByText("That password isn't right.")).toBeOnTheScreen();
  });
});

describe('email change', () => {
  it('shows the new address in Settings after its code', async () => {
    const { server } = await renderApp({ user: USER });
    server.stub('POST /account/email', { body: { challenge_id: 'challenge' } });
    server.stub('POST /account/email/verify', { body: { ...USER, email: 'new@example.com' } });
    await openSettingsRow('Email');
    await fillFields({ 'New email': 'new@example.com', Password: 'old password' });
    await pressButton('Send code');

    await fillFields({ '6-digit code': '123456' });

    expect(await screen.findByRole('button', { name: /new@example.com/ })).toBeOnTheScreen();
  });

  it('refuses the current address in any letter case', async () => {
    await renderApp({ user: USER });
    await openSettingsRow('Email');
    await fillFields({ 'New email': ` ${USER.email.toUpperCase()}`, Password: 'old password' });

    await pressButton('Send code');

    expect(await screen.findByText("That's already your address.")).toBeOnTheScreen();
  });
});

describe('devices', () => {
  const TIMESTAMPS = { created_at: USER.created_at, last_used_at: USER.created_at };
  const CURRENT_DEVICE = { id: 'current', name: 'iPhone', is_current: true, ...TIMESTAMPS };
  const OTHER_DEVICE = { id: 'other', name: 'Pixel', is_current: false, ...TIMESTAMPS };

  it('removes a revoked device from the list', async () => {
    const { server } = await renderApp();
    server.stubOnce('GET /devices', { body: [CURRENT_DEVICE, OTHER_DEVICE] });
    server.stub('GET /devices', { body: [CURRENT_DEVICE] });
    server.stub('DELETE /devices/other', { status: 204 });
    await openSettingsRow('Signed-in devices');

    await pressButton('Sign out Pixel');
    await pressButton('Sign out device');

    await screen.findByText('Device signed out');
    await waitFor(() => expect(screen.queryAllByText('Pixel')).toHaveLength(0));
    expect(screen.getByText('This phone')).toBeOnTheScreen();
  });

  it('says that the list needs a connection', async () => {
    const { server } = await renderApp();
    server.setReachable(false);

    await openSettingsRow('Signed-in devices');

    expect(await screen.findByText('Your device list needs a connection.')).toBeOnTheScreen();
  });
});
