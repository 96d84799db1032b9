import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentType, ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

export type DateTimeMode = 'date' | 'time' | 'datetime';

export type DateTimeOptions = { mode: DateTimeMode; value: Date; minimumDate?: Date; maximumDate?: Date };

export type InlinePickerProps = DateTimeOptions & { label: string; onChange: (value: Date) => void };

type DialogOptions = DateTimeOptions & { is24Hour: boolean };

/** A platform provides either a view for the app to present, or dialogs that resolve with null on cancel. */
export type DateTimePickerService =
  | { presentation: 'inline'; InlinePicker: ComponentType<InlinePickerProps> }
  | { presentation: 'dialog'; openDialog: (options: DialogOptions) => Promise<Date | null> };

function IosWheelPicker({ label, onChange, ...options }: InlinePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      {...options}
      display="spinner"
      accessibilityLabel={label}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.wheel}
    />
  );
}

/** Uses the imperative API, because the component resets an open dialog whenever its parent renders. */
function openAndroidDialog(options: DialogOptions, mode: 'date' | 'time'): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...options,
      mode,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

/** Android has no combined dialog, so `datetime` asks for the date and then the time. */
async function openAndroidDialogs(options: DialogOptions): Promise<Date | null> {
  if (options.mode !== 'datetime') {
    return openAndroidDialog(options, options.mode);
  }
  const date = await openAndroidDialog(options, 'date');
  return date && openAndroidDialog({ ...options, value: date }, 'time');
}

export function createDateTimePickerService(): DateTimePickerService {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog: openAndroidDialogs }
    : { presentation: 'inline', InlinePicker: IosWheelPicker };
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
