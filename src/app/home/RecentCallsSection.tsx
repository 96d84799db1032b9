import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CallRows } from '@/components/calls/CallRows';
import { NoCallsState } from '@/components/calls/NoCallsState';
import { Section } from '@/components/layout/Section';
import { useIsDownloading } from '@/hooks/data/useIsDownloading';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectHomeCalls } from '@/store/calls/selectors';
import { selectCalls } from '@/store/records/selectors';

/** Renders nothing when every call is hidden, because a notice would itself be a reminder. */
export function RecentCallsSection(): ReactElement | null {
  const navigation = useNavigation();
  const calls = useAppSelector(selectHomeCalls);
  const isLogbookEmpty = useAppSelector((state) => selectCalls(state).length === 0);
  // The first download delivers the oldest calls first, so until it ends the newest ones are missing.
  const isDownloading = useIsDownloading();

  if (isLogbookEmpty || isDownloading) {
    return <NoCallsState />;
  }
  if (calls.length === 0) {
    return null;
  }
  return (
    <Section
      color="calls"
      icon="pulse"
      title={calls.length === 1 ? 'Last call' : `Last ${calls.length} calls`}
      action={{
        label: 'See all',
        'aria-label': 'See all calls',
        onPress: () => navigation.navigate('Tabs', { screen: 'Calls', params: { segment: 'myCalls' } }),
      }}
      isCompact
    >
      <CallRows calls={calls} onSelect={(callId) => navigation.navigate('CallDetail', { callId })} />
    </Section>
  );
}
