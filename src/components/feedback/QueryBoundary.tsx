import type { ReactElement, ReactNode } from 'react';

import { getErrorMessage, isOfflineError } from '@/api/errors';
import { Centered } from '@/components/layout/Centered';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

/** The part of an RTK Query hook's result that QueryBoundary reads. */
export type QueryResult<Data> = { data?: Data; error?: unknown; isFetching: boolean; refetch: () => unknown };

export type QueryStateProps<Data> = {
  query: QueryResult<Data>;
  /** Completes "Loading ..." and "Couldn't load ...", such as `your communities`. */
  subject: string;
  offlineMessage?: string;
};

export type QueryBoundaryProps<Data> = QueryStateProps<Data> & { children: (data: Data) => ReactNode };

/** Renders a loading, offline or error state until query has data, which a failed refetch keeps. */
export function QueryBoundary<Data>({ children, ...stateProps }: QueryBoundaryProps<Data>): ReactNode {
  const { data } = stateProps.query;
  if (data !== undefined) {
    return children(data);
  }
  return (
    <Centered>
      <QueryState {...stateProps} />
    </Centered>
  );
}

function QueryState({
  query,
  subject,
  offlineMessage = `Tailboard needs a connection to load ${subject}.`,
}: QueryStateProps<unknown>): ReactElement {
  if (query.isFetching || query.error === undefined) {
    return <LoadingState label={`Loading ${subject}`} />;
  }
  if (isOfflineError(query.error)) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        color="textSecondary"
        title="You're offline"
        message={offlineMessage}
        action={{ label: 'Retry', onPress: query.refetch }}
      />
    );
  }
  return (
    <ErrorState
      title={`Couldn't load ${subject}`}
      message={getErrorMessage(query.error)}
      onRetry={query.refetch}
    />
  );
}
