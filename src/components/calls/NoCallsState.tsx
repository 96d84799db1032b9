import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadingState } from '@/components/feedback/LoadingState';
import { Section } from '@/components/layout/Section';
import { useIsDownloading } from '@/hooks/data/useIsDownloading';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectIsFirstDownload } from '@/store/sync/selectors';

/** Before this device's first sync, an empty logbook does not mean that the account has no calls. */
export function NoCallsState(): ReactElement {
  const isFirstDownload = useAppSelector(selectIsFirstDownload);
  const isDownloading = useIsDownloading();
  const message = isFirstDownload
    ? 'Calls from your other devices appear once this phone connects.'
    : 'Your agency never sees what you log\u00A0here.';

  return (
    <Section color="calls">
      {isDownloading ? (
        <LoadingState label="Loading your calls" />
      ) : (
        <EmptyState title="No calls yet — log your first" message={message} />
      )}
    </Section>
  );
}
