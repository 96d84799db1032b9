import { tokenRejected } from '@/api/actions';
import { api } from '@/api/generated';
import type { ServerEventHandlers } from '@/api/socket';

import { socketClosed, socketConnected, socketFailed, socketOpened } from './slice';
import { receiveMessage } from '../chat/receiving';
import { discardUnreachableText } from '../chat/unsentText';
import { selectToken } from '../session/selectors';
import type { AppDispatch, AppThunk } from '../types';

const { invalidateTags } = api.util;

function createEventHandlers(dispatch: AppDispatch): ServerEventHandlers {
  function refetchSupportRequests(): void {
    dispatch(invalidateTags(['support']));
  }

  return {
    message: (message) => dispatch(receiveMessage(message)),
    'community:update': ({ community_id: id }) => {
      dispatch(invalidateTags(['communities', { type: 'chat', id }]));
      void dispatch(discardUnreachableText());
    },
    'request:new': refetchSupportRequests,
    'request:update': () => {
      refetchSupportRequests();
      void dispatch(discardUnreachableText());
    },
    reminder: refetchSupportRequests,
  };
}

export function openSocket(): AppThunk {
  return (dispatch, getState, { services }) => {
    dispatch(socketOpened());
    services.socket.connect({
      getToken: () => selectToken(getState()),
      onConnect() {
        dispatch(socketConnected());
        // The server does not replay the events that it emitted while this device was disconnected.
        dispatch(invalidateTags(['chat', 'communities', 'moderation', 'sharing', 'support']));
        void dispatch(discardUnreachableText());
      },
      onFailure: () => dispatch(socketFailed()),
      onTokenRejected: (token) => dispatch(tokenRejected({ token })),
      events: createEventHandlers(dispatch),
    });
  };
}

export function closeSocket(): AppThunk {
  return (dispatch, _getState, { services }) => {
    services.socket.disconnect();
    dispatch(socketClosed());
  };
}
