import { api, type Session, type User } from '@/api/generated';

import { readLastExpiredAccount, removeExpiredAccount } from './expiredAccounts';
import { selectToken, selectUser } from './selectors';
import { noSessionFound, sessionChanged, sessionStatusChanged } from './slice';
import { deleteSessionOfPreviousInstallation, readSession, writeSession } from './storedSession';
import { withSessionMutex } from './withSessionMutex';
import { openAccount } from '../account/thunks';
import type { AppThunk } from '../types';

type SessionThunk = AppThunk<Promise<void>>;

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
        dispatch(noSessionFound({ expiredAccount: await readLastExpiredAccount(services) }));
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
    await removeExpiredAccount(services, session.user.id);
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
