import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { Option } from '@/components/controls/option';
import { Touchable } from '@/components/controls/Touchable';
import { PickerSheet } from '@/components/sheets/PickerSheet';
import { FONT_FAMILIES } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

import { Field, type FieldProps } from './Field';
import { FieldValue } from './FieldValue';

type PickerFieldProps<Value extends string> = FieldProps & {
  placeholder: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};

type PlatformPickerProps = {
  label: string;
  valueText: string;
  value: string;
  items: ReactElement[];
  onChange: (value: string) => void;
  /** The closed state of the field. */
  children: ReactElement;
};

/** A native picker always has a selected item, so the placeholder is its first item. */
const PLACEHOLDER_VALUE = '';

export function PickerField<Value extends string>({
  placeholder,
  options,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps<Value>): ReactElement {
  const PlatformPicker = Platform.OS === 'ios' ? WheelPicker : DialogPicker;
  const selectedOption = options.find((option) => option.value === value);
  const valueText = selectedOption?.label ?? placeholder;
  const placeholderOptions = selectedOption ? [] : [{ value: PLACEHOLDER_VALUE, label: placeholder }];
  const items = [...placeholderOptions, ...options].map((option) => (
    <Picker.Item key={option.value} value={option.value} label={option.label} />
  ));

  function handleChange(pickedValue: string): void {
    const pickedOption = options.find((option) => option.value === pickedValue);
    if (pickedOption) {
      onChange(pickedOption.value);
    }
  }

  return (
    <Field {...fieldProps}>
      <PlatformPicker
        label={fieldProps.label}
        valueText={valueText}
        value={selectedOption?.value ?? PLACEHOLDER_VALUE}
        items={items}
        onChange={handleChange}
      >
        <FieldValue text={valueText} isPlaceholder={!selectedOption} hasError={Boolean(fieldProps.error)} />
      </PlatformPicker>
    </Field>
  );
}

/** On iOS, Picker is an inline wheel, so the field presents it in a sheet. */
function WheelPicker({
  label,
  valueText,
  value,
  items,
  onChange,
  children,
}: PlatformPickerProps): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable aria-label={label} accessibilityValue={{ text: valueText }} onPress={() => setIsOpen(true)}>
        {children}
      </Touchable>
      <PickerSheet
        isVisible={isOpen}
        title={label}
        initialValue={value}
        onConfirm={onChange}
        onClose={() => setIsOpen(false)}
        renderPicker={(wheelValue, onWheelChange) => (
          <Picker
            selectedValue={wheelValue}
            onValueChange={(itemValue) => onWheelChange(itemValue)}
            itemStyle={[styles.wheelItem, { color: colors.text }]}
          >
            {items}
          </Picker>
        )}
      />
    </>
  );
}

/** The closed state of Android's Picker cannot be styled, so it is a transparent layer above the field. */
function DialogPicker({ label, value, items, onChange, children }: PlatformPickerProps): ReactElement {
  return (
    <View>
      <View aria-hidden>{children}</View>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={onChange}
        style={styles.transparentPicker}
      >
        {items}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  wheelItem: { fontFamily: FONT_FAMILIES.semiBold },
  // TalkBack skips a view whose opacity is 0.
  transparentPicker: { position: 'absolute', width: '100%', height: '100%', opacity: 0.001 },
});
