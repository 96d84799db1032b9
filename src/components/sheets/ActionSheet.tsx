import type { ReactElement } from 'react';

import type { Action } from '@/components/controls/action';
import { IconTile } from '@/components/IconTile';
import { DividedList } from '@/components/lists/DividedList';
import { ListRow } from '@/components/lists/ListRow';
import type { IconName } from '@/constants/icons';

import { Sheet } from './Sheet';

export type SheetAction = Action & { icon: IconName; isDestructive?: boolean };

type ActionSheetProps = {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  description?: string;
  actions: readonly SheetAction[];
};

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  function runAction(action: SheetAction): void {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <DividedList>
        {actions.map((action) => {
          const color = action.isDestructive ? 'danger' : undefined;
          return (
            <ListRow
              key={action.label}
              title={action.label}
              titleColor={color}
              numberOfLines={2}
              leading={<IconTile icon={action.icon} color={color} />}
              trailing={null}
              onPress={() => runAction(action)}
            />
          );
        })}
      </DividedList>
    </Sheet>
  );
}
