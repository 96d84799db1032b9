import type { ReactElement } from 'react';

import type { Community } from '@/api/generated';
import { ChannelChat } from '@/components/channel/ChannelChat';
import { ChannelNotice } from '@/components/channel/ChannelNotice';

import { useCloseCommunity } from './useCloseCommunity';
import { useListedCommunity } from './useListedCommunity';

type ChatTabProps = { community: Community };

export function ChatTab({ community }: ChatTabProps): ReactElement {
  const listedCommunity = useListedCommunity(community.id);
  const { handleAccessLost } = useCloseCommunity(community.id);

  return (
    <ChannelChat
      channelId={community.id}
      activity={listedCommunity ?? community}
      canModerate={community.is_admin}
      header={<ChannelNotice>Current and future members can read this.</ChannelNotice>}
      emptyState={{
        title: 'No messages yet',
        message: 'Say hello. This phone checks each message for patient info before it goes out.',
      }}
      onRefused={handleAccessLost}
    />
  );
}
