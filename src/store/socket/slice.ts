import { createSlice } from '@reduxjs/toolkit';

import type { RootState } from '../types';

/** `closed` is deliberate: the app is in the background or signed out. `failed` lasts until a success. */
type SocketStatus = 'closed' | 'connecting' | 'connected' | 'failed';

const initialState: { status: SocketStatus } = { status: 'closed' };

export const socketSlice = createSlice({
  name: 'socket',
  initialState,
  reducers: {
    socketOpened(state) {
      if (state.status !== 'failed') {
        state.status = 'connecting';
      }
    },
    socketConnected(state) {
      state.status = 'connected';
    },
    socketFailed(state) {
      state.status = 'failed';
    },
    socketClosed(state) {
      state.status = 'closed';
    },
  },
});

export const { socketOpened, socketConnected, socketFailed, socketClosed } = socketSlice.actions;

export const selectSocketStatus = (state: RootState): SocketStatus => state.socket.status;
export const selectIsSocketConnected = (state: RootState): boolean => state.socket.status === 'connected';
