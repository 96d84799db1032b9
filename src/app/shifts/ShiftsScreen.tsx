import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Inset } from '@/components/Inset';
import { ShiftReminderSwitch } from '@/components/notifications/ShiftReminderSwitch';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useIsDownloading } from '@/hooks/useIsDownloading';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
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
