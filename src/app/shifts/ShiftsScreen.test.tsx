import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton } from '@test/actions/presses';
import { buildCall, buildCallAt } from '@test/factories/records';
import { toTimestamp } from '@test/factories/timestamps';
import { flushPromises } from '@test/fakes/fakeClock';
import { build24HourShift, installShiftClock, renderShiftsTab } from '@test/screens/shifts';

installShiftClock();

async function enableReminder() {
  fireEvent(screen.getByLabelText('End-of-shift reminder'), 'valueChange', true);
  await act(flushPromises);
}

describe('calendar', () => {
  it('tells a new user how to add shifts', async () => {
    await renderShiftsTab();

    expect(screen.getByRole('heading', { name: 'No shifts yet' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add my shifts' })).toBeOnTheScreen();
  });

  it('shows the shifts of the next month', async () => {
    await renderShiftsTab({ shifts: [build24HourShift('2027-02-03')] });

    await pressButton('Next month');

    expect(screen.getByRole('button', { name: 'Wednesday, February 3, 24 h shift' })).toBeOnTheScreen();
  });

  it('returns to the current month', async () => {
    await renderShiftsTab();
    await pressButton('Previous month');

    await pressButton('Current month');

    expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
  });

  it("opens a call from its day's detail", async () => {
    const call = buildCall({
      dispatch_type: 'fall',
      occurred_at: toTimestamp('2027-01-13T03:00'),
      notes: 'Narrow stairs',
    });
    await renderShiftsTab({ shifts: [build24HourShift('2027-01-12')], calls: [call] });

    await pressButton(/^Tuesday, January 12/);
    await pressButton(/^Fall/);

    expect(await screen.findByText('Narrow stairs')).toBeOnTheScreen();
  });

  it('names the weekday of a call after midnight', async () => {
    await renderShiftsTab({
      shifts: [build24HourShift('2027-01-12')],
      calls: [buildCallAt('2027-01-13T03:00')],
    });

    await pressButton(/^Tuesday, January 12/);

    expect(screen.getByRole('button', { name: / · Wed · / })).toBeOnTheScreen();
  });
});

describe('weekly load', () => {
  it('shows a heavy week above 60 scheduled hours', async () => {
    await renderShiftsTab({
      shifts: ['2027-01-18', '2027-01-20', '2027-01-23'].map((day) => build24HourShift(day)),
    });

    expect(screen.getByText('A heavy week: 72 hours scheduled')).toBeOnTheScreen();
  });

  it("shows a week's value when its bar is tapped", async () => {
    await renderShiftsTab({ calls: [buildCallAt('2027-01-12T12:00')] });

    await pressButton('Jan 11–17: 1 call');

    expect(screen.getByText('Jan 11–17: 1 call · 0 the week before')).toBeOnTheScreen();
  });
});

describe('end-of-shift reminder', () => {
  it('is scheduled for the end of the current shift', async () => {
    const shift = build24HourShift('2027-01-22');
    const { services } = await renderShiftsTab({ shifts: [shift] });

    await enableReminder();

    expect(services.notifications.getScheduled()).toMatchObject([{ triggerAt: shift.ends_at }]);
  });

  it('links to system settings when permission is denied', async () => {
    const { services } = await renderShiftsTab();
    services.notifications.setPermission(false);
    await enableReminder();

    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('opens the check-in sheet when tapped', async () => {
    const { services } = await renderShiftsTab();

    act(() => services.notifications.emitTap({ kind: 'endOfShift' }));

    expect(await screen.findByRole('button', { name: 'Save check-in' })).toBeOnTheScreen();
  });
});
