import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { CallPickerSheet } from '@/components/calls/CallPickerSheet';
import { Chip } from '@/components/controls/Chip';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectRecentCalls } from '@/store/calls/selectors';

export function CallPickerChip(): ReactElement | null {
  const navigation = useNavigation();
  const recentCalls = useAppSelector(selectRecentCalls);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (recentCalls.length === 0) {
    return null;
  }
  return (
    <>
      <Chip label="Pick a call" icon="pulse" size="small" onPress={() => setIsSheetVisible(true)} />
      <CallPickerSheet
        title="Which call?"
        description="For an older one, open it under Calls."
        isVisible={isSheetVisible}
        calls={recentCalls}
        onSelect={(callId) => navigation.navigate('Companion', { callId })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
