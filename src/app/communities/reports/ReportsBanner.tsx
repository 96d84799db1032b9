import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useListReportsQuery } from '@/api/generated';
import { Button } from '@/components/controls/Button';
import { formatCount } from '@/lib/text/formatCount';

type ReportsBannerProps = { communityId: string };

/** For the admin. Renders nothing while no report is open. */
export function ReportsBanner({ communityId }: ReportsBannerProps): ReactElement | null {
  const navigation = useNavigation();
  // A report causes no socket event, whose timing could identify the reporter.
  const { currentData: reports = [] } = useListReportsQuery(
    { communityId },
    { refetchOnMountOrArgChange: true },
  );

  if (reports.length === 0) {
    return null;
  }
  return (
    <Button
      label={`${formatCount(reports.length, 'report')} to review`}
      icon="flag"
      variant="tonal"
      color="warning"
      size="medium"
      onPress={() => navigation.navigate('CommunityReports', { communityId })}
    />
  );
}
