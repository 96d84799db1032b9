import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';

import { Sheet } from './Sheet';

type PickerFormProps<Value> = {
  initialValue: Value;
  renderPicker: (value: Value, onChange: (value: Value) => void) => ReactNode;
  onConfirm: (value: Value) => void;
  onClose: () => void;
};

type PickerSheetProps<Value> = PickerFormProps<Value> & { isVisible: boolean; title: string };

/** Presents an inline picker, and reports its value only when the user confirms it. */
export function PickerSheet<Value>({
  isVisible,
  title,
  ...formProps
}: PickerSheetProps<Value>): ReactElement {
  return (
    <Sheet isVisible={isVisible} title={title} onClose={formProps.onClose}>
      <PickerForm {...formProps} />
    </Sheet>
  );
}

function PickerForm<Value>({
  initialValue,
  renderPicker,
  onConfirm,
  onClose,
}: PickerFormProps<Value>): ReactElement {
  const [value, setValue] = useState(initialValue);

  function confirmValue(): void {
    onClose();
    onConfirm(value);
  }

  return (
    <>
      {renderPicker(value, setValue)}
      <ButtonRow>
        <Button label="Cancel" variant="secondary" onPress={onClose} />
        <Button label="Done" onPress={confirmValue} />
      </ButtonRow>
    </>
  );
}
