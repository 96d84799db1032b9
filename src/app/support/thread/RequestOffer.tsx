import type { ReactElement } from 'react';

import { type SupportRequest, useAcceptSupportRequestMutation } from '@/api/generated';
import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Card } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { IconList, type IconListItem } from '@/components/lists/IconList';
import { ESCALATION_HOURS } from '@/constants/support';
import { useServerWrite } from '@/hooks/data/useServerWrite';
import { useDayAndTime } from '@/hooks/dates/useDayAndTime';
import { useNow } from '@/hooks/dates/useNow';
import { useAppSelector } from '@/hooks/useAppSelector';
import { joinDetails } from '@/lib/calls/formatting';
import { getRequesterRoleLabel, summarizeRequest } from '@/lib/support/formatting';
import { isOverdue } from '@/lib/support/requestStates';
import { selectIsOffline } from '@/store/connectivity/slice';

type RequestOfferProps = { request: SupportRequest };

const ACCEPTANCE_TERMS: IconListItem[] = [
  {
    icon: 'lock-closed',
    title: 'Just the two of you',
    description: 'Accept to read what they wrote.',
  },
  {
    icon: 'hand-left',
    title: 'Only if you have time',
    description: 'No one else can accept it after you.',
  },
  {
    icon: 'help-buoy',
    title: 'A peer, not a crisis line',
    description: 'Send crisis resources with one tap.',
  },
];

/** An open request as a supporter sees it. Its thread is unreadable until the supporter accepts. */
export function RequestOffer({ request }: RequestOfferProps): ReactElement {
  const now = useNow();
  const isOffline = useAppSelector(selectIsOffline);
  const [acceptRequest, { isSuccess: isAccepted }] = useAcceptSupportRequestMutation();
  const { isWriting, runWrite } = useServerWrite();
  const { title, subtitle } = summarizeRequest(request, useDayAndTime(request.created_at));
  const isEscalated = isOverdue(request, now);

  return (
    <Screen
      title="Support request"
      leading="back"
      tint="crew"
      footer={
        <Button
          label="Accept"
          isBlocked={isOffline}
          isLoading={isWriting || isAccepted}
          onPress={() => runWrite(() => acceptRequest({ requestId: request.id }).unwrap())}
        />
      }
    >
      <ConnectionBanner message="Accepting a request needs a connection." />
      <EmptyState
        icon={request.anonymous ? 'eye-off-outline' : 'person-outline'}
        title={title}
        message={joinDetails([getRequesterRoleLabel(request), subtitle])}
      />
      {isEscalated && (
        <Banner
          icon="time"
          color="warning"
          title={`Waiting for over ${ESCALATION_HOURS} hours`}
          message="Every available supporter can see it now."
        />
      )}
      {!isEscalated && request.preferred_supporter && (
        <Banner
          icon="heart"
          color="crew"
          title="They asked for you"
          message={`After ${ESCALATION_HOURS} hours, it goes to every supporter.`}
        />
      )}
      <Card>
        <IconList items={ACCEPTANCE_TERMS} />
      </Card>
    </Screen>
  );
}
