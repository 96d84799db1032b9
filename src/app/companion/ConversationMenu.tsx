import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useDeleteAiConversationMutation } from '@/api/generated';
import { IconButton } from '@/components/controls/IconButton';
import { ActionSheet, type SheetAction } from '@/components/sheets/ActionSheet';
import { ConfirmRequestSheet } from '@/components/sheets/ConfirmRequestSheet';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectHasCompanionConsent, selectHasPendingReply } from '@/store/companion/selectors';
import { consentChanged } from '@/store/companion/slice';

type ConversationMenuProps = { callId: string | null };

export function ConversationMenu({ callId }: ConversationMenuProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const hasConsent = useAppSelector(selectHasCompanionConsent);
  const hasPendingReply = useAppSelector((state) => selectHasPendingReply(state, callId));
  const [deleteConversation] = useDeleteAiConversationMutation();
  const [visibleSheet, setVisibleSheet] = useState<'actions' | 'deletion' | null>(null);

  function withdrawConsent(): void {
    navigation.goBack();
    dispatch(consentChanged(false));
  }

  const actions: SheetAction[] = [
    {
      label: 'All conversations',
      icon: 'chatbubbles-outline',
      onPress: () => navigation.navigate('CompanionHistory', undefined, { pop: true }),
    },
  ];
  if (hasConsent) {
    actions.push({ label: 'Withdraw my consent', icon: 'hand-left-outline', onPress: withdrawConsent });
  }
  // A pending reply would be stored after the deletion.
  if (!hasPendingReply) {
    actions.push({
      label: 'Delete this conversation',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => setVisibleSheet('deletion'),
    });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        iconSize={20}
        label="Conversation options"
        onPress={() => setVisibleSheet('actions')}
      />
      <ActionSheet
        title="Companion"
        actions={actions}
        isVisible={visibleSheet === 'actions'}
        onClose={() => setVisibleSheet(null)}
      />
      <ConfirmRequestSheet
        title="Delete this conversation?"
        message="Your messages and the companion's replies will be gone for good. Saved reflections stay."
        confirmLabel="Delete conversation"
        successMessage="Conversation deleted"
        sendRequest={() => deleteConversation({ callId: callId ?? undefined }).unwrap()}
        isVisible={visibleSheet === 'deletion'}
        onClose={() => setVisibleSheet(null)}
      />
    </>
  );
}
