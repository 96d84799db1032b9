import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/colors';
import { formatUnreadCount } from '@/lib/communities/unreadCounts';

import { Badge } from './Badge';

type UnreadBadgeProps = { count: number; color?: ColorName };

export function UnreadBadge({ count, color }: UnreadBadgeProps): ReactElement | null {
  if (count === 0) {
    return null;
  }
  const label = formatUnreadCount(count);
  return <Badge label={label} color={color} aria-label={`${label} unread`} />;
}
