import type { ReactElement } from 'react';

import { UnsyncedDataBanners } from '@/app/auth/UnsyncedDataBanners';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Sheet } from '@/components/sheets/Sheet';

type IncompleteExportSheetProps = { isVisible: boolean; onClose: () => void; onConfirm: () => void };

export function IncompleteExportSheet({
  onConfirm,
  ...sheetProps
}: IncompleteExportSheetProps): ReactElement {
  return (
    <Sheet
      {...sheetProps}
      title="Not in this export"
      description="These are only on this phone."
      footer={
        <ButtonRow>
          <Button label="Cancel" variant="secondary" onPress={sheetProps.onClose} />
          <Button label="Export the rest" onPress={onConfirm} />
        </ButtonRow>
      }
    >
      <UnsyncedDataBanners />
    </Sheet>
  );
}
