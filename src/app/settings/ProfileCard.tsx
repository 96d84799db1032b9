import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { User } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/lists/ListRow';
import { ROLE_LABELS } from '@/constants/roles';
import { joinDetails } from '@/lib/calls/formatting';
import { formatTimeZone } from '@/lib/dates/timeZones';

export function ProfileCard({ user }: { user: User }): ReactElement {
  const navigation = useNavigation();
  const name = user.display_name ?? user.email;
  const details = joinDetails([user.role && ROLE_LABELS[user.role], formatTimeZone(user.tz)]);

  return (
    <Card isCompact>
      <ListRow
        aria-label={`Profile: ${name}, ${details}`}
        title={name}
        subtitle={details}
        numberOfLines={2}
        leading={<Avatar id={user.id} name={name} size={52} />}
        onPress={() => navigation.navigate('Profile')}
      />
    </Card>
  );
}
