import { type ReactElement, useState } from 'react';

import type { CheckIn } from '@/api/generated';
import { Button } from '@/components/controls/Button';
import { DeleteRecordSheet } from '@/components/sheets/DeleteRecordSheet';

type DeleteCheckInButtonProps = { checkIn: CheckIn; onDeleted: () => void };

export function DeleteCheckInButton({ checkIn, onDeleted }: DeleteCheckInButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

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
      <DeleteRecordSheet
        isVisible={isConfirming}
        recordType="check_ins"
        record={checkIn}
        onDeleted={onDeleted}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
