import type { ReactElement } from 'react';

import type { Member } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Divider } from '@/components/layout/Divider';
import { SectionBand } from '@/components/layout/SectionBand';
import { useAppSelector } from '@/hooks/useAppSelector';
import { joinDetails } from '@/lib/calls/formatting';
import { selectUser } from '@/store/session/selectors';

import { ProfileRow } from '../ProfileRow';

type MemberRowProps = { member: Member; hasDivider: boolean; onSelect: (member: Member) => void };

export function MemberRow({ member, hasDivider, onSelect }: MemberRowProps): ReactElement {
  const isCurrentUser = useAppSelector((state) => selectUser(state)?.id === member.profile.id);

  return (
    <SectionBand>
      {hasDivider && <Divider />}
      <ProfileRow
        profile={member.profile}
        detail={joinDetails([
          member.is_admin && 'Admin',
          member.is_blocked && 'Blocked',
          isCurrentUser && 'You',
        ])}
        trailing={!isCurrentUser && <Icon name="ellipsis-horizontal" size={18} color="textSecondary" />}
        onPress={isCurrentUser ? undefined : () => onSelect(member)}
      />
    </SectionBand>
  );
}
