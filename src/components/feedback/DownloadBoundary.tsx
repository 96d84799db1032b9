import type { ReactNode } from 'react';

import { Centered } from '@/components/layout/Centered';
import { useIsDownloading } from '@/hooks/data/useIsDownloading';

import { LoadingState } from './LoadingState';

type DownloadBoundaryProps = { label: string; children: ReactNode };

/** Shows a loading state during this device's first sync, when counts would cover only part of the logbook. */
export function DownloadBoundary({ label, children }: DownloadBoundaryProps): ReactNode {
  return useIsDownloading() ? (
    <Centered>
      <LoadingState label={label} />
    </Centered>
  ) : (
    children
  );
}
