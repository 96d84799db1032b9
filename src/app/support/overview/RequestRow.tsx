import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { SupportRequest, SupportRequestState } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { UnreadBadge } from '@/components/UnreadBadge';
import type { IconName } from '@/constants/icons';
import { ESCALATION_HOURS } from '@/constants/support';
import { useDayAndTime } from '@/hooks/dates/useDayAndTime';
import { useNow } from '@/hooks/dates/useNow';
import { summarizeRequest } from '@/lib/support/formatting';
import { canAccept, hasEnded, isOverdue } from '@/lib/support/requestStates';

type RequestRowProps = { request: SupportRequest };

const STATE_ICONS: Record<SupportRequestState, IconName> = {
  open: 'hourglass',
  accepted: 'chatbubbles',
  closed: 'checkmark',
  cancelled: 'close',
};

export function RequestRow({ request }: RequestRowProps): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const sentAtLabel = useDayAndTime(request.created_at);

  function renderBadge(): ReactElement | undefined {
    if (canAccept(request) && isOverdue(request, now)) {
      return <Badge label={`Over ${ESCALATION_HOURS} h`} color="warning" />;
    }
    if (canAccept(request) && request.preferred_supporter) {
      return <Badge label="For you" color="crew" />;
    }
    return request.unread_count > 0 ? <UnreadBadge count={request.unread_count} color="crew" /> : undefined;
  }

  return (
    <ListRow
      {...summarizeRequest(request, sentAtLabel)}
      leading={
        <IconTile
          icon={STATE_ICONS[request.state]}
          color={hasEnded(request) ? 'textSecondary' : 'crew'}
          shape="circle"
        />
      }
      trailing={renderBadge()}
      onPress={() => navigation.navigate('SupportThread', { requestId: request.id })}
    />
  );
}
