import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

/** The password of the seeded test logins and of every account that `createAccount` registers. */
export const TEST_PASSWORD = 'tailboard-dev';

const MAIL_POLL_INTERVAL_MS = 100;
const MAIL_TIMEOUT_MS = 60_000;

export type TestAccount = { id: string; email: string; token: string };
type RequestOptions = { token?: string; body?: unknown };

/** Arranges and inspects the state of a test server over HTTP. */
export class TestApi {
  constructor(readonly apiUrl: string) {}

  /** Returns the parsed response body. Throws when the status is not 2xx. */
  async sendRequest(method: string, path: string, { token, body }: RequestOptions = {}) {
    const response = await fetch(`${this.apiUrl}${path}`, {
      method,
      headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text === '' ? null : JSON.parse(text);
  }

  /** Runs `action`, then returns the body of the next mail that `email` receives. */
  async waitForMail(email: string, action: () => Promise<unknown>): Promise<string> {
    const listMail = () => this.sendRequest('GET', `/dev/mail?to=${encodeURIComponent(email)}`);
    const previousCount = (await listMail()).length;
    await action();

    const deadline = performance.now() + MAIL_TIMEOUT_MS;
    while (performance.now() < deadline) {
      const messages = await listMail();
      if (messages.length > previousCount) {
        return messages[0].body;
      }
      await sleep(MAIL_POLL_INTERVAL_MS);
    }
    throw new Error(`No mail reached ${email} within ${MAIL_TIMEOUT_MS} ms`);
  }

  /** Runs `action`, then returns the 6-digit code that it sent to `email`. */
  async waitForCode(email: string, action: () => Promise<unknown>): Promise<string> {
    const body = await this.waitForMail(email, action);
    return body.match(/\b\d{6}\b/)![0];
  }

  /** Starts a new session, which the server counts as a device. */
  signIn(email: string): Promise<TestAccount> {
    return this.completeChallenge('/auth/password', email);
  }

  /** Registers a new account and completes its onboarding. */
  async createAccount(profile: { display_name?: string; role?: string } = {}): Promise<TestAccount> {
    const account = await this.completeChallenge('/auth/register', `${randomUUID()}@example.com`);
    await this.sendRequest('PATCH', '/profile', {
      token: account.token,
      body: { display_name: 'Sam', role: 'paramedic', tz: 'America/New_York', ...profile },
    });
    return account;
  }

  private async completeChallenge(path: string, email: string): Promise<TestAccount> {
    let challenge = { challenge_id: '' };
    const code = await this.waitForCode(email, async () => {
      challenge = await this.sendRequest('POST', path, { body: { email, password: TEST_PASSWORD } });
    });
    const { token, user } = await this.sendRequest('POST', '/auth/verify', {
      body: { challenge_id: challenge.challenge_id, code },
    });
    return { id: user.id, email, token };
  }
}
