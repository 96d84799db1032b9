import { type ComponentProps, useState } from 'react';

import { useListCallSharesQuery } from '@/api/generated';
import type { SwitchRow } from '@/components/lists/SwitchRow';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useToast } from '@/hooks/useToast';
import { describeWithdrawal } from '@/lib/sharing/describeWithdrawal';
import { withdrawPosts } from '@/store/sharing/thunks';

type WithdrawalOffer = {
  /** Null once the server has confirmed that the call has no posts. */
  switchProps: ComponentProps<typeof SwitchRow> | null;
  /** Call after the deletion has committed. Never rejects. */
  applyChoice: () => Promise<void>;
};

/** The offer to withdraw a call's posts together with its deletion, which never waits for the network. */
export function useWithdrawalOffer(callId: string): WithdrawalOffer {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [shouldWithdraw, setShouldWithdraw] = useState(true);
  const { data, isFetching, isError } = useListCallSharesQuery(
    { callId },
    { refetchOnMountOrArgChange: true },
  );
  // A cached list can lack a post from another device.
  const shares = isFetching || isError ? undefined : data;
  const isOffered = shares?.length !== 0;

  async function applyChoice(): Promise<void> {
    if (!isOffered || !shouldWithdraw) {
      return;
    }
    const isWithdrawn = await dispatch(withdrawPosts(callId));
    // Without shares, the offer has already said that the withdrawal waits for a connection.
    if (!isWithdrawn && shares) {
      showToast('The shared copy is still up. Tailboard will keep trying to withdraw it.', 'error');
    }
  }

  return {
    switchProps: isOffered
      ? { ...describeWithdrawal(shares, shouldWithdraw), value: shouldWithdraw, onChange: setShouldWithdraw }
      : null,
    applyChoice,
  };
}
