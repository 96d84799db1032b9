import type { ColorName } from '@/constants/colors';

const AVATAR_COLORS: readonly ColorName[] = ['crew', 'wellness', 'shifts', 'home', 'calls'];

/** The same id always gives the same color. */
export function getAvatarColor(id: string): ColorName {
  const checksum = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length] ?? 'crew';
}

/** Returns the first letter or digit, or undefined when name has neither. */
export function getInitial(name: string): string | undefined {
  return /[\p{L}\p{N}]/u.exec(name.normalize())?.[0].toUpperCase();
}
