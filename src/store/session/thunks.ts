import { type AccountDeletion, api, type Session, type User } from '@/api/generated';

import { accountClosed, type CloseReason } from './actions';
import { selectToken, selectUser } from './selectors';
import { sessionChanged, sessionStatusChanged } from './slice';
import {
  deleteSession,
  deleteSessionOfPreviousInstallation,
  readSession,
  writeSession,
} from './storedSession';
import { eraseAccountStorage } from '../account/accountStorage';
import { closeAccount, openAccount } from '../account/thunks';
import { flushPersistedState } from '../persistence/thunks';
import type { AppThunk } from '../types';

type SessionThunk = AppThunk<Promise<void>>;

function withSessionMutex(thunk: SessionThunk): SessionThunk {
  return (dispatch, _getState, { sessionMutex }) => sessionMutex.runExclusive(() => dispatch(thunk));
}

/** Opens the stored session's account, if there is one. Reports a failure through the session status. */
export function restoreSession(): SessionThunk {
  return withSessionMutex(async (dispatch, _getState, { account, services }) => {
    if (account !== null) {
      return;
    }
    try {
      await deleteSessionOfPreviousInstallation(services);
      const session = await readSession(services);
      if (session === null) {
        dispatch(sessionStatusChanged('signedOut'));
        return;
      }
      dispatch(sessionChanged(session));
      await dispatch(openAccount(session.user.id));
    } catch {
      dispatch(sessionStatusChanged('storageError'));
    }
  });
}

/** Rejects, and stays signed out, when the session cannot be stored. */
export function completeSignIn(session: Session): SessionThunk {
  return withSessionMutex(async (dispatch, _getState, { account, services }) => {
    if (account !== null) {
      throw new Error(`Cannot sign in user.id=${session.user.id}: an account is already open`);
    }
    await writeSession(services, session);
    dispatch(sessionChanged(session));
    await dispatch(openAccount(session.user.id));
  });
}

/** Replaces the cached profile. Ignores another account's profile, which a late response can hold. */
export function updateUser(user: User): SessionThunk {
  return withSessionMutex(async (dispatch, getState, { services }) => {
    const token = selectToken(getState());
    if (token !== null && selectUser(getState())?.id === user.id) {
      dispatch(sessionChanged({ token, user }));
      await writeSession(services, { token, user });
    }
  });
}

/** Exchanges the token for one with a full lifetime, and refreshes the cached profile. */
export function renewSession(): SessionThunk {
  return async (dispatch, getState, { services, sessionMutex }) => {
    const stateAtRequest = getState().session;
    const { data: session } = await dispatch(
      api.endpoints.renewSession.initiate(undefined, { track: false }),
    );

    await sessionMutex.runExclusive(async () => {
      // A sign-out or a profile edit during the request makes the response stale.
      if (session !== undefined && getState().session === stateAtRequest) {
        dispatch(sessionChanged(session));
        await writeSession(services, session);
      }
    });
  };
}

/** Erases local data that cannot be decrypted. The first sync then downloads the server's copy. */
export function resetLocalData(): SessionThunk {
  return withSessionMutex(async (dispatch, getState, { account, services }) => {
    const user = selectUser(getState());
    if (user !== null && account === null) {
      await eraseAccountStorage(services, user.id);
      await dispatch(openAccount(user.id));
    }
  });
}

function endSession(user: User, reason: CloseReason): SessionThunk {
  return async (dispatch, _getState, { services }) => {
    try {
      await dispatch(closeAccount());
      await deleteSession(services);
      if (reason === 'signedOut') {
        await eraseAccountStorage(services, user.id);
      }
    } finally {
      dispatch(accountClosed({ reason, email: user.email }));
      dispatch(api.util.resetApiState());
    }
  };
}

/** Erases the account's local data, unsynced records and drafts included. Works offline. */
export function signOut(): SessionThunk {
  return withSessionMutex(async (dispatch, getState) => {
    const user = selectUser(getState());
    if (user !== null) {
      // Not awaited: without a connection, the server's session expires or another device revokes it.
      void dispatch(api.endpoints.signOut.initiate(undefined, { track: false }));
      await dispatch(endSession(user, 'signedOut'));
    }
  });
}

/** Rejects with a RequestError, and erases nothing, when the server does not confirm the deletion. */
export function deleteAccount(
  accountDeletion: AccountDeletion,
): AppThunk<Promise<{ isDeviceErased: boolean }>> {
  return (dispatch, getState, { sessionMutex }) =>
    // Without the mutex, a concurrent request's 401 could expire the session first, which keeps local data.
    sessionMutex.runExclusive(async () => {
      const user = selectUser(getState());
      if (user === null) {
        throw new Error('Cannot delete the account: no user is signed in');
      }
      await dispatch(api.endpoints.deleteAccount.initiate({ accountDeletion }, { track: false })).unwrap();
      try {
        await dispatch(endSession(user, 'signedOut'));
        return { isDeviceErased: true };
      } catch {
        return { isDeviceErased: false };
      }
    });
}

/** Returns to sign-in and keeps all local data. Does nothing when `rejectedToken` has been replaced. */
export function expireSession(rejectedToken: string): SessionThunk {
  return withSessionMutex(async (dispatch, getState) => {
    const user = selectUser(getState());
    if (user !== null && selectToken(getState()) === rejectedToken) {
      await dispatch(flushPersistedState());
      await dispatch(endSession(user, 'expired'));
    }
  });
}
