import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useAppSelector } from '@/hooks/useAppSelector';
import type { DayRange } from '@/lib/calls/dayRanges';
import { addDaysToKey, DAYS_PER_WEEK } from '@/lib/dates/dayKeys';
import { selectIsFirstDownload } from '@/store/sync/selectors';

type ReportNoticesProps = { range: DayRange | null; hasPatientSkills: boolean };

export function ReportNotices({ range, hasPatientSkills }: ReportNoticesProps): ReactElement {
  const isFirstDownload = useAppSelector(selectIsFirstDownload);
  const isShortPeriod = range !== null && range.lastDay < addDaysToKey(range.firstDay, DAYS_PER_WEEK);

  return (
    <>
      {isFirstDownload && (
        <Banner
          icon="cloud-download-outline"
          color="warning"
          title="These totals may be too low"
          message="This phone hasn't finished downloading your logbook."
        />
      )}
      {isShortPeriod && hasPatientSkills && (
        <Banner
          icon="eye-outline"
          color="warning"
          title="A call could be recognized"
          message="The report shows its period. Over a few days, a rare skill can point to one patient."
        />
      )}
      <Banner
        icon="shield-checkmark"
        color="wellness"
        title="Totals only"
        message="No calls, agencies, journal or check-ins. The PDF is made on this phone."
      />
    </>
  );
}
