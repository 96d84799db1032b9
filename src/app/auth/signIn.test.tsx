import { act, fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { addMinutes } from 'date-fns';

import { pressButton } from '@test/actions/presses';
import { buildUser } from '@test/factories/records';
import { renderApp } from '@test/render/renderApp';

const INVALID_CODE_MESSAGE = "That code isn't right.";
const INVALID_CODE_RESPONSE = {
  status: 422,
  body: {
    code: 'invalid_code',
    message: INVALID_CODE_MESSAGE,
    errors: { code: [INVALID_CODE_MESSAGE] },
    attempts_left: 4,
  },
};

function buildLockoutResponse(minutesLeft) {
  return {
    status: 423,
    body: { code: 'locked', message: 'Locked.', retry_at: addMinutes(new Date(), minutesLeft).toISOString() },
  };
}

async function openSignIn() {
  const app = await renderApp({ user: null });
  app.server.stub('POST /auth/password', { body: { challenge_id: 'challenge-1' } });
  await pressButton('Sign in');
  return app;
}

async function submitCredentials(email = 'sam@example.com') {
  await userEvent.paste(screen.getByLabelText('Email'), email);
  await userEvent.paste(screen.getByLabelText('Password'), 'valid-password');
  await pressButton('Continue');
}

async function openCodeEntry() {
  const app = await openSignIn();
  await submitCredentials();
  return app;
}

async function enterCode(code) {
  await fireEventAsync.changeText(await screen.findByLabelText('6-digit code'), code);
}

describe('sign-in form', () => {
  it('names each empty field without sending a request', async () => {
    const { server } = await openSignIn();

    await pressButton('Continue');

    expect(await screen.findByText('Enter your email address.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/password')).toEqual([]);
  });

  it('trims and lowercases the email address', async () => {
    const { server } = await openSignIn();

    await submitCredentials(' Sam@Example.com ');

    await screen.findByText('Check your email');
    expect(server.getRequests('POST /auth/password')[0].body.email).toBe('sam@example.com');
  });

  it('shows why the server refused the credentials', async () => {
    const { server } = await openSignIn();
    const message = "That email and password don't match.";
    server.stub('POST /auth/password', { status: 401, body: { code: 'invalid_credentials', message } });

    await submitCredentials();

    expect(await screen.findByRole('alert')).toHaveTextContent(message, { exact: false });
  });

  it('keeps the input for a retry after an offline attempt', async () => {
    const { server } = await openSignIn();
    server.setReachable(false);
    await submitCredentials();
    await screen.findByText(/You're offline/);

    server.setReachable(true);
    await pressButton('Continue');

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });
});

describe('code entry', () => {
  it('signs in as soon as a code with spaces is pasted', async () => {
    const { server } = await openCodeEntry();
    server.stub('POST /auth/verify', { body: { token: 'token-1', user: buildUser() } });

    await enterCode(' 482 915 ');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
    expect(server.getRequests('POST /auth/verify')).toMatchObject([
      { body: { challenge_id: 'challenge-1', code: '482915' } },
    ]);
  });

  it('does not spend an attempt on an incomplete code', async () => {
    const { server } = await openCodeEntry();
    await enterCode('482');

    await pressButton('Sign in');

    expect(await screen.findByText('Enter all 6 digits.')).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/verify')).toEqual([]);
  });

  it('shows the attempts left after a wrong code', async () => {
    const { server } = await openCodeEntry();
    server.stub('POST /auth/verify', INVALID_CODE_RESPONSE);

    await enterCode('000000');

    expect(await screen.findByText("That code isn't right. 4 tries left.")).toBeOnTheScreen();
  });

  it('clears the input after a new code is sent', async () => {
    const { server } = await openCodeEntry();
    server.stub('POST /auth/resend', { body: { challenge_id: 'challenge-1' } });
    await enterCode('482');

    await pressButton('Send a new code');

    expect(await screen.findByText('New code sent')).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });
});

describe('lockout', () => {
  afterEach(() => jest.useRealTimers());

  it('opens after the last wrong code and keeps Crisis help available', async () => {
    const { server } = await openCodeEntry();
    server.stub('POST /auth/verify', buildLockoutResponse(15));

    await enterCode('000000');

    expect(await screen.findByText('Locked for 15 minutes')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Crisis help' })).toBeOnTheScreen();
  });

  it('offers another attempt when the countdown ends', async () => {
    const { server } = await openSignIn();
    jest.useFakeTimers();
    server.stub('POST /auth/password', buildLockoutResponse(2));
    await submitCredentials();
    await screen.findByRole('timer');

    await act(() => jest.advanceTimersByTimeAsync(2 * 60_000));

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
