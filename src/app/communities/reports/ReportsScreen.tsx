import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useListReportsQuery } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { Centered } from '@/components/layout/Centered';
import { Screen } from '@/components/layout/Screen';
import { useQueryRefresh } from '@/hooks/data/useQueryRefresh';

import { ReportCard } from './ReportCard';

export function ReportsScreen({ route }: StaticScreenProps<{ communityId: string }>): ReactElement {
  const { communityId } = route.params;
  const reportsQuery = useListReportsQuery({ communityId }, { refetchOnMountOrArgChange: true });
  const refresh = useQueryRefresh(reportsQuery);

  return (
    <Screen title="Reports" leading="back" tint="crew" refresh={refresh}>
      <QueryBoundary query={reportsQuery} subject="reports">
        {(reports) =>
          reports.length === 0 ? (
            <Centered>
              <EmptyState
                icon="flag-outline"
                title="Nothing to review"
                message="When a member reports a message, post or reply, it shows up here."
              />
            </Centered>
          ) : (
            <>
              <ConnectionBanner message="Handling a report needs a connection." />
              <AppText variant="callout" color="textSecondary">
                Reporters stay unnamed. The people who run Tailboard see each report too.
              </AppText>
              {reports.map((report) => (
                <ReportCard key={report.id} communityId={communityId} report={report} />
              ))}
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
