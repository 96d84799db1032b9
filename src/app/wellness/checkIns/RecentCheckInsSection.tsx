import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Section } from '@/components/layout/Section';
import { DividedList } from '@/components/lists/DividedList';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectCheckIns } from '@/store/records/selectors';

import { CheckInHistoryRow } from './CheckInHistoryRow';

const RECENT_CHECK_IN_COUNT = 3;

export function RecentCheckInsSection(): ReactElement {
  const navigation = useNavigation();
  const checkIns = useAppSelector(selectCheckIns);

  return (
    <Section
      icon="happy"
      title="Check-ins"
      action={{
        label: 'All check-ins',
        color: 'primary',
        onPress: () => navigation.navigate('CheckInHistory'),
      }}
      isCompact
    >
      <DividedList>
        {checkIns.slice(0, RECENT_CHECK_IN_COUNT).map((checkIn) => (
          <CheckInHistoryRow key={checkIn.id} checkIn={checkIn} />
        ))}
      </DividedList>
    </Section>
  );
}
