import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import type { ReceivedPush } from '@/services/push';

/** Opens the thread of a push that the user opened. The socket already delivers what a mere arrival announces. */
export function usePushNavigation(): void {
  const navigation = useNavigation();
  const { push } = useServices();

  useEffect(() => {
    function openThread({ payload, isOpened }: ReceivedPush): void {
      if (!isOpened) {
        return;
      }
      if (payload.type === 'community_message') {
        navigation.navigate('Community', { communityId: payload.channel_id, tab: 'chat' });
      } else {
        navigation.navigate('SupportThread', { requestId: payload.channel_id });
      }
    }

    return push.onReceive(openThread);
  }, [navigation, push]);
}
