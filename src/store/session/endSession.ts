import type { TokenRejection } from '@/api/actions';
import { type AccountDeletion, api } from '@/api/generated';

import { accountClosed, type CloseReason } from './actions';
import {
  addExpiredAccount,
  type ExpiredAccount,
  readLastExpiredAccount,
  removeExpiredAccount,
} from './expiredAccounts';
import { enqueueRevocation } from './revocationQueue';
import { selectUser } from './selectors';
import { deleteSession } from './storedSession';
import { withSessionMutex } from './withSessionMutex';
import { eraseAccountStorage } from '../account/accountStorage';
import { closeAccount } from '../account/thunks';
import { flushPersistedState } from '../persistence/thunks';
import type { AppThunk } from '../types';

function endSession(userId: string, reason: CloseReason): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    let expiredAccount: ExpiredAccount | null = null;
    try {
      await dispatch(closeAccount());
      await deleteSession(services);
      if (reason === 'signedOut') {
        await eraseAccountStorage(services, userId);
        await removeExpiredAccount(services, userId);
      }
      expiredAccount = await readLastExpiredAccount(services);
    } finally {
      dispatch(accountClosed({ reason, expiredAccount }));
      dispatch(api.util.resetApiState());
    }
  };
}

/** Erases the account's local data, unsynced records and drafts included. Works offline. */
export function signOut(): AppThunk<Promise<void>> {
  return withSessionMutex(async (dispatch, getState, { services }) => {
    const { token, user } = getState().session;
    if (token !== null && user !== null) {
      await enqueueRevocation(services, token).finally(() => dispatch(endSession(user.id, 'signedOut')));
    }
  });
}

/** Rejects with a RequestError, and erases nothing, when the server does not confirm the deletion. */
export function deleteAccount(
  accountDeletion: AccountDeletion,
): AppThunk<Promise<{ isDeviceErased: boolean }>> {
  // Without the mutex, a concurrent request's 401 could expire the session first, which keeps local data.
  return withSessionMutex(async (dispatch, getState) => {
    const user = selectUser(getState());
    if (user === null) {
      throw new Error('Cannot delete the account: no user is signed in');
    }
    await dispatch(api.endpoints.deleteAccount.initiate({ accountDeletion }, { track: false })).unwrap();
    try {
      await dispatch(endSession(user.id, 'signedOut'));
      return { isDeviceErased: true };
    } catch {
      return { isDeviceErased: false };
    }
  });
}

/** Returns to sign-in and keeps all local data. Does nothing when the rejected token has been replaced. */
export function expireSession(rejection: TokenRejection): AppThunk<Promise<void>> {
  return withSessionMutex(async (dispatch, getState, { services }) => {
    const { token, user } = getState().session;
    if (user !== null && token === rejection.token) {
      const recoveryToken = rejection.code === 'account_lost' ? token : undefined;
      await dispatch(flushPersistedState());
      await addExpiredAccount(services, { id: user.id, email: user.email, recoveryToken });
      await dispatch(endSession(user.id, 'expired'));
    }
  });
}

/** Erases the data that `expireSession` kept. Does nothing while a user is signed in. */
export function eraseExpiredAccount(userId: string): AppThunk<Promise<void>> {
  return withSessionMutex(async (dispatch, getState) => {
    if (selectUser(getState()) === null) {
      await dispatch(endSession(userId, 'signedOut'));
    }
  });
}
