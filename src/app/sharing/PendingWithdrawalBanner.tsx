import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useAppSelector } from '@/hooks/useAppSelector';
import { formatCount } from '@/lib/text/formatCount';
import { selectQueuedWithdrawals } from '@/store/sharing/withdrawalQueueSlice';

/** Warns that signing out erases the withdrawal queue. Renders nothing while the queue is empty. */
export function PendingWithdrawalBanner(): ReactElement | null {
  const callCount = useAppSelector(selectQueuedWithdrawals).length;

  if (callCount === 0) {
    return null;
  }
  return (
    <Banner
      icon="people-outline"
      color="warning"
      title={`${formatCount(callCount, 'deleted call')} may still be shared`}
      message="If you sign out before this phone has signal, any posts stay up."
    />
  );
}
