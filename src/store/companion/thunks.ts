import { randomUUID } from 'expo-crypto';

import { companionApi } from '@/api/companionApi';
import type { AiExchange, AiIntent, AiMessage } from '@/api/generated';
import { toDayKey } from '@/lib/dates/dayKeys';
import { buildSharePayload } from '@/lib/sharing/buildSharePayload';

import { selectAggregates, selectIsAwaitingReply } from './selectors';
import { messageDequeued, messageQueued, type OutgoingMessage } from './slice';
import { selectCallById } from '../records/selectors';
import type { AppThunk } from '../types';

/** Builds everything that the companion receives. `text` must have passed the strict identifier review. */
export function queueMessage(
  callId: string | null,
  intent: AiIntent,
  text: string,
): AppThunk<OutgoingMessage> {
  return (dispatch, getState) => {
    const call = selectCallById(getState(), callId);
    const message = {
      id: randomUUID(),
      call_id: callId,
      intent,
      text,
      call: call ? buildSharePayload(call) : null,
      aggregates: intent === 'patterns' ? selectAggregates(getState(), toDayKey(new Date())) : null,
    };
    dispatch(messageQueued(message));
    return message;
  };
}

function cacheExchange({ message, reply }: AiExchange): AppThunk {
  return companionApi.util.updateQueryData('getConversation', message.call_id, ({ pages: [newestPage] }) => {
    if (newestPage && !newestPage.items.some(({ id }) => id === message.id)) {
      newestPage.items.unshift(reply, message);
    }
  });
}

/** Resolves with the reply, or with null while `message` stays in the outbox. Its id makes a retry idempotent. */
export function deliverMessage(message: OutgoingMessage): AppThunk<Promise<AiMessage | null>> {
  return async (dispatch, getState) => {
    const request = dispatch(
      companionApi.endpoints.sendAiMessage.initiate(
        { aiMessageInput: message },
        { fixedCacheKey: message.id },
      ),
    );
    const { data: exchange } = await request;
    // A sign-out clears the request's state, so a late reply never reaches the next account.
    if (!exchange || !selectIsAwaitingReply(getState(), message.id)) {
      return null;
    }
    dispatch(messageDequeued(message.id));
    dispatch(cacheExchange(exchange));
    request.reset();
    return exchange.reply;
  };
}
