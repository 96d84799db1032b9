import type { Services } from '@/services/Services';

import { createSecureList } from './createSecureList';
import type { AppThunk } from '../types';

const queuedTokens = createSecureList<string>('revocationQueue');

export function enqueueRevocation(services: Services, token: string): Promise<void> {
  return queuedTokens.updateItems(services, (tokens) => [...tokens, token]);
}

/** Bypasses RTK Query, which would send the current account's token and expire that account after a 401. */
async function revokeToken({ apiUrl, fetch }: Services, token: string): Promise<void> {
  const headers = { Authorization: `Bearer ${token}` };
  const { ok, status } = await fetch(new Request(`${apiUrl}/auth/sign-out`, { method: 'POST', headers }));
  if (!ok && status !== 401) {
    throw new Error(`POST /auth/sign-out returned status=${status}`);
  }
}

/** Ends the server's sessions for the sign-outs that it has not confirmed. Never rejects. */
export function revokeQueuedTokens(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services, sessionMutex }) => {
    try {
      for (const queuedToken of await queuedTokens.readItems(services)) {
        await revokeToken(services, queuedToken);
        await sessionMutex.runExclusive(() =>
          queuedTokens.updateItems(services, (tokens) => tokens.filter((token) => token !== queuedToken)),
        );
      }
    } catch {
      // The remaining tokens stay queued for the next attempt.
    }
  };
}
