import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCall } from '@test/factories/records';
import { toTimestamp } from '@test/factories/timestamps';
import { advanceClock } from '@test/fakes/fakeClock';
import { renderWithStore } from '@test/render/renderWithStore';
import { build24HourShift, installShiftClock } from '@test/screens/shifts';

import { HomeShiftSections } from './HomeShiftSections';

installShiftClock();

const ARC_WIDTH = 300;
const midShiftCall = buildCall({
  dispatch_type: 'fall',
  acuity: 3,
  occurred_at: toTimestamp('2027-01-22T19:00'),
});

function renderSections(shiftDays, calls = []) {
  const shifts = shiftDays.map((day) => build24HourShift(day));
  return renderWithStore(<HomeShiftSections />, { records: { shifts, calls } });
}

function tapArcMidpoint() {
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: ARC_WIDTH } } });
  fireEvent(screen.getByRole('img'), 'responderRelease', { nativeEvent: { locationX: ARC_WIDTH / 2 } });
}

describe('on duty', () => {
  it('summarizes the current shift', async () => {
    await renderSections(['2027-01-22'], [midShiftCall]);

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Shift from 07:00 to 07:00, 9 h 20 min left, 1 call so far',
    );
  });

  it('counts down each minute', async () => {
    await renderSections(['2027-01-22']);

    await act(() => advanceClock(60_000));

    expect(screen.getByText('9 h 19 min left')).toBeOnTheScreen();
  });

  it('names a call when its marker is tapped', async () => {
    await renderSections(['2027-01-22'], [midShiftCall]);

    tapArcMidpoint();

    expect(screen.getByText('19:00 · Fall · Urgent')).toBeOnTheScreen();
  });

  it('has no marker for a call that is hidden from Home', async () => {
    await renderSections(['2027-01-22'], [{ ...midShiftCall, is_hidden_from_home: true }]);

    tapArcMidpoint();

    expect(screen.queryByText(/Fall/)).toBeNull();
  });
});

describe('off duty', () => {
  it.each([
    [['2027-01-23'], 'Next shift · Tomorrow'],
    [['2027-01-21'], 'No more shifts scheduled'],
    [[], 'No shift today'],
  ])('with shifts on %j shows "%s"', async (shiftDays, expectedTitle) => {
    await renderSections(shiftDays);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});

describe('burnout flag', () => {
  const currentWeekDays = ['2027-01-18', '2027-01-20', '2027-01-22'];

  it('is shown when the week exceeds each of the previous eight', async () => {
    await renderSections([...currentWeekDays, '2026-11-16', '2026-11-18', '2026-11-20']);

    expect(screen.getByText(/^A heavy week/)).toBeOnTheScreen();
  });

  it('is hidden when the eighth previous week had as many hours', async () => {
    await renderSections([...currentWeekDays, '2026-11-23', '2026-11-25', '2026-11-27']);

    expect(screen.queryByText(/^A heavy week/)).toBeNull();
  });
});
