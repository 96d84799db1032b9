import { type ReactElement, type ReactNode, useState } from 'react';

import { PickerSheet } from '@/components/sheets/PickerSheet';
import { useTimeFormat } from '@/hooks/dates/useTimeFormat';
import { useServices } from '@/hooks/useServices';
import type { InlinePickerProps } from '@/services/dateTimePicker';

type DateTimePickerProps = InlinePickerProps & {
  /** Renders the control that opens the picker. */
  children: (openPicker: () => void) => ReactNode;
};

/** Android's time dialog ignores minimumDate and maximumDate, so callers must validate the result. */
export function DateTimePicker({ label, onChange, children, ...options }: DateTimePickerProps): ReactElement {
  const { dateTimePicker } = useServices();
  const { is24Hour } = useTimeFormat();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function openPicker(): Promise<void> {
    if (dateTimePicker.presentation === 'inline') {
      setIsSheetVisible(true);
      return;
    }
    const pickedDate = await dateTimePicker.openDialog({ ...options, is24Hour });
    if (pickedDate) {
      onChange(pickedDate);
    }
  }

  return (
    <>
      {children(openPicker)}
      {dateTimePicker.presentation === 'inline' && (
        <PickerSheet
          isVisible={isSheetVisible}
          title={label}
          initialValue={options.value}
          onConfirm={onChange}
          onClose={() => setIsSheetVisible(false)}
          renderPicker={(value, onValueChange) => (
            <dateTimePicker.InlinePicker {...options} label={label} value={value} onChange={onValueChange} />
          )}
        />
      )}
    </>
  );
}
