import type { ReactNode } from 'react';

/** A segment of the Calls tab renders its own Screen, and puts segmentControl in the subheader. */
export type SegmentProps = { segmentControl: ReactNode };
