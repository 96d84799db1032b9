import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import type { NotificationTarget } from '@/lib/notifications/localNotifications';

import { usePushNavigation } from './usePushNavigation';

type NotificationTapHandlerProps = { children: ReactNode };

/** Opens the screen of a tapped notification. It wraps the tabs, so a tap waits until an account is open. */
export function NotificationTapHandler({ children }: NotificationTapHandlerProps): ReactElement {
  const navigation = useNavigation();
  const { notifications } = useServices();
  usePushNavigation();

  useEffect(() => {
    function openTarget(target: NotificationTarget): void {
      if (target.kind === 'endOfShift') {
        // merge preserves the params of a check-in that is already open.
        navigation.navigate('CheckIn', undefined, { merge: true });
      } else {
        navigation.navigate('FollowUp', { callId: target.callId });
      }
    }

    return notifications.subscribeToTaps(openTarget);
  }, [navigation, notifications]);

  return <>{children}</>;
}
