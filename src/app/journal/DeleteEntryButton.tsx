import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { DeleteRecordSheet } from '@/components/sheets/DeleteRecordSheet';
import type { JournalEntryHeader } from '@/lib/journal/entryHeader';

type DeleteEntryButtonProps = { header: JournalEntryHeader; onDeleted: () => void };

export function DeleteEntryButton({ header, onDeleted }: DeleteEntryButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label="Delete"
        aria-label="Delete entry"
        icon="trash-outline"
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      <DeleteRecordSheet
        isVisible={isConfirming}
        recordType="journal_entries"
        record={header}
        onDeleted={onDeleted}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
