import type { ReactElement } from 'react';

import { type RecapPreview, useDeleteRecapMutation } from '@/api/generated';
import { ConfirmRequestSheet } from '@/components/sheets/ConfirmRequestSheet';
import { formatWeekRange } from '@/lib/dates/formatting';

type DeleteRecapSheetProps = {
  recap: Pick<RecapPreview, 'id' | 'week_start'>;
  onClose: () => void;
  onDeleted?: () => void;
};

export function DeleteRecapSheet({ recap, onClose, onDeleted }: DeleteRecapSheetProps): ReactElement {
  const [deleteRecap] = useDeleteRecapMutation();

  return (
    <ConfirmRequestSheet
      isVisible
      title="Delete this recap?"
      message={`The recap for ${formatWeekRange(recap.week_start)} will be deleted. Your calls, shifts and check-ins stay. This can't be undone.`}
      confirmLabel="Delete"
      successMessage="Recap deleted"
      sendRequest={() => deleteRecap({ recapId: recap.id }).unwrap()}
      onSuccess={onDeleted}
      onClose={onClose}
    />
  );
}
