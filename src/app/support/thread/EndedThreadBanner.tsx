import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { SupportRequest } from '@/api/generated';
import { Banner } from '@/components/Banner';

type EndedThreadBannerProps = { request: SupportRequest };

export function EndedThreadBanner({ request }: EndedThreadBannerProps): ReactElement {
  const navigation = useNavigation();

  function startNewRequest(): void {
    navigation.dispatch(StackActions.replace('SupportRequest', { kind: request.kind, isAnonymous: true }));
  }

  return (
    <Banner
      icon="lock-closed"
      color="textSecondary"
      title={request.state === 'closed' ? 'This conversation is closed' : 'You canceled this request'}
      message="No one can write here anymore."
      action={request.is_requester ? { label: 'Start a new request', onPress: startNewRequest } : undefined}
    />
  );
}
