import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CheckInButton } from '@/app/checkIn/CheckInButton';
import { HomeCompanionSection } from '@/app/companion/HomeCompanionSection';
import { DueFollowUpSections } from '@/app/followUps/DueFollowUpSections';
import { HomeShiftSections } from '@/app/shifts/home/HomeShiftSections';
import { ThisWeekSection } from '@/app/wellness/ThisWeekSection';
import { CallDraftList } from '@/components/calls/CallDraftList';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { IconButton } from '@/components/controls/IconButton';
import { Screen } from '@/components/layout/Screen';
import { useSyncRefresh } from '@/hooks/data/useSyncRefresh';
import { useNow } from '@/hooks/dates/useNow';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { toDayKey } from '@/lib/dates/dayKeys';
import { formatLongDay } from '@/lib/dates/formatting';
import { formatGreeting } from '@/lib/home/formatGreeting';
import { selectUser } from '@/store/session/selectors';

import { RecentCallsSection } from './RecentCallsSection';
import { SyncBanner } from './SyncBanner';
import { SyncStatusLine } from './SyncStatusLine';
import { TimeZoneOffer } from './TimeZoneOffer';

/** The number of characters that fit on one line beside the header's buttons. */
const MAX_GREETING_LENGTHS = { narrow: 11, regular: 16 };

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const user = useAppSelector(selectUser);
  const maxGreetingLength = MAX_GREETING_LENGTHS[useIsNarrowWindow() ? 'narrow' : 'regular'];
  const refresh = useSyncRefresh();

  return (
    <Screen
      overline={formatLongDay(toDayKey(now))}
      title={formatGreeting(user?.display_name, now, maxGreetingLength)}
      actions={
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
      tint="home"
      layout="sections"
      refresh={refresh}
      footer={
        <ButtonRow>
          <CheckInButton variant="secondary" />
          <Button label="Log call" icon="add" onPress={() => navigation.navigate('LogCall')} />
        </ButtonRow>
      }
    >
      <SyncBanner />
      <TimeZoneOffer />
      <HomeShiftSections />
      <CallDraftList />
      <DueFollowUpSections />
      <RecentCallsSection />
      <ThisWeekSection />
      <HomeCompanionSection />
      <SyncStatusLine />
    </Screen>
  );
}
