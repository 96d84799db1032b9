import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { SupportRequest } from '@/api/generated';
import { ChannelNotice } from '@/components/channel/ChannelNotice';
import { Button } from '@/components/controls/Button';

import { UnsentDraftCard } from './UnsentDraftCard';

type EndedThreadFooterProps = { request: SupportRequest };

export function EndedThreadFooter({ request }: EndedThreadFooterProps): ReactElement {
  const navigation = useNavigation();

  function startNewRequest(): void {
    navigation.dispatch(StackActions.replace('SupportRequest', { kind: request.kind, isAnonymous: true }));
  }

  return (
    <>
      <UnsentDraftCard channelId={request.id} />
      <ChannelNotice>
        {request.state === 'closed' ? 'This conversation is closed' : 'You canceled this request'}
      </ChannelNotice>
      {request.is_requester && (
        <Button label="Start a new request" variant="secondary" size="medium" onPress={startNewRequest} />
      )}
    </>
  );
}
