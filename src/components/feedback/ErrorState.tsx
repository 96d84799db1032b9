import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { EmptyState } from './EmptyState';

type ErrorStateProps = { title: string; message: string; onRetry: () => void };

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  useAnnouncement(title);

  return (
    <EmptyState
      icon="alert-circle-outline"
      color="warning"
      title={title}
      message={message}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
