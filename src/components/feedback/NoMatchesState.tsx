import type { ReactElement } from 'react';

import { useAppSelector } from '@/hooks/useAppSelector';
import { selectIsFirstDownload } from '@/store/sync/selectors';

import { EmptyState } from './EmptyState';

type NoMatchesStateProps = { title: string; message: string };

/** The empty result of a search or filter. Until the first download ends, a match can still arrive. */
export function NoMatchesState({ title, message }: NoMatchesStateProps): ReactElement {
  const isFirstDownload = useAppSelector(selectIsFirstDownload);

  return (
    <EmptyState
      icon="search-outline"
      title={isFirstDownload ? `${title} yet` : title}
      message={isFirstDownload ? "This phone hasn't finished downloading your logbook." : message}
    />
  );
}
