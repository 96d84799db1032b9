import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/controls/Chip';
import { Sheet } from '@/components/sheets/Sheet';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectHomeCalls } from '@/store/calls/selectors';

import { RecentCallList } from './RecentCallList';

export function CallPickerChip(): ReactElement | null {
  const recentCalls = useAppSelector(selectHomeCalls);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);

  if (recentCalls.length === 0) {
    return null;
  }
  return (
    <>
      <Chip label="Pick a call" icon="pulse" size="small" onPress={() => setIsSheetVisible(true)} />
      <Sheet
        title="Which call?"
        description="For an older one, open it under Calls."
        isVisible={isSheetVisible}
        onClose={closeSheet}
      >
        <RecentCallList calls={recentCalls} onSelect={closeSheet} />
      </Sheet>
    </>
  );
}
