import { type ReactElement, useState } from 'react';

import type { CheckIn } from '@/api/generated';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useDayAndTime } from '@/hooks/useDayAndTime';
import { useLocalWrite } from '@/hooks/useLocalWrite';
import { useToast } from '@/hooks/useToast';
import { deleteRecord } from '@/store/records/thunks';

type DeleteCheckInButtonProps = { checkIn: CheckIn; onDeleted: () => void };

export function DeleteCheckInButton({ checkIn, onDeleted }: DeleteCheckInButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const dayAndTime = useDayAndTime(checkIn.created_at);
  const { isWriting, runWrite } = useLocalWrite();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteCheckIn(): Promise<void> {
    await dispatch(deleteRecord('check_ins', checkIn.id));
    showToast('Check-in deleted');
    onDeleted();
  }

  return (
    <>
      <Button
        label="Delete check-in"
        icon="trash-outline"
        variant="text"
        color="danger"
        size="medium"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Delete this check-in?"
        message={`This check-in (${dayAndTime}) will be deleted from all your devices. This can't be undone.`}
        confirmLabel="Delete"
        isLoading={isWriting}
        onConfirm={() => runWrite(deleteCheckIn, "Couldn't delete the check-in. Try again.")}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
