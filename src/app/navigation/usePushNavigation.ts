import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import type { ReceivedPush } from '@/services/push';

const SHEET_ROUTE_NAMES = ['CheckIn', 'FollowUp'];

/** Opens the thread of a push that the user opened. The socket already delivers what a mere arrival announces. */
export function usePushNavigation(): void {
  const navigation = useNavigation();
  const { push } = useServices();

  useEffect(() => {
    /** iOS presents a route above a sheet as a native modal, which would cover the app lock. */
    function closeSheetRoutes(): void {
      const sheetRoutes = navigation
        .getState()
        ?.routes.filter(({ name }) => SHEET_ROUTE_NAMES.includes(name));
      if (sheetRoutes?.length) {
        navigation.dispatch(StackActions.pop(sheetRoutes.length));
      }
    }

    function openThread({ payload, isOpened }: ReceivedPush): void {
      if (!isOpened) {
        return;
      }
      closeSheetRoutes();
      if (payload.type === 'community_message') {
        navigation.navigate('Community', { communityId: payload.channel_id, tab: 'chat' });
      } else {
        navigation.navigate('SupportThread', { requestId: payload.channel_id });
      }
    }

    return push.onReceive(openThread);
  }, [navigation, push]);
}
