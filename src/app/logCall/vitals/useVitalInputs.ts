import { useEffect, useEffectEvent, useState } from 'react';
import type { TextInput } from 'react-native';

import type { NumberInputProps } from '@/components/forms/NumberInput';
import { VITAL_FIELD_LABELS, VITAL_FIELDS, type VitalField } from '@/constants/vitals';
import {
  getVitalError,
  listInvalidFields,
  listInvalidFieldsWhileTyping,
  type VitalSetDraft,
} from '@/lib/calls/vitalSetDraft';

export type VitalInputsOptions = {
  vitalSet: VitalSetDraft;
  /** Each increase moves the focus to the first invalid input. */
  blockedCount: number;
  onChange: (vitalSet: VitalSetDraft) => void;
};

type VitalInputs = { invalidFields: VitalField[]; getInputProps: (field: VitalField) => NumberInputProps };

/** Manages the values, errors and focus order of one set's inputs. */
export function useVitalInputs({ vitalSet, blockedCount, onChange }: VitalInputsOptions): VitalInputs {
  const [inputsByField] = useState(() => new Map<VitalField | undefined, TextInput | null>());
  const [focusedField, setFocusedField] = useState<VitalField | null>(null);
  const invalidFields =
    focusedField && blockedCount === 0
      ? listInvalidFieldsWhileTyping(vitalSet, focusedField)
      : listInvalidFields(vitalSet);

  const focusFirstInvalidInput = useEffectEvent(() => inputsByField.get(invalidFields[0])?.focus());
  useEffect(() => {
    if (blockedCount > 0) {
      focusFirstInvalidInput();
    }
  }, [blockedCount]);

  function getInputProps(field: VitalField): NumberInputProps {
    const nextField = VITAL_FIELDS[VITAL_FIELDS.indexOf(field) + 1];
    const { label, unit } = VITAL_FIELD_LABELS[field];
    return {
      ref: (input) => {
        inputsByField.set(field, input);
      },
      'aria-label': label,
      accessibilityHint: getVitalError(vitalSet, field) ?? unit,
      value: vitalSet[field],
      isFocused: field === focusedField,
      hasError: invalidFields.includes(field),
      // The iOS number pad has no return key; React Native adds a toolbar button for returnKeyType.
      returnKeyType: nextField ? 'next' : 'done',
      submitBehavior: nextField ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: () => inputsByField.get(nextField)?.focus(),
      onChangeText: (text) => onChange({ ...vitalSet, [field]: text }),
      onFocus: () => setFocusedField(field),
      onBlur: () => setFocusedField((current) => (current === field ? null : current)),
    };
  }

  return { invalidFields, getInputProps };
}
