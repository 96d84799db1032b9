import { screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '@test/actions/presses';
import { buildUser } from '@test/factories/records';
import { renderApp } from '@test/render/renderApp';

describe('registration', () => {
  it.each([
    [9, 'Use at least 10 characters.'],
    [129, 'A password has at most 128 characters.'],
  ])('refuses a password of %i characters', async (length, expectedMessage) => {
    await renderApp({ user: null });
    await pressButton('Create account');
    await userEvent.paste(screen.getByLabelText('Password'), 'a'.repeat(length));

    await pressButton('Continue');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('password reset', () => {
  it('accepts a lowercase code with spaces and signs in', async () => {
    const { server } = await renderApp({ user: null });
    server.stub('POST /auth/password-reset', { body: { challenge_id: 'challenge-1' } });
    server.stub('POST /auth/password-reset/verify', { body: { token: 'token-1', user: buildUser() } });
    await pressButton('Sign in');
    await userEvent.paste(screen.getByLabelText('Email'), 'sam@example.com');
    await pressButton('Reset your password');
    await pressButton('Send code');

    await userEvent.paste(await screen.findByLabelText('Reset code'), 'abcde 23456 ');
    await userEvent.paste(screen.getByLabelText('New password'), 'replacement-password');
    await pressButton('Save and sign in');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
    expect(server.getRequests('POST /auth/password-reset/verify')[0].body.code).toBe('ABCDE23456');
  });
});
