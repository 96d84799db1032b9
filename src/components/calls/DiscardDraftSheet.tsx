import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { type CallDraft, isEditDraft } from '@/lib/calls/callDraft';
import { formatDraftTitle } from '@/lib/calls/summarizeDraft';
import { callDraftRemoved } from '@/store/callDrafts/slice';

type DiscardDraftSheetProps = { draft: CallDraft; onClose: () => void; onDiscarded?: () => void };

export function DiscardDraftSheet({ draft, onClose, onDiscarded }: DiscardDraftSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const consequence = isEditDraft(draft) ? 'The saved call stays as it was.' : "This can't be undone.";

  function discardDraft(): void {
    dispatch(callDraftRemoved(draft.id));
    onClose();
    onDiscarded?.();
  }

  return (
    <ConfirmSheet
      isVisible
      title="Discard this draft?"
      message={`“${formatDraftTitle(draft)}” will be removed from this phone. ${consequence}`}
      confirmLabel="Discard"
      cancelLabel="Keep it"
      onConfirm={discardDraft}
      onClose={onClose}
    />
  );
}
