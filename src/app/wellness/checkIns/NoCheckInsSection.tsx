import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadingState } from '@/components/feedback/LoadingState';
import { Section } from '@/components/layout/Section';
import { useIsDownloading } from '@/hooks/data/useIsDownloading';

export function NoCheckInsSection(): ReactElement {
  const isDownloading = useIsDownloading();

  return (
    <Section isCompact>
      {isDownloading ? (
        <LoadingState label="Loading your check-ins" />
      ) : (
        <EmptyState
          icon="leaf-outline"
          title="No check-ins yet"
          message="Each one takes a few seconds. Your mood, stress, energy and sleep are charted here, next to your shifts."
        />
      )}
    </Section>
  );
}
