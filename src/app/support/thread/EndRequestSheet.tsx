import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  useCancelSupportRequestMutation,
  useCloseSupportRequestMutation,
  useDeleteSupportRequestMutation,
} from '@/api/generated';
import { ConfirmRequestSheet } from '@/components/sheets/ConfirmRequestSheet';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { discardUnsentText } from '@/store/chat/unsentText';

const CONFIRMATIONS = {
  cancel: {
    title: 'Cancel this request?',
    message: 'Supporters will no longer see it. You can send a new one at any time.',
    confirmLabel: 'Yes, cancel',
    cancelLabel: 'Keep waiting',
    successMessage: 'Request canceled',
  },
  close: {
    title: 'Close this conversation?',
    message: "You can both still read it, but neither of you can write in it. It can't be reopened.",
    confirmLabel: 'Yes, close',
    cancelLabel: 'Keep talking',
    successMessage: 'Conversation closed',
    isDestructive: false,
  },
  block: {
    title: 'Block them in this conversation?',
    message:
      "This closes the conversation, so they can't write in it again. They see only that it was closed. It has no effect on other requests.",
    confirmLabel: 'Block',
    successMessage: 'Conversation closed',
  },
  delete: {
    title: 'Delete this request?',
    message: "The request and every message in it will be deleted for both sides. This can't be undone.",
    confirmLabel: 'Delete',
    successMessage: 'Request deleted',
  },
};

export type EndAction = keyof typeof CONFIRMATIONS;

type EndRequestSheetProps = { requestId: string; action: EndAction; onClose: () => void };

export function EndRequestSheet({ requestId, action, onClose }: EndRequestSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [cancelRequest] = useCancelSupportRequestMutation();
  const [closeRequest] = useCloseSupportRequestMutation();
  const [deleteRequest] = useDeleteSupportRequestMutation();
  // A block that outlived the thread would link an anonymous requester's requests, so it only closes the thread.
  const mutations = {
    cancel: cancelRequest,
    close: closeRequest,
    block: closeRequest,
    delete: deleteRequest,
  };

  function leaveDeletedThread(): void {
    dispatch(discardUnsentText(requestId));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <ConfirmRequestSheet
      isVisible
      {...CONFIRMATIONS[action]}
      sendRequest={() => mutations[action]({ requestId }).unwrap()}
      onSuccess={action === 'delete' ? leaveDeletedThread : undefined}
      onClose={onClose}
    />
  );
}
