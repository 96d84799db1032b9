import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import getPort from 'get-port';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const POLL_INTERVAL_MS = 250;

export type TestServer = { apiUrl: string; stop: () => Promise<void> };

async function isHealthy(apiUrl: string): Promise<boolean> {
  const response = await fetch(`${apiUrl}/health`).catch(() => null);
  return response?.ok ?? false;
}

/** Starts the dev server with its own database, ports and Redis keys, which `stop` removes. */
export async function startTestServer(): Promise<TestServer> {
  const port = await getPort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const serverProcess = spawn('poetry', ['run', 'python', '-m', 'dev', '--ephemeral'], {
    cwd: SERVER_DIRECTORY,
    // The seeded accounts take the server's time zone, which must match the test devices'.
    env: { ...process.env, API_PORT: String(port), TZ: 'America/New_York' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exitEvent = once(serverProcess, 'exit');

  while (!(await isHealthy(apiUrl))) {
    if (serverProcess.exitCode !== null) {
      throw new Error(`The test server exited with code ${serverProcess.exitCode} during start-up`);
    }
    await sleep(POLL_INTERVAL_MS);
  }

  return {
    apiUrl,
    stop: async () => {
      serverProcess.kill('SIGTERM');
      await exitEvent;
    },
  };
}
