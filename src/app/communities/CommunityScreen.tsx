import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';

import type { Community } from '@/api/generated';
import { ShareCallButton } from '@/app/sharing/feed/ShareCallButton';
import { SharedCallsTab } from '@/app/sharing/feed/SharedCallsTab';
import { IconButton } from '@/components/controls/IconButton';
import type { Option } from '@/components/controls/option';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { formatCount } from '@/lib/text/formatCount';

import { ChatTab } from './ChatTab';
import { MembersTab } from './members/MembersTab';
import { ReportsBanner } from './reports/ReportsBanner';
import { useCommunityQuery } from './useCommunityQuery';

type CommunityTab = 'chat' | 'sharedCalls' | 'members';
type CommunityScreenProps = StaticScreenProps<{ communityId: string; tab?: CommunityTab }>;

const TABS: readonly (Option<CommunityTab> & { Component: ComponentType<{ community: Community }> })[] = [
  { value: 'chat', label: 'Chat', Component: ChatTab },
  { value: 'sharedCalls', label: 'Shared calls', Component: SharedCallsTab },
  { value: 'members', label: 'Members', Component: MembersTab },
];

export function CommunityScreen({ route }: CommunityScreenProps): ReactElement {
  const { communityId, tab = 'chat' } = route.params;
  const navigation = useNavigation();
  const communityQuery = useCommunityQuery(communityId);
  const community = communityQuery.data;
  const Tab = TABS.find(({ value }) => value === tab)?.Component ?? ChatTab;

  return (
    <Screen
      title={community?.name ?? 'Community'}
      subtitle={community && formatCount(community.member_count, 'member')}
      leading="back"
      tint="crew"
      layout="fixed"
      actions={
        <IconButton
          icon="ellipsis-vertical"
          iconSize={20}
          label="Community settings"
          onPress={() => navigation.navigate('CommunitySettings', { communityId })}
        />
      }
      subheader={
        <>
          <SegmentedControl
            label="Community sections"
            options={TABS}
            value={tab}
            onChange={(value) => navigation.dispatch(CommonActions.setParams({ tab: value }))}
          />
          {community?.is_admin && <ReportsBanner communityId={communityId} />}
        </>
      }
      footer={community && tab === 'sharedCalls' && <ShareCallButton communityId={communityId} />}
    >
      <QueryBoundary query={communityQuery} subject="this community">
        {(loadedCommunity) => <Tab key={communityId} community={loadedCommunity} />}
      </QueryBoundary>
    </Screen>
  );
}
