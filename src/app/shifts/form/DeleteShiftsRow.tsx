import { type ReactElement, useState } from 'react';

import type { Shift } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/lists/ListRow';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useLocalWrite } from '@/hooks/data/useLocalWrite';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useToast } from '@/hooks/useToast';
import { formatCount } from '@/lib/text/formatCount';
import { deleteRecords } from '@/store/records/thunks';

type DeleteShiftsRowProps = {
  title: string;
  /** Names the shifts in the confirmation, as the object of "This deletes". */
  description: string;
  shifts: readonly Shift[];
  onDeleted: () => void;
};

export function DeleteShiftsRow({
  title,
  description,
  shifts,
  onDeleted,
}: DeleteShiftsRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { runWrite } = useLocalWrite();
  const [isConfirming, setIsConfirming] = useState(false);
  const shiftIds = shifts.map((shift) => shift.id);
  const countText = formatCount(shifts.length, 'shift');

  async function deleteShifts(): Promise<void> {
    setIsConfirming(false);
    if (await runWrite(() => dispatch(deleteRecords('shifts', shiftIds)), "Couldn't delete. Try again.")) {
      showToast(`${countText} deleted`);
      onDeleted();
    }
  }

  return (
    <>
      <ListRow
        title={title}
        titleColor="danger"
        leading={<Icon name="trash-outline" color="danger" />}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`${title}?`}
        message={`This deletes ${description}. Your calls stay in your logbook.`}
        confirmLabel={`Delete ${countText}`}
        onConfirm={deleteShifts}
      />
    </>
  );
}
