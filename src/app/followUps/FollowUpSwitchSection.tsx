import type { ReactElement } from 'react';

import type { Call } from '@/api/generated';
import { IconTile } from '@/components/IconTile';
import { Inset } from '@/components/layout/Inset';
import { Section } from '@/components/layout/Section';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { NotificationsOffBanner } from '@/components/notifications/NotificationsOffBanner';
import { useLocalWrite } from '@/hooks/data/useLocalWrite';
import { useToday } from '@/hooks/dates/useNow';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { formatRelativeDay } from '@/lib/dates/formatting';
import { findNextFollowUp } from '@/lib/followUps/followUps';
import { setFollowUpsEnabled } from '@/store/followUps/thunks';
import { selectHasNotificationPermission } from '@/store/notifications/slice';

type FollowUpSwitchSectionProps = { call: Call };

/** Renders nothing once the call's last follow-up day has passed. */
export function FollowUpSwitchSection({ call }: FollowUpSwitchSectionProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { runWrite } = useLocalWrite();
  const hasPermission = useAppSelector(selectHasNotificationPermission);
  const nextFollowUp = findNextFollowUp(call, today);

  if (!nextFollowUp) {
    return null;
  }
  return (
    <>
      <Section color="wellness" isCompact>
        <SwitchRow
          title="Check on me later"
          subtitle={
            call.has_follow_up
              ? `Next: ${formatRelativeDay(nextFollowUp.day, today)}. Nobody else is told.`
              : 'A private nudge 3 days, 3 weeks and 3 months after this call.'
          }
          leading={<IconTile icon="heart-outline" />}
          value={call.has_follow_up}
          onChange={(isEnabled) => runWrite(() => dispatch(setFollowUpsEnabled(call, isEnabled)))}
        />
      </Section>
      {call.has_follow_up && !hasPermission && (
        <Inset>
          <NotificationsOffBanner />
        </Inset>
      )}
    </>
  );
}
