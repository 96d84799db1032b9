import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { MessageComposer } from '@/components/chat/MessageComposer';
import { Banner } from '@/components/feedback/Banner';
import { useIsPro } from '@/hooks/billing/useIsPro';
import { useAppSelector } from '@/hooks/useAppSelector';
import { detectCrisisLanguage } from '@/lib/crisis/detectCrisisLanguage';
import { selectHasPendingReply } from '@/store/companion/selectors';
import { getComposerDraftKey } from '@/store/companion/slice';
import { selectCallById } from '@/store/records/selectors';

import { ShortcutChips } from './ShortcutChips';
import { useMessageActions } from './useMessageActions';

type ConversationFooterProps = { callId: string | null };

export function ConversationFooter({ callId }: ConversationFooterProps): ReactElement {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const hasCall = useAppSelector((state) => selectCallById(state, callId) !== undefined);
  const hasPendingReply = useAppSelector((state) => selectHasPendingReply(state, callId));
  const { sendMessage } = useMessageActions(callId);

  function sendText(text: string): void {
    // On a small phone, the keyboard leaves no room for the crisis resources.
    if (detectCrisisLanguage(text)) {
      Keyboard.dismiss();
    }
    sendMessage('chat', text);
  }

  if (!isPro) {
    return (
      <Banner
        icon="lock-closed"
        color="accent"
        title="New messages need Pro"
        message="Your conversations are kept. You can still read, export and delete them."
        action={{ label: 'See plans', onPress: () => navigation.navigate('Paywall') }}
      />
    );
  }
  return (
    <>
      <ShortcutChips hasCall={hasCall} isDisabled={hasPendingReply} onSend={sendMessage} />
      <MessageComposer
        draftKey={getComposerDraftKey(callId)}
        placeholder="In your own words…"
        isStrict
        isCrisisMatchingEnabled
        isSendDisabled={hasPendingReply}
        onSend={sendText}
      />
    </>
  );
}
