import type { ReactElement, ReactNode } from 'react';

import { Sheet } from '@/components/sheets/Sheet';

import { CallRows, type CallRowsProps } from './CallRows';

type CallPickerSheetProps = CallRowsProps & {
  isVisible: boolean;
  title: string;
  description: string;
  footer?: ReactNode;
  onClose: () => void;
};

export function CallPickerSheet({
  calls,
  impliedDay,
  onSelect,
  ...sheetProps
}: CallPickerSheetProps): ReactElement {
  function selectCall(callId: string): void {
    sheetProps.onClose();
    onSelect(callId);
  }

  return (
    <Sheet {...sheetProps}>
      <CallRows calls={calls} impliedDay={impliedDay} onSelect={selectCall} />
    </Sheet>
  );
}
