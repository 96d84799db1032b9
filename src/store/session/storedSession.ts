import type { Session } from '@/api/generated';
import type { Services } from '@/services/Services';

import { clearExpiredAccounts } from './expiredAccounts';

const SESSION_KEY = 'session';
const INSTALLATION_MARKER_KEY = 'installed';
const FORMAT_VERSION = 1;

/** The profile is stored with the token, so that the app starts without a connection. */
export async function writeSession({ secureStorage }: Services, session: Session): Promise<void> {
  await secureStorage.setItem(SESSION_KEY, JSON.stringify({ version: FORMAT_VERSION, session }));
}

export async function deleteSession({ secureStorage }: Services): Promise<void> {
  await secureStorage.removeItem(SESSION_KEY);
}

/** Returns null for an unknown format version, because signing in again replaces it and loses nothing. */
export async function readSession({ secureStorage }: Services): Promise<Session | null> {
  const json = await secureStorage.getItem(SESSION_KEY);
  if (json === null) {
    return null;
  }
  const { version, session } = JSON.parse(json) as { version: number; session: Session };
  return version === FORMAT_VERSION ? session : null;
}

/** The iOS keychain survives uninstalling the app. The marker in keyValueStorage does not. */
export async function deleteSessionOfPreviousInstallation(services: Services): Promise<void> {
  if ((await services.keyValueStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
    await deleteSession(services);
    await clearExpiredAccounts(services);
    await services.keyValueStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  }
}
