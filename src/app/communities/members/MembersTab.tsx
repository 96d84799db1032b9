import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Community, type Member, useListMembersQuery } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { AppRefreshControl } from '@/components/layout/AppRefreshControl';
import { Inset } from '@/components/layout/Inset';
import { SECTION_GAP } from '@/constants/spacing';
import { useQueryRefresh } from '@/hooks/data/useQueryRefresh';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectIsOffline } from '@/store/connectivity/slice';

import { InviteSection } from './InviteSection';
import { MemberActions } from './MemberActions';
import { MemberRow } from './MemberRow';
import { RemovedMembersSection } from './RemovedMembersSection';

type MembersTabProps = { community: Community };

export function MembersTab({ community }: MembersTabProps): ReactElement {
  const membersQuery = useListMembersQuery({ communityId: community.id });
  const { isRefreshing, onRefresh } = useQueryRefresh(membersQuery);
  const isOffline = useAppSelector(selectIsOffline);
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);

  const header = (
    <View style={styles.header}>
      {isOffline && (
        <Inset>
          <OfflineBanner message="This list may be out of date." />
        </Inset>
      )}
      {community.join_code !== null && <InviteSection community={community} joinCode={community.join_code} />}
    </View>
  );
  const footer = community.is_admin ? (
    <RemovedMembersSection communityId={community.id} />
  ) : (
    <Inset>
      <AppText variant="caption" color="textSecondary" align="center">
        To invite someone, ask the admin.
      </AppText>
    </Inset>
  );

  return (
    <>
      <QueryBoundary query={membersQuery} subject="members">
        {(members) => (
          <FlashList
            data={members}
            keyExtractor={({ profile }) => profile.id}
            renderItem={({ item, index }) => (
              <MemberRow member={item} hasDivider={index > 0} onSelect={setSelectedMember} />
            )}
            ListHeaderComponent={header}
            ListFooterComponent={<View style={styles.footer}>{footer}</View>}
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={<AppRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
          />
        )}
      </QueryBoundary>
      <MemberActions community={community} member={selectedMember} onClose={() => setSelectedMember(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SECTION_GAP, paddingBottom: SECTION_GAP },
  footer: { paddingVertical: SECTION_GAP },
});
