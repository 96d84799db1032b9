import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { Inset } from '@/components/layout/Inset';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { ShiftReminderSwitch } from '@/components/notifications/ShiftReminderSwitch';
import { useIsDownloading } from '@/hooks/data/useIsDownloading';
import { useSyncRefresh } from '@/hooks/data/useSyncRefresh';
import { useAppSelector } from '@/hooks/useAppSelector';
import type { DayKey } from '@/lib/dates/dayKeys';
import { selectIsOffline } from '@/store/connectivity/slice';
import { selectShifts } from '@/store/records/selectors';

import { AddShiftsSheet } from './AddShiftsSheet';
import { DaySheet } from './calendar/DaySheet';
import { MonthCalendar } from './calendar/MonthCalendar';
import { WeeklyLoadSections } from './load/WeeklyLoadSections';
import { NoShiftsSection } from './NoShiftsSection';

export function ShiftsScreen(): ReactElement {
  const shifts = useAppSelector(selectShifts);
  const isOffline = useAppSelector(selectIsOffline);
  const isDownloading = useIsDownloading();
  const scrollRef = useRef<ScrollView>(null);
  const refresh = useSyncRefresh();
  const [openDay, setOpenDay] = useState<DayKey | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  useScrollToTop(scrollRef);

  return (
    <Screen
      title="Shifts"
      tint="shifts"
      layout="sections"
      scrollRef={scrollRef}
      refresh={refresh}
      actions={
        <IconButton
          icon="add-circle"
          iconSize={34}
          color="primary"
          label="Add shifts"
          onPress={() => setIsAdding(true)}
        />
      }
    >
      {isOffline && (
        <Inset>
          <OfflineBanner message="Your shifts are saved on this phone." />
        </Inset>
      )}
      <Section>
        <MonthCalendar shifts={shifts} onDayPress={setOpenDay} />
      </Section>
      {shifts.length === 0 && <NoShiftsSection title="No shifts yet" />}
      {!isDownloading && <WeeklyLoadSections />}
      <Section>
        <ShiftReminderSwitch />
      </Section>
      {openDay && <DaySheet day={openDay} onClose={() => setOpenDay(null)} />}
      <AddShiftsSheet isVisible={isAdding} onClose={() => setIsAdding(false)} />
    </Screen>
  );
}
