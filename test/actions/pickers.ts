import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { FakeDateTimePicker } from '../fakes/FakeDateTimePicker';

async function confirmPickerSheet() {
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));
}

/** Selects `value` in the PickerField that has `label`. */
export async function selectPickerOption(label: string, value: string) {
  if (Platform.OS === 'android') {
    fireEvent(screen.getByLabelText(label), 'valueChange', value);
    return;
  }
  await userEvent.press(screen.getByRole('button', { name: label }));
  fireEvent(screen.UNSAFE_getAllByType(Picker).at(-1)!, 'valueChange', value);
  await confirmPickerSheet();
}

/** Selects and confirms `date` in the open date and time picker. */
export async function pickDateTime(date: Date) {
  fireEvent(screen.UNSAFE_getAllByType(FakeDateTimePicker).at(-1)!, 'change', date);
  await confirmPickerSheet();
}
