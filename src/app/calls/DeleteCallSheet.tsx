import type { ReactElement } from 'react';

import type { Call } from '@/api/generated';
import { useWithdrawalOffer } from '@/app/sharing/useWithdrawalOffer';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { CALL_TYPES } from '@/constants/callTypes';
import { useLocalWrite } from '@/hooks/data/useLocalWrite';
import { useDayAndTime } from '@/hooks/dates/useDayAndTime';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useToast } from '@/hooks/useToast';
import { deleteCall } from '@/store/calls/thunks';

type DeleteCallSheetProps = { call: Call; onClose: () => void; onDeleted?: () => void };

export function DeleteCallSheet({ call, onClose, onDeleted }: DeleteCallSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { isWriting, runWrite } = useLocalWrite();
  const withdrawalOffer = useWithdrawalOffer(call.id);
  const dayAndTime = useDayAndTime(call.occurred_at);
  const callName = `${CALL_TYPES[call.dispatch_type].label} (${dayAndTime})`;

  async function deleteAndClose(): Promise<void> {
    await dispatch(deleteCall(call.id));
    void withdrawalOffer.applyChoice();
    showToast('Call deleted');
    onClose();
    onDeleted?.();
  }

  return (
    <ConfirmSheet
      isVisible
      title="Delete this call?"
      message={`${callName} will be deleted from all your devices, with its vitals, skills, notes, reflection and any companion conversation. This can't be undone.`}
      confirmLabel="Delete"
      isLoading={isWriting}
      onConfirm={() => runWrite(deleteAndClose, "Couldn't delete the call. Try again.")}
      onClose={onClose}
    >
      {withdrawalOffer.switchProps && <SwitchRow {...withdrawalOffer.switchProps} />}
    </ConfirmSheet>
  );
}
