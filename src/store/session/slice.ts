import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Session, User } from '@/api/generated';

import { accountClosed, accountOpened } from './actions';

export type SessionStatus =
  /** Reading the stored session. */
  | 'starting'
  | 'signedOut'
  /** Reading the account's local data. */
  | 'loading'
  /** A read failed. `restoreSession` tries again. */
  | 'storageError'
  /** The local data cannot be decrypted. `resetLocalData` erases it and downloads the backup. */
  | 'missingKey'
  | 'ready';

interface SessionState {
  status: SessionStatus;
  token: string | null;
  user: User | null;
  /** The address of the account whose token the server rejected, until the next sign-in. */
  expiredEmail: string | null;
}

const initialState: SessionState = { status: 'starting', token: null, user: null, expiredEmail: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged(state, action: PayloadAction<Session>) {
      state.token = action.payload.token;
      state.user = action.payload.user;
      state.expiredEmail = null;
    },
    sessionStatusChanged(state, action: PayloadAction<Exclude<SessionStatus, 'ready'>>) {
      state.status = action.payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(accountOpened, (state) => {
      state.status = 'ready';
    });
    builder.addCase(accountClosed, (state, action) => {
      state.status = 'signedOut';
      state.expiredEmail = action.payload.reason === 'expired' ? action.payload.email : null;
    });
  },
});

export const { sessionChanged, sessionStatusChanged } = sessionSlice.actions;
