import type { ReactElement } from 'react';

import { useLocalWrite } from '@/hooks/data/useLocalWrite';
import { useDayAndTime } from '@/hooks/dates/useDayAndTime';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useToast } from '@/hooks/useToast';
import { deleteRecord } from '@/store/records/thunks';

import { ConfirmSheet } from './ConfirmSheet';

const RECORD_LABELS = { check_ins: 'Check-in', journal_entries: 'Entry' };

type DeleteRecordSheetProps = {
  isVisible: boolean;
  recordType: keyof typeof RECORD_LABELS;
  record: { id: string; created_at: string };
  onDeleted: () => void;
  onClose: () => void;
};

export function DeleteRecordSheet({
  recordType,
  record,
  onDeleted,
  ...sheetProps
}: DeleteRecordSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const dayAndTime = useDayAndTime(record.created_at);
  const { isWriting, runWrite } = useLocalWrite();
  const label = RECORD_LABELS[recordType];
  const noun = label.toLowerCase();

  async function deleteAndNotify(): Promise<void> {
    await dispatch(deleteRecord(recordType, record.id));
    showToast(`${label} deleted`);
    onDeleted();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={`Delete this ${noun}?`}
      message={`This ${noun} (${dayAndTime}) will be deleted from all your devices. This can't be undone.`}
      confirmLabel="Delete"
      isLoading={isWriting}
      onConfirm={() => runWrite(deleteAndNotify, `Couldn't delete the ${noun}. Try again.`)}
    />
  );
}
