import { type ReactElement, useState } from 'react';

import type { SupportRequest } from '@/api/generated';
import { Banner } from '@/components/Banner';
import { ChannelChat } from '@/components/channel/ChannelChat';
import { Screen } from '@/components/Screen';
import {
  describeEmptyThread,
  describeRouting,
  describeThreadPrivacy,
  getPeerName,
  getPeerRoleLabel,
} from '@/lib/support/formatting';
import { hasEnded } from '@/lib/support/requestStates';

import { EndedThreadBanner } from './EndedThreadBanner';
import { type EndAction, EndRequestSheet } from './EndRequestSheet';
import { SendCrisisResourcesChip } from './SendCrisisResourcesChip';
import { ThreadMenu } from './ThreadMenu';

type SupportThreadProps = { request: SupportRequest; onRefused: () => void };

export function SupportThread({ request, onRefused }: SupportThreadProps): ReactElement {
  const [actionToConfirm, setActionToConfirm] = useState<EndAction | null>(null);
  const title = getPeerName(request) ?? 'Your request';

  const header = (
    <>
      <Banner
        icon={request.anonymous ? 'eye-off' : 'lock-closed'}
        color="wellness"
        {...describeThreadPrivacy(request)}
      />
      {request.state === 'open' && (
        <Banner
          icon="hourglass"
          color="crew"
          title="Waiting for a supporter"
          message={describeRouting(request.preferred_supporter)}
        />
      )}
    </>
  );

  return (
    <Screen
      title={title}
      subtitle={request.is_requester && request.anonymous ? "You're anonymous" : getPeerRoleLabel(request)}
      leading="back"
      tint="crew"
      layout="fixed"
      actions={<ThreadMenu request={request} title={title} onSelectAction={setActionToConfirm} />}
    >
      <ChannelChat
        channelId={request.id}
        peerName={title}
        header={header}
        emptyState={describeEmptyThread(request)}
        composerAccessory={!request.is_requester && <SendCrisisResourcesChip channelId={request.id} />}
        readOnlyNotice={hasEnded(request) && <EndedThreadBanner request={request} />}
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
