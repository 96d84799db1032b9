import { useNavigation } from '@react-navigation/native';
import { AccessibilityInfo } from 'react-native';

import type { AiIntent } from '@/api/generated';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import type { OutgoingMessage } from '@/store/companion/slice';
import { deliverMessage, queueMessage } from '@/store/companion/thunks';

type MessageActions = {
  sendMessage: (intent: AiIntent, text: string) => void;
  retryMessage: (message: OutgoingMessage) => void;
};

/** A drafted narrative opens in the Reflection editor, which stores nothing until the user edits or saves. */
export function useMessageActions(callId: string | null): MessageActions {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  async function requestReply(message: OutgoingMessage): Promise<void> {
    const reply = await dispatch(deliverMessage(message));
    if (reply === null || !navigation.isFocused()) {
      return;
    }
    if (reply.intent === 'narrative' && callId !== null) {
      navigation.navigate('Reflection', { callId, suggestedText: reply.text });
    } else {
      AccessibilityInfo.announceForAccessibility('The companion replied');
    }
  }

  return {
    sendMessage: (intent, text) => void requestReply(dispatch(queueMessage(callId, intent, text))),
    retryMessage: (message) => void requestReply(message),
  };
}
