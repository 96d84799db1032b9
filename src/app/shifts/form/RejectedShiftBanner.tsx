import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectRecordErrors } from '@/store/sync/selectors';

type RejectedShiftBannerProps = { shiftId: string };

const FIELD_NAMES: Record<string, string> = {
  starts_at: 'the start time',
  ends_at: 'the end time',
  agency_label: 'the agency',
  tz: "your phone's time zone",
};

/** Renders nothing unless the server rejected the shift. */
export function RejectedShiftBanner({ shiftId }: RejectedShiftBannerProps): ReactElement | null {
  const fieldErrors = useAppSelector((state) => selectRecordErrors(state, 'shifts', shiftId));
  if (!fieldErrors) {
    return null;
  }
  const fieldNames = Object.keys(fieldErrors).flatMap((field) => FIELD_NAMES[field] ?? []);
  return (
    <Banner
      icon="alert-circle"
      color="danger"
      title="This shift couldn't be backed up"
      message={`It's saved on this phone. Check ${fieldNames.join(' and ') || 'its details'}, then save it again.`}
    />
  );
}
