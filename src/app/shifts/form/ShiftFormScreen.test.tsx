import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { selectShifts } from '@/store/records/selectors';
import { saveRecord } from '@/store/records/thunks';
import { syncNow } from '@/store/sync/thunks';
import { pickDateTime } from '@test/actions/pickers';
import { pressButton } from '@test/actions/presses';
import { buildSyncResponse } from '@test/factories/records';
import { buildShiftTimes } from '@test/factories/timestamps';
import { FakeDateTimePicker } from '@test/fakes/FakeDateTimePicker';
import { renderApp } from '@test/render/renderApp';
import { build24HourShift, installShiftClock, renderShiftsTab } from '@test/screens/shifts';

installShiftClock();

async function pickTime(fieldLabel, localTime) {
  await pressButton(fieldLabel);
  await pickDateTime(new Date(localTime));
}

function getAgencyInput() {
  return screen.getByLabelText('Agency (optional)');
}

async function waitForCalendar() {
  await screen.findByRole('heading', { name: 'January 2027' });
}

describe('new shift', () => {
  async function openNewShift(records) {
    const app = await renderShiftsTab(records);
    await pressButton('Monday, January 25');
    await pressButton('Add shift');
    return app;
  }

  it('saves a night shift that ends the next morning', async () => {
    const { store } = await openNewShift();

    await userEvent.press(screen.getByRole('radio', { name: 'Night' }));
    fireEvent.changeText(getAgencyInput(), ' Metro ');
    await pressButton('Save shift');

    expect(await screen.findByRole('button', { name: 'Monday, January 25, Night shift' })).toBeOnTheScreen();
    expect(selectShifts(store.getState())).toMatchObject([
      {
        ...buildShiftTimes('2027-01-25T19:00', '2027-01-26T07:00'),
        agency_label: 'Metro',
        tz: 'America/New_York',
      },
    ]);
  });

  it('keeps picked times when the type changes', async () => {
    await openNewShift();
    await pickTime('Ends', '2027-01-25T15:00');

    await userEvent.press(screen.getByRole('radio', { name: 'Other' }));

    expect(screen.getByText('Mon, Jan 25 · 15:00')).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-25T06:00', /must end after it starts/],
    ['2027-01-27T07:05', /at most 48 hours/],
  ])('refuses the end %s and keeps the values', async (endTime, expectedMessage) => {
    const { store } = await openNewShift();
    fireEvent.changeText(getAgencyInput(), 'Metro');
    await pickTime('Ends', endTime);

    await pressButton('Save shift');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getAgencyInput()).toHaveDisplayValue('Metro');
    expect(selectShifts(store.getState())).toEqual([]);
  });

  it('keeps the selection of an open picker when the store changes', async () => {
    const { store } = await openNewShift();
    await pressButton('Starts');
    fireEvent(screen.UNSAFE_getByType(FakeDateTimePicker), 'change', new Date('2027-01-25T19:00'));

    await act(() => store.dispatch(saveRecord('shifts', build24HourShift('2027-01-04'))));
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Starts' })).toHaveAccessibilityValue({ text: /19:00/ });
  });

  it('fills the agency from a suggestion', async () => {
    const shifts = [
      build24HourShift('2027-01-07'),
      build24HourShift('2027-01-04', { agency_label: 'Metro' }),
    ];
    await openNewShift({ shifts });

    await pressButton('Metro');

    expect(getAgencyInput()).toHaveDisplayValue('Metro');
  });

  it('reports a failed write and stays open', async () => {
    const { services } = await openNewShift();
    services.database.setWritable(false);

    await pressButton('Save shift');

    expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
    expect(getAgencyInput()).toBeOnTheScreen();
  });

  it('discards changes only after confirmation', async () => {
    const { store } = await openNewShift();
    await userEvent.type(getAgencyInput(), 'M');

    await pressButton('Close');
    await pressButton('Discard');

    await waitForCalendar();
    expect(selectShifts(store.getState())).toEqual([]);
  });
});

describe('shift of a series', () => {
  const shifts = ['2027-01-31', '2027-01-28', '2027-01-25'].map((day) =>
    build24HourShift(day, { series_id: 'series' }),
  );
  const [lastShift, middleShift, firstShift] = shifts;

  async function openMiddleShift() {
    const app = await renderShiftsTab({ shifts });
    await pressButton(/^Thursday, January 28/);
    await pressButton(/^County EMS/);
    return app;
  }

  it('moves only the traded shift', async () => {
    const { store } = await openMiddleShift();

    await pickTime('Starts', '2027-01-29T07:00');
    await pressButton('Save shift');

    await waitForCalendar();
    expect(selectShifts(store.getState())).toMatchObject([
      lastShift,
      { id: middleShift.id, series_id: 'series', ...buildShiftTimes('2027-01-29T07:00', '2027-01-30T07:00') },
      firstShift,
    ]);
  });

  it('deletes one shift', async () => {
    const { store } = await openMiddleShift();

    await pressButton('Delete this shift');
    await pressButton('Delete 1 shift');

    await waitForCalendar();
    expect(selectShifts(store.getState())).toEqual([lastShift, firstShift]);
  });

  it('deletes the rest of the series and keeps earlier shifts', async () => {
    const { store } = await openMiddleShift();

    await pressButton('Delete the rest of the rotation');
    await pressButton('Delete 2 shifts');

    await waitForCalendar();
    expect(selectShifts(store.getState())).toEqual([firstShift]);
  });
});

describe('shift that the server rejected', () => {
  it('opens from Home and names the field to check', async () => {
    const { store, server } = await renderApp();
    const shift = build24HourShift('2027-01-25');
    const rejection = { record_type: 'shifts', id: shift.id, errors: { tz: ['Unknown time zone.'] } };
    server.stub('POST /sync', { body: buildSyncResponse({ rejected_records: [rejection] }) });
    await act(() => store.dispatch(saveRecord('shifts', shift)));
    await act(() => store.dispatch(syncNow()));

    await pressButton('See what to correct');
    await pressButton(/^Shift · /);

    expect(await screen.findByText(/Check your phone's time zone/)).toBeOnTheScreen();
  });
});
