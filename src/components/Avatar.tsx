import type { ReactElement } from 'react';

import { getAvatarColor, getInitial } from '@/lib/communities/avatars';

import { IconTile } from './IconTile';

type AvatarProps = { id: string; name: string; size?: number; shape?: 'square' | 'circle' };

/** A circle stands for a person, and a square for a community. */
export function Avatar({ id, name, size, shape = 'circle' }: AvatarProps): ReactElement {
  const initial = getInitial(name);
  const fallbackIcon = shape === 'circle' ? 'person' : 'people';

  return (
    <IconTile
      text={initial}
      icon={initial === undefined ? fallbackIcon : undefined}
      color={getAvatarColor(id)}
      size={size}
      shape={shape}
    />
  );
}
