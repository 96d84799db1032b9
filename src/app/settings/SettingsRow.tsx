import type { ComponentProps, ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

type SettingsRowProps = Omit<ComponentProps<typeof ListRow>, 'leading'> & {
  icon: IconName;
  color?: ColorName;
};

export function SettingsRow({ icon, color, ...rowProps }: SettingsRowProps): ReactElement {
  return <ListRow {...rowProps} leading={<IconTile icon={icon} color={color} />} />;
}
