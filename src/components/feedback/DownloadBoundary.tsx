import type { ReactNode } from 'react';

import { useIsDownloading } from '@/hooks/data/useIsDownloading';

import { LoadingState } from './LoadingState';

type DownloadBoundaryProps = { label: string; children: ReactNode };

/** Shows a loading state during this device's first sync, when counts would cover only part of the logbook. */
export function DownloadBoundary({ label, children }: DownloadBoundaryProps): ReactNode {
  return useIsDownloading() ? <LoadingState label={label} /> : children;
}
