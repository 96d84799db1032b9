import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDateTimePickerService } from '@/services/dateTimePicker';
import { pickDateTime } from '@test/actions/pickers';
import { pressButton } from '@test/actions/presses';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { renderWithStore } from '@test/render/renderWithStore';

import { DateTimeField } from './DateTimeField';

const INITIAL_DATE = new Date(2027, 0, 22, 7);
const PICKED_DATE = new Date(2027, 0, 22, 19);

function buildField(mode, onChange) {
  return <DateTimeField label="Starts" mode={mode} value={new Date(INITIAL_DATE)} onChange={onChange} />;
}

describe('inline picker', () => {
  it('reports the confirmed date', async () => {
    const onChange = jest.fn();
    await renderWithStore(buildField('datetime', onChange));
    await pressButton('Starts');

    await pickDateTime(PICKED_DATE);

    expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
  });

  it('reports nothing on Cancel', async () => {
    const onChange = jest.fn();
    await renderWithStore(buildField('datetime', onChange));
    await pressButton('Starts');

    await pressButton('Cancel');

    expect(onChange).not.toHaveBeenCalled();
  });
});

describe('Android dialogs', () => {
  async function openAndroidDialog(mode) {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const services = { ...createFakeServices(), dateTimePicker: createDateTimePickerService() };
    platform.restore();
    const openDialog = jest.mocked(DateTimePickerAndroid.open).mockClear();
    const onChange = jest.fn();
    await renderWithStore(buildField(mode, onChange), { services });
    await pressButton('Starts');
    return { openDialog, onChange, getDialogProps: () => openDialog.mock.lastCall[0] };
  }

  it('keeps the selection when the parent renders while the dialog is open', async () => {
    const { openDialog, onChange, getDialogProps } = await openAndroidDialog('time');

    await screen.rerenderAsync(buildField('time', onChange));
    await act(async () => getDialogProps().onValueChange({}, PICKED_DATE));

    expect(openDialog).toHaveBeenCalledTimes(1);
    expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
  });

  it('asks for the time on the date that was picked', async () => {
    const { getDialogProps } = await openAndroidDialog('datetime');
    const pickedDay = new Date(2027, 0, 25, 7);

    await act(async () => getDialogProps().onValueChange({}, pickedDay));

    expect(getDialogProps()).toMatchObject({ mode: 'time', value: pickedDay });
  });

  it('reports nothing when the time dialog is dismissed', async () => {
    const { onChange, getDialogProps } = await openAndroidDialog('datetime');
    await act(async () => getDialogProps().onValueChange({}, PICKED_DATE));

    await act(async () => getDialogProps().onDismiss());

    expect(onChange).not.toHaveBeenCalled();
  });
});
