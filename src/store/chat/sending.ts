import { randomUUID } from 'expo-crypto';

import { isOfflineError, toRequestError } from '@/api/errors';
import { api, type DeleteMessageApiArg, type MessageKind } from '@/api/generated';
import type { OutgoingMessage } from '@/lib/chat/chatItems';

import {
  deliveryFailed,
  deliveryStarted,
  outgoingMessagesRemoved,
  selectOutgoingMessage,
} from './outboxSlice';
import { receiveMessage } from './receiving';
import type { AppThunk } from '../types';

type NewMessage = { channelId: string; kind?: MessageKind; body?: string };

/** A network failure has no reason, because "You're offline" would stay on screen after a reconnect. */
function getFailureReason(error: unknown): string | undefined {
  const { fieldErrors, message } = toRequestError(error);
  return isOfflineError(error) ? undefined : (fieldErrors.body ?? message);
}

function deliverMessage(message: Omit<OutgoingMessage, 'status'>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const { id, channel_id, kind, body } = message;
    dispatch(deliveryStarted(message));
    try {
      dispatch(receiveMessage(await services.socket.sendRequest('message', { id, channel_id, kind, body })));
    } catch (error) {
      dispatch(deliveryFailed({ id, failureReason: getFailureReason(error) }));
    }
  };
}

/** Never rejects: a message that could not be sent stays in the outbox as failed. */
export function sendMessage({ channelId, kind = 'text', body = '' }: NewMessage): AppThunk<Promise<void>> {
  return deliverMessage({
    id: randomUUID(),
    channel_id: channelId,
    kind,
    body,
    created_at: new Date().toISOString(),
  });
}

/** Reuses the id, so the server stores the message once even if the first attempt reached it. */
export function retryMessage(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const message = selectOutgoingMessage(getState(), id);
    if (message?.status === 'failed') {
      await dispatch(deliverMessage(message));
    }
  };
}

/** Discards a message in the outbox, or deletes a stored one for everyone. Rejects with a RequestError. */
export function deleteMessage(args: DeleteMessageApiArg): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectOutgoingMessage(getState(), args.messageId)) {
      dispatch(outgoingMessagesRemoved([args.messageId]));
    } else {
      await dispatch(api.endpoints.deleteMessage.initiate(args, { track: false })).unwrap();
    }
  };
}
