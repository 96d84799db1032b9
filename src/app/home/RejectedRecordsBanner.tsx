import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Action } from '@/components/action';
import { Banner } from '@/components/Banner';
import { useAppSelector } from '@/hooks/useAppSelector';
import { formatCount } from '@/lib/text/formatCount';
import { selectFirstRejectedId } from '@/store/sync/selectors';

type RejectedRecordsBannerProps = { rejectedCount: number };

export function RejectedRecordsBanner({ rejectedCount }: RejectedRecordsBannerProps): ReactElement {
  const navigation = useNavigation();
  const callId = useAppSelector((state) => selectFirstRejectedId(state, 'calls'));
  const shiftId = useAppSelector((state) => selectFirstRejectedId(state, 'shifts'));

  function getOpenAction(): Action | undefined {
    if (callId !== undefined) {
      return { label: 'Open the call', onPress: () => navigation.navigate('CallDetail', { callId }) };
    }
    if (shiftId !== undefined) {
      return { label: 'Open the shift', onPress: () => navigation.navigate('ShiftForm', { shiftId }) };
    }
    return undefined;
  }

  return (
    <Banner
      icon="alert-circle"
      color="danger"
      title={`${formatCount(rejectedCount, 'entry', 'entries')} couldn't be backed up`}
      message="Nothing is lost. Open each marked entry to see what needs changing."
      action={getOpenAction()}
    />
  );
}
