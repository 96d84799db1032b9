import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CallRow } from '@/components/calls/CallRow';
import { NoCallsState } from '@/components/calls/NoCallsState';
import { Section } from '@/components/layout/Section';
import { DividedList } from '@/components/lists/DividedList';
import { useIsDownloading } from '@/hooks/data/useIsDownloading';
import { useToday } from '@/hooks/dates/useNow';
import { useAppSelector } from '@/hooks/useAppSelector';
import { toDayKey } from '@/lib/dates/dayKeys';
import { formatRelativeDay } from '@/lib/dates/formatting';
import { selectHomeCalls } from '@/store/calls/selectors';
import { selectCalls } from '@/store/records/selectors';

/** Renders nothing when every call is hidden, because a notice would itself be a reminder. */
export function RecentCallsSection(): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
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
      <DividedList>
        {calls.map((call) => {
          const day = toDayKey(call.occurred_at);
          return (
            <CallRow
              key={call.id}
              call={call}
              dayLabel={day === today ? undefined : formatRelativeDay(day, today)}
              onPress={() => navigation.navigate('CallDetail', { callId: call.id })}
            />
          );
        })}
      </DividedList>
    </Section>
  );
}
