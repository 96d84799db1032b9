import { type ReactElement, useState } from 'react';

import type { SupportRequest } from '@/api/generated';
import { ChannelChat } from '@/components/channel/ChannelChat';
import { ChannelNotice } from '@/components/channel/ChannelNotice';
import { Screen } from '@/components/layout/Screen';
import {
  describeEmptyThread,
  describeThreadPrivacy,
  getPeerName,
  getThreadSubtitle,
} from '@/lib/support/formatting';
import { hasEnded } from '@/lib/support/requestStates';

import { EndedThreadFooter } from './EndedThreadFooter';
import { type EndAction, EndRequestSheet } from './EndRequestSheet';
import { SendCrisisResourcesChip } from './SendCrisisResourcesChip';
import { ThreadMenu } from './ThreadMenu';

type SupportThreadProps = { request: SupportRequest; onRefused: () => void };

export function SupportThread({ request, onRefused }: SupportThreadProps): ReactElement {
  const [actionToConfirm, setActionToConfirm] = useState<EndAction | null>(null);
  const title = getPeerName(request) ?? 'Your request';

  const composerAccessory = request.is_requester ? (
    request.state === 'open' && <ChannelNotice>Waiting for a supporter. It can take hours.</ChannelNotice>
  ) : (
    <SendCrisisResourcesChip channelId={request.id} />
  );

  return (
    <Screen
      title={title}
      subtitle={getThreadSubtitle(request)}
      leading="back"
      tint="crew"
      layout="fixed"
      actions={<ThreadMenu request={request} title={title} onSelectAction={setActionToConfirm} />}
    >
      <ChannelChat
        channelId={request.id}
        activity={request}
        peerName={title}
        isCrisisMatchingEnabled={request.is_requester}
        header={<ChannelNotice>{describeThreadPrivacy(request)}</ChannelNotice>}
        emptyState={describeEmptyThread(request)}
        composerAccessory={composerAccessory}
        readOnlyNotice={hasEnded(request) && <EndedThreadFooter request={request} />}
        onBlockPeer={request.state === 'accepted' ? () => setActionToConfirm('block') : undefined}
        onRefused={onRefused}
      />
      {actionToConfirm && (
        <EndRequestSheet
          requestId={request.id}
          action={actionToConfirm}
          onClose={() => setActionToConfirm(null)}
        />
      )}
    </Screen>
  );
}
