import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadingState } from '@/components/feedback/LoadingState';
import { NoMatchesState } from '@/components/feedback/NoMatchesState';
import { useIsDownloading } from '@/hooks/data/useIsDownloading';

type NoEntriesStateProps = { isSearching: boolean };

export function NoEntriesState({ isSearching }: NoEntriesStateProps): ReactElement {
  const isDownloading = useIsDownloading();

  if (isDownloading) {
    return <LoadingState label="Loading your journal" />;
  }
  return isSearching ? (
    <NoMatchesState title="No entries match" message="Try fewer or shorter words." />
  ) : (
    <EmptyState icon="book-outline" title="No entries yet" message="Start from a prompt or a blank page." />
  );
}
