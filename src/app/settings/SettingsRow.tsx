import type { ComponentProps, ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

type SettingsIconProps = { icon: IconName; color?: ColorName };
type SettingsRowProps = SettingsIconProps & Omit<ComponentProps<typeof ListRow>, 'leading'>;

export function SettingsIcon(props: SettingsIconProps): ReactElement {
  return <IconTile {...props} size={34} />;
}

export function SettingsRow({ icon, color, ...rowProps }: SettingsRowProps): ReactElement {
  return <ListRow {...rowProps} leading={<SettingsIcon icon={icon} color={color} />} />;
}
