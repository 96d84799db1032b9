import type { ReactElement } from 'react';

import type { Community } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { ChannelChat } from '@/components/channel/ChannelChat';

import { useCloseCommunity } from './useCloseCommunity';

type ChatTabProps = { community: Community };

export function ChatTab({ community }: ChatTabProps): ReactElement {
  const { handleAccessLost } = useCloseCommunity(community.id);

  return (
    <ChannelChat
      channelId={community.id}
      canModerate={community.is_admin}
      header={
        <AppText variant="caption" color="textSecondary" align="center">
          Current and future members can read this.
        </AppText>
      }
      emptyState={{
        title: 'No messages yet',
        message: 'Say hello. This phone checks each message for patient info before it goes out.',
      }}
      onRefused={handleAccessLost}
    />
  );
}
