import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { findAcuityLevel } from '@/lib/calls/formatting';

type AcuityBadgeProps = { acuity: number | null; size?: number };

/** Decorative: show the acuity's word beside it. */
export function AcuityBadge({ acuity, size }: AcuityBadgeProps): ReactElement {
  const level = findAcuityLevel(acuity);
  return <IconTile text={level?.value ?? '–'} color={level?.color ?? 'textSecondary'} size={size} />;
}
