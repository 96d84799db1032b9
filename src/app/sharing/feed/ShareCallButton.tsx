import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { CallPickerSheet } from '@/components/calls/CallPickerSheet';
import { Button } from '@/components/controls/Button';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectRecentCalls } from '@/store/calls/selectors';

type ShareCallButtonProps = { communityId: string };

export function ShareCallButton({ communityId }: ShareCallButtonProps): ReactElement {
  const navigation = useNavigation();
  const recentCalls = useAppSelector(selectRecentCalls);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasCalls = recentCalls.length > 0;

  function openCallList(): void {
    setIsSheetVisible(false);
    navigation.navigate('Tabs', { screen: 'Calls', params: { segment: 'myCalls' } }, { pop: true });
  }

  return (
    <>
      <Button label="Share a call" icon="add" onPress={() => setIsSheetVisible(true)} />
      <CallPickerSheet
        isVisible={isSheetVisible}
        title={hasCalls ? 'Which call?' : 'No recent calls'}
        description={
          hasCalls ? 'You preview it before it is posted.' : 'Log a call, and you can share it from here.'
        }
        footer={<Button label="Go to my calls" variant="secondary" size="medium" onPress={openCallList} />}
        calls={recentCalls}
        onSelect={(callId) => navigation.navigate('SharePreview', { callId, communityId })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
