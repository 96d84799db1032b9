import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import {
  useGetSupportInboxQuery,
  useListSupportersQuery,
  useListSupportRequestsQuery,
} from '@/api/generated';
import type { SegmentProps } from '@/app/calls/segment';
import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { SectionQueryBoundary } from '@/components/feedback/SectionQueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { useQueryRefresh } from '@/hooks/data/useQueryRefresh';
import { useAppSelector } from '@/hooks/useAppSelector';
import { listCurrentRequests, listPastRequests } from '@/lib/support/requestStates';
import { selectUser } from '@/store/session/selectors';

import { InboxSections } from './InboxSections';
import { NewRequestSection } from './NewRequestSection';
import { RequestsSection } from './RequestsSection';
import { SupportersSection } from './SupportersSection';

const OFFLINE_MESSAGE =
  'Peer support needs a connection. The numbers in Crisis help are saved on this phone.';

export function PeerSupportSegment({ segmentControl }: SegmentProps): ReactElement {
  const navigation = useNavigation();
  const isSupporter = useAppSelector((state) => selectUser(state)?.is_supporter ?? false);
  const [isAnonymous, setIsAnonymous] = useState(true);
  const requestsQuery = useListSupportRequestsQuery();
  const inboxQuery = useGetSupportInboxQuery(undefined, { skip: !isSupporter });
  // No event announces that a supporter has paused.
  const supportersQuery = useListSupportersQuery(undefined, { refetchOnMountOrArgChange: true });
  const refresh = useQueryRefresh(requestsQuery, inboxQuery, supportersQuery);

  return (
    <Screen
      title="Crew"
      tint="crew"
      layout="sections"
      refresh={refresh}
      subheader={
        <>
          {segmentControl}
          {requestsQuery.data && <ConnectionBanner message={OFFLINE_MESSAGE} />}
        </>
      }
    >
      <QueryBoundary query={requestsQuery} subject="peer support" offlineMessage={OFFLINE_MESSAGE}>
        {(ownRequests) => (
          <>
            {isSupporter && (
              <SectionQueryBoundary query={inboxQuery} subject="your inbox">
                {(inbox) => <InboxSections inbox={inbox} />}
              </SectionQueryBoundary>
            )}
            <NewRequestSection
              isAnonymous={isAnonymous}
              onChangeAnonymity={setIsAnonymous}
              onSelectKind={(kind) => navigation.navigate('SupportRequest', { kind, isAnonymous })}
            />
            <RequestsSection requests={listCurrentRequests(ownRequests)} />
            <SectionQueryBoundary query={supportersQuery} subject="supporters">
              {(supporters) => (
                <SupportersSection
                  supporters={supporters}
                  onSelect={(supporter) =>
                    navigation.navigate('SupportRequest', { kind: 'talk', isAnonymous, supporter })
                  }
                />
              )}
            </SectionQueryBoundary>
            <RequestsSection
              icon="archive"
              title="Past requests"
              requests={listPastRequests([...ownRequests, ...(inboxQuery.data?.requests ?? [])])}
            />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
