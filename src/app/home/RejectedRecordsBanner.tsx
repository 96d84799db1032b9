import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useAppSelector } from '@/hooks/useAppSelector';
import { formatCount } from '@/lib/text/formatCount';
import { selectFirstRejectedId } from '@/store/sync/selectors';

type RejectedRecordsBannerProps = { rejectedCount: number };

export function RejectedRecordsBanner({ rejectedCount }: RejectedRecordsBannerProps): ReactElement {
  const navigation = useNavigation();
  const callId = useAppSelector((state) => selectFirstRejectedId(state, 'calls'));

  return (
    <Banner
      icon="alert-circle"
      color="danger"
      title={`${formatCount(rejectedCount, 'entry', 'entries')} couldn't be backed up`}
      message="Nothing is lost. Open each marked entry to see what needs changing."
      action={
        callId === undefined
          ? undefined
          : { label: 'Open the call', onPress: () => navigation.navigate('CallDetail', { callId }) }
      }
    />
  );
}
