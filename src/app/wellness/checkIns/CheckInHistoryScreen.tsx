import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import type { CheckIn } from '@/api/generated';
import { CheckInButton } from '@/app/checkIn/CheckInButton';
import { Screen } from '@/components/layout/Screen';
import { SectionBand } from '@/components/layout/SectionBand';
import { RecordList } from '@/components/lists/RecordList';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectCheckIns } from '@/store/records/selectors';

import { CheckInHistoryRow } from './CheckInHistoryRow';
import { NoCheckInsSection } from './NoCheckInsSection';

function renderRow({ item }: ListRenderItemInfo<CheckIn>): ReactElement {
  return (
    <SectionBand>
      <CheckInHistoryRow checkIn={item} />
    </SectionBand>
  );
}

export function CheckInHistoryScreen(): ReactElement {
  const checkIns = useAppSelector(selectCheckIns);

  return (
    <Screen
      title="Check-ins"
      subtitle={checkIns.length > 0 ? 'Tap to edit or delete' : undefined}
      leading="back"
      tint="wellness"
      layout="fixed"
      footer={<CheckInButton variant="primary" />}
    >
      <RecordList data={checkIns} renderItem={renderRow} ListEmptyComponent={NoCheckInsSection} />
    </Screen>
  );
}
