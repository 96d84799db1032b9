import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/sheets/ActionSheet';

type AddShiftsSheetProps = { isVisible: boolean; onClose: () => void };

export function AddShiftsSheet({ isVisible, onClose }: AddShiftsSheetProps): ReactElement {
  const navigation = useNavigation();

  return (
    <ActionSheet
      isVisible={isVisible}
      onClose={onClose}
      title="Add to your calendar"
      actions={[
        { label: 'One shift', icon: 'today-outline', onPress: () => navigation.navigate('ShiftForm') },
        { label: 'A repeating rotation', icon: 'repeat', onPress: () => navigation.navigate('Rotation') },
      ]}
    />
  );
}
