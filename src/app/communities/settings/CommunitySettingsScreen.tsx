import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { Heading } from '@/components/Heading';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { SPACING } from '@/constants/spacing';
import { summarizeCommunity } from '@/lib/communities/formatting';

import { useCommunityQuery } from '../useCommunityQuery';
import { AdminCard } from './AdminCard';
import { ExitCard } from './ExitCard';
import { MuteCard } from './MuteCard';

type CommunitySettingsScreenProps = StaticScreenProps<{ communityId: string }>;

export function CommunitySettingsScreen({ route }: CommunitySettingsScreenProps): ReactElement {
  const communityQuery = useCommunityQuery(route.params.communityId);

  return (
    <Screen title="Community" leading="back" tint="crew">
      <QueryBoundary query={communityQuery} subject="this community">
        {(community) => (
          <>
            <ConnectionBanner message="Changes here need a connection." />
            <Row gap="md" style={styles.summary}>
              <Avatar id={community.id} name={community.name} size={48} shape="square" />
              <View style={styles.name}>
                <Heading title={community.name} description={summarizeCommunity(community)} />
              </View>
            </Row>
            <MuteCard community={community} />
            {community.is_admin && <AdminCard community={community} />}
            <ExitCard community={community} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: SPACING.sm },
  name: { flex: 1 },
});
