import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { type Community, useListReportsQuery } from '@/api/generated';
import { IconTile } from '@/components/IconTile';
import { Card } from '@/components/layout/Card';
import { DividedList } from '@/components/lists/DividedList';
import { ListRow } from '@/components/lists/ListRow';

import { EditCommunitySheet } from './EditCommunitySheet';

type AdminCardProps = { community: Community };

export function AdminCard({ community }: AdminCardProps): ReactElement {
  const communityId = community.id;
  const navigation = useNavigation();
  const { data: reports = [] } = useListReportsQuery({ communityId });
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Card isCompact>
      <DividedList>
        <ListRow
          title="Edit community"
          subtitle="Its name and who it's for"
          leading={<IconTile icon="create-outline" />}
          onPress={() => setIsEditing(true)}
        />
        <ListRow
          title="Manage members"
          subtitle="Invite, remove or choose a new admin"
          leading={<IconTile icon="people-outline" />}
          onPress={() => navigation.navigate('Community', { communityId, tab: 'members' }, { pop: true })}
        />
        <ListRow
          title="Reports"
          subtitle="What members have flagged"
          value={reports.length > 0 ? `${reports.length} open` : undefined}
          leading={<IconTile icon="flag-outline" />}
          onPress={() => navigation.navigate('CommunityReports', { communityId })}
        />
      </DividedList>
      <EditCommunitySheet community={community} isVisible={isEditing} onClose={() => setIsEditing(false)} />
    </Card>
  );
}
