import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useTheme } from '@/hooks/useTheme';

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Hidden from screen readers: the enclosing control provides the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();

  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
