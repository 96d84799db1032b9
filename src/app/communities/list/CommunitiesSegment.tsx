import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useListCommunitiesQuery } from '@/api/generated';
import type { SegmentProps } from '@/app/calls/segment';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { useQueryRefresh } from '@/hooks/data/useQueryRefresh';

import { CommunityListSection } from './CommunityListSection';

export function CommunitiesSegment({ segmentControl }: SegmentProps): ReactElement {
  const navigation = useNavigation();
  const communitiesQuery = useListCommunitiesQuery();
  const refresh = useQueryRefresh(communitiesQuery);

  return (
    <Screen
      title="Crew"
      tint="crew"
      layout="sections"
      refresh={refresh}
      subheader={
        <>
          {segmentControl}
          {communitiesQuery.data && (
            <ConnectionBanner message="Your communities catch up when you have signal." />
          )}
        </>
      }
      footer={
        <ButtonRow>
          <Button
            label="Create"
            icon="add"
            variant="secondary"
            onPress={() => navigation.navigate('CreateCommunity')}
          />
          <Button label="Join by code" onPress={() => navigation.navigate('JoinCommunity')} />
        </ButtonRow>
      }
    >
      <QueryBoundary query={communitiesQuery} subject="your communities">
        {(communities) => (
          <>
            <CommunityListSection communities={communities} />
            <Section color="wellness" icon="shield-checkmark" title="Your logbook stays private">
              <AppText variant="callout" color="textSecondary">
                A community sees your name, your role and what you post there. No member or admin can see your
                calls, check-ins or journal.
              </AppText>
            </Section>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
