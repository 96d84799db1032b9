import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { PushPayload } from '@/api/generated';
import { useServices } from '@/hooks/useServices';

const SHEET_ROUTE_NAMES = ['CheckIn', 'FollowUp'];

/** Opens the thread of a push that the user opened. A push that only arrives is ignored. */
export function usePushNavigation(): void {
  const navigation = useNavigation();
  const { push } = useServices();

  useEffect(() => {
    let pendingPush: PushPayload | null = null;

    /**
     * Waits until no sheet route is open. Closing the sheet would lose its input, and iOS presents a route above
     * a sheet as a native modal, which would cover the app lock.
     */
    function openPendingPush(): void {
      const hasSheetRoute = navigation
        .getState()
        ?.routes.some(({ name }) => SHEET_ROUTE_NAMES.includes(name));
      if (pendingPush === null || hasSheetRoute) {
        return;
      }
      const { type, channel_id: channelId } = pendingPush;
      pendingPush = null;
      if (type === 'community_message') {
        navigation.navigate('Community', { communityId: channelId, tab: 'chat' });
      } else {
        navigation.navigate('SupportThread', { requestId: channelId });
      }
    }

    const unsubscribeFromState = navigation.addListener('state', openPendingPush);
    const unsubscribeFromPushes = push.onReceive(({ payload, isOpened }) => {
      if (isOpened) {
        pendingPush = payload;
        openPendingPush();
      }
    });
    return () => {
      unsubscribeFromState();
      unsubscribeFromPushes();
    };
  }, [navigation, push]);
}
