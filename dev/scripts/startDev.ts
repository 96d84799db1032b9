import { spawn, type ChildProcess } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

const API_PORT = process.env.API_PORT ?? '5050';
const POLL_INTERVAL_MS = 250;

const children: ChildProcess[] = [];

function stopChildren(): void {
  children.forEach((child) => child.kill('SIGTERM'));
}

/** When `child` exits, the other child is stopped, and the first exit code becomes this process's. */
function superviseChild(child: ChildProcess): ChildProcess {
  children.push(child);
  return child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
}

/** Resolves to false when the server exits before it is healthy. */
async function waitUntilHealthy(): Promise<boolean> {
  while (process.exitCode === undefined) {
    const response = await fetch(`http://127.0.0.1:${API_PORT}/health`).catch(() => null);
    if (response?.ok) {
      return true;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}

async function startDev(): Promise<void> {
  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);

  superviseChild(
    spawn('poetry', ['run', 'python', '-m', 'dev'], {
      cwd: 'server',
      env: { ...process.env, API_PORT },
      stdio: ['ignore', 'inherit', 'inherit'],
    }),
  );
  if (await waitUntilHealthy()) {
    // Expo prints its QR code and reads its shortcuts only when it has the terminal.
    superviseChild(
      spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', 'dev', ...process.argv.slice(2)], {
        env: { ...process.env, EXPO_PUBLIC_API_PORT: API_PORT },
        stdio: 'inherit',
      }),
    );
  }
}

void startDev();
