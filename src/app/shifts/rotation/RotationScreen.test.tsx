import { act, fireEventAsync, screen } from '@testing-library/react-native';

import * as rotations from '@/lib/shifts/rotations';
import { selectShifts } from '@/store/records/selectors';
import { deleteRecords } from '@/store/records/thunks';
import { pickDateTime } from '@test/actions/pickers';
import { pressButton, pressControl } from '@test/actions/presses';
import { buildShiftTimes } from '@test/factories/timestamps';
import { installShiftClock, renderShiftsTab } from '@test/screens/shifts';

installShiftClock();

async function openRotation() {
  await pressButton('Add shifts');
  await pressButton('A repeating rotation');
}

async function reopenAfterDeletion(deletedCount: number) {
  const { store } = await renderShiftsTab();
  await openRotation();
  await pressButton('Add 122 shifts');
  await screen.findByText('122 shifts added');
  const shiftIds = selectShifts(store.getState()).map(({ id }) => id);
  await act(() => store.dispatch(deleteRecords('shifts', shiftIds.slice(0, deletedCount))));
  await openRotation();
  return store;
}

describe('RotationScreen', () => {
  it('adds a year of 24/48 from a chosen day in at most 6 taps', async () => {
    const { store } = await renderShiftsTab();
    const taps = [
      ['button', 'Saturday, January 23'],
      ['button', 'Start a rotation'],
      ['radio', /^24\/48/],
      ['button', 'Add 122 shifts'],
    ];

    for (const [role, name] of taps) {
      await pressControl(role, name);
    }

    await screen.findByText('122 shifts added');
    expect(taps.length).toBeLessThanOrEqual(6);
    expect(selectShifts(store.getState())[0]).toMatchObject(
      buildShiftTimes('2028-01-21T07:00', '2028-01-22T07:00'),
    );
  });

  it('previews the pattern from the tapped day', async () => {
    await renderShiftsTab();
    await openRotation();

    await pressControl('radio', /^24\/72/);
    await pressButton('Sunday, January 24');

    expect(screen.getAllByRole('button', { name: /24 h shift$/ })).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Thursday, January 28, 24 h shift' })).toBeOnTheScreen();
  });

  it('names the typed agency in the summary', async () => {
    await renderShiftsTab();
    await openRotation();

    await fireEventAsync.changeText(screen.getByLabelText('Agency (optional)'), 'County EMS');

    expect(screen.getByText(/^County EMS · /)).toBeOnTheScreen();
  });

  it('does not expand the rotation again when the agency changes', async () => {
    await renderShiftsTab();
    const expandRotation = jest.spyOn(rotations, 'expandRotation');
    await openRotation();

    await fireEventAsync.changeText(screen.getByLabelText('Agency (optional)'), 'County EMS');

    expect(expandRotation).toHaveBeenCalledTimes(1);
  });

  it('adds no duplicate when applied twice', async () => {
    const { store } = await renderShiftsTab();
    await openRotation();
    await pressButton('Add 122 shifts');
    await openRotation();

    await pressButton('Nothing to add');

    await screen.findByText('Already on your calendar');
    expect(selectShifts(store.getState())).toHaveLength(122);
  });

  it('says that it skips a deleted shift', async () => {
    await reopenAfterDeletion(1);

    expect(await screen.findByLabelText('Bring back 1 deleted shift')).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Nothing to add' })).toBeOnTheScreen();
  });

  it('restores deleted shifts on request', async () => {
    const store = await reopenAfterDeletion(2);

    await pressControl('switch', 'Bring back 2 deleted shifts');
    await pressButton('Add 2 shifts');

    await screen.findByText('2 shifts added');
    expect(selectShifts(store.getState())).toHaveLength(122);
  });

  it('restores a rotation that was deleted entirely', async () => {
    const store = await reopenAfterDeletion(122);
    await screen.findByRole('switch', { name: 'Bring back 122 deleted shifts', checked: true });

    await pressButton('Add 122 shifts');

    expect(selectShifts(store.getState())).toHaveLength(122);
  });

  it('adds a custom cycle of nights as one series', async () => {
    const { store } = await renderShiftsTab();
    await openRotation();

    await pressControl('radio', /^My own cycle/);
    await pressButton('Increase cycle length');
    await pressControl('checkbox', 'Work on day 8, Fri');
    await pressButton('Starts');
    await pickDateTime(new Date('2027-01-22T18:30'));
    await pressControl('radio', '1 month');
    await pressButton('Add 3 shifts');

    await screen.findByText('3 shifts added');
    const shifts = selectShifts(store.getState());
    expect(shifts.at(-1)).toMatchObject({
      ...buildShiftTimes('2027-01-29T18:30', '2027-01-30T06:30'),
      type: 'night',
    });
    expect([...new Set(shifts.map((shift) => shift.series_id))]).toEqual([expect.any(String)]);
  });

  it('refuses a custom cycle without a work day', async () => {
    await renderShiftsTab();
    await openRotation();
    await pressControl('radio', /^My own cycle/);

    await pressButton('Nothing to add');

    expect(await screen.findByText('Tap at least one day that you work.')).toBeOnTheScreen();
  });
});
