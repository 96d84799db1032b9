import type { ComponentProps, ReactElement } from 'react';

import { useServerWrite } from '@/hooks/data/useServerWrite';
import { useToast } from '@/hooks/useToast';

import { ConfirmSheet } from './ConfirmSheet';

type ConfirmRequestSheetProps = Omit<ComponentProps<typeof ConfirmSheet>, 'onConfirm' | 'isLoading'> & {
  /** Rejects with a RequestError. */
  sendRequest: () => Promise<unknown>;
  successMessage: string;
  onSuccess?: () => void;
};

/** Confirms a request to the server. After a failure it stays open, so that the user can try again. */
export function ConfirmRequestSheet({
  sendRequest,
  successMessage,
  onSuccess,
  ...sheetProps
}: ConfirmRequestSheetProps): ReactElement {
  const showToast = useToast();
  const { isWriting, runWrite } = useServerWrite();

  async function confirmRequest(): Promise<void> {
    if (await runWrite(sendRequest)) {
      sheetProps.onClose();
      showToast(successMessage);
      onSuccess?.();
    }
  }

  return <ConfirmSheet {...sheetProps} isLoading={isWriting} onConfirm={confirmRequest} />;
}
