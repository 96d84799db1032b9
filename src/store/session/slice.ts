import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Session, User } from '@/api/generated';

import { accountClosed, accountOpened } from './actions';
import type { ExpiredAccount } from './expiredAccounts';

export type SessionStatus =
  /** Reading the stored session. */
  | 'starting'
  | 'signedOut'
  /** Reading the account's local data. */
  | 'loading'
  /** A read failed. `restoreSession` tries again, and `resetLocalData` replaces a corrupt database. */
  | 'storageError'
  /** The local data cannot be decrypted. `resetLocalData` erases it and downloads the backup. */
  | 'missingKey'
  | 'ready';

interface SessionState {
  status: SessionStatus;
  token: string | null;
  user: User | null;
  /** Null while a user is signed in. */
  expiredAccount: ExpiredAccount | null;
}

const initialState: SessionState = { status: 'starting', token: null, user: null, expiredAccount: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged(state, action: PayloadAction<Session>) {
      state.token = action.payload.token;
      state.user = action.payload.user;
      state.expiredAccount = null;
    },
    noSessionFound(state, action: PayloadAction<{ expiredAccount: ExpiredAccount | null }>) {
      state.status = 'signedOut';
      state.expiredAccount = action.payload.expiredAccount;
    },
    sessionStatusChanged(state, action: PayloadAction<'loading' | 'storageError' | 'missingKey'>) {
      state.status = action.payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(accountOpened, (state) => {
      state.status = 'ready';
    });
    builder.addCase(accountClosed, (state, action) => {
      state.status = 'signedOut';
      state.expiredAccount = action.payload.expiredAccount;
    });
  },
});

export const { noSessionFound, sessionChanged, sessionStatusChanged } = sessionSlice.actions;
