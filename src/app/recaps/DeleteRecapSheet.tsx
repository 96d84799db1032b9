import type { ReactElement } from 'react';

import { getErrorMessage, isNotFoundError } from '@/api/errors';
import { type RecapPreview, useDeleteRecapMutation } from '@/api/generated';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useToast } from '@/hooks/useToast';
import { formatWeekRange } from '@/lib/dates/formatting';

type DeleteRecapSheetProps = {
  recap: Pick<RecapPreview, 'id' | 'week_start'>;
  onClose: () => void;
  onDeleted?: () => void;
};

export function DeleteRecapSheet({ recap, onClose, onDeleted }: DeleteRecapSheetProps): ReactElement {
  const showToast = useToast();
  const [deleteRecap, { isLoading }] = useDeleteRecapMutation();

  async function deleteAndClose(): Promise<void> {
    const { error } = await deleteRecap({ recapId: recap.id });
    // 404 means that an earlier request, or another device, has already deleted the recap.
    if (error && !isNotFoundError(error)) {
      showToast(getErrorMessage(error), 'error');
      return;
    }
    showToast('Recap deleted');
    onClose();
    onDeleted?.();
  }

  return (
    <ConfirmSheet
      isVisible
      title="Delete this recap?"
      message={`The recap for ${formatWeekRange(recap.week_start)} will be deleted. Your calls, shifts and check-ins stay. This can't be undone.`}
      confirmLabel="Delete"
      isLoading={isLoading}
      onConfirm={deleteAndClose}
      onClose={onClose}
    />
  );
}
