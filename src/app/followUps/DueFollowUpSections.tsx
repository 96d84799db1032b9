import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Section } from '@/components/layout/Section';
import { useToday } from '@/hooks/dates/useNow';
import { useTimeFormat } from '@/hooks/dates/useTimeFormat';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { toDayKey } from '@/lib/dates/dayKeys';
import { formatShortDay } from '@/lib/dates/formatting';
import { selectDueFollowUps } from '@/store/followUps/selectors';
import { followUpDismissed } from '@/store/followUps/slice';

import { FollowUpOptions } from './FollowUpOptions';

/** Home's card for each of today's follow-ups. It omits the call type, because others often see Home. */
export function DueFollowUpSections(): ReactElement[] {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { formatTime } = useTimeFormat();
  const followUps = useAppSelector((state) => selectDueFollowUps(state, today));

  return followUps.map(({ call, day, intervalLabel }) => (
    <Section
      key={call.id}
      color="wellness"
      icon="heart"
      title="Follow-up"
      action={{
        label: 'Dismiss',
        'aria-label': 'Dismiss follow-up',
        onPress: () => dispatch(followUpDismissed({ callId: call.id, day })),
      }}
    >
      <View>
        <AppText variant="subheading">It&apos;s been {intervalLabel}. How are you?</AppText>
        <AppText variant="caption" color="textSecondary">
          You asked for this after your {formatTime(call.occurred_at)} call on{' '}
          {formatShortDay(toDayKey(call.occurred_at))}.
        </AppText>
      </View>
      <FollowUpOptions callId={call.id} />
    </Section>
  ));
}
