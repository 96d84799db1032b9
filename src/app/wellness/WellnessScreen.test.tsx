import { fireEvent, screen } from '@testing-library/react-native';

import { selectCheckIns } from '@/store/records/selectors';
import { pressButton, pressControl } from '@test/actions/presses';
import { buildCall } from '@test/factories/records';
import {
  buildNightShift,
  buildNightShiftRecords,
  buildPastCheckIn,
  getPastTimestamp,
} from '@test/factories/wellness';
import { createFakeServer } from '@test/fakes/createFakeServer';
import { renderApp } from '@test/render/renderApp';
import { installWellnessClock, renderWellnessTab } from '@test/screens/wellness';

const CHART_WIDTH = 280;

installWellnessClock();

function renderRecords({ checkIns, shifts = [] }) {
  return renderWellnessTab({ records: { check_ins: checkIns, shifts } });
}

function getChart() {
  return screen.getByRole('img', { name: /^Line chart/ });
}

function tapChartDay(dayIndex, dayCount = 7) {
  const locationX = ((dayIndex + 0.5) / dayCount) * CHART_WIDTH;
  fireEvent(getChart(), 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
  fireEvent(getChart(), 'responderRelease', { nativeEvent: { locationX } });
}

it('offers a new user a check-in', async () => {
  await renderWellnessTab();

  await pressButton('Check in');

  expect(screen.getByRole('heading', { name: 'How are you doing?' })).toBeOnTheScreen();
});

it('reports no missing data during the first download', async () => {
  const server = createFakeServer();
  server.deferNextResponse('POST /sync');

  await renderWellnessTab({ server });

  expect(screen.getByText('Loading your check-ins')).toBeOnTheScreen();
  expect(screen.queryByText('No clear pattern yet')).toBeNull();
});

describe('chart', () => {
  const checkIns = [
    buildPastCheckIn(0, { mood: 4, sleep_hours: 0 }),
    buildPastCheckIn(2, { mood: 2, sleep_hours: 8 }, '23:50'),
    buildPastCheckIn(20, { mood: 1 }),
  ];

  it('summarizes the selected range', async () => {
    await renderRecords({ checkIns });

    await pressControl('tab', '30 days');

    expect(getChart()).toHaveAccessibleName(/last 30 days. Mood averaged 2.3 over 3 days/);
  });

  it('omits missing days from the sleep view', async () => {
    await renderRecords({ checkIns });

    await pressControl('radio', 'Sleep');

    expect(getChart()).toHaveAccessibleName(/Sleep averaged 4.0 h over 2 days/);
  });

  it('shows the values of a tapped day', async () => {
    await renderRecords({ checkIns });

    tapChartDay(4);

    expect(screen.getByText('Wednesday, January 20')).toBeOnTheScreen();
    expect(screen.getByText('Mood 2.0')).toBeOnTheScreen();
  });

  it('shows the mean of a tapped dot that spans several days', async () => {
    await renderRecords({ checkIns });
    await pressControl('tab', '30 days');

    tapChartDay(28, 30);

    expect(screen.getByText('Jan 20–22 · Average of 2 days')).toBeOnTheScreen();
    expect(screen.getByText('Mood 3.0')).toBeOnTheScreen();
  });

  it('says that a tapped day is missing', async () => {
    await renderRecords({ checkIns });

    tapChartDay(5);

    expect(screen.getByText('Thursday, January 21 · Not recorded')).toBeOnTheScreen();
  });
});

describe('patterns and recovery', () => {
  it('shows both means and both sample sizes of a pattern', async () => {
    await renderRecords(buildNightShiftRecords([4, 5, 4, 3, 4], [2, 2, 1, 3, 2, 2]));

    expect(screen.getByText('Stress runs higher after night shifts')).toBeOnTheScreen();
    expect(screen.getByLabelText('After nights: 4.0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Other days: 2.0')).toBeOnTheScreen();
    expect(screen.getByText('From 5 days after nights and 6 other days')).toBeOnTheScreen();
  });

  it('lists the data that each condition still needs', async () => {
    await renderRecords(buildNightShiftRecords([4, 5], [2, 2, 1, 3, 2]));

    await pressButton(/^No clear pattern yet/);

    expect(screen.getAllByText(/^Needs check-ins on/)).toHaveLength(5);
  });

  it('names the 90-day baseline on the recovery card', async () => {
    const checkIns = [buildPastCheckIn(0, { sleep_hours: 4 }), buildPastCheckIn(5, { sleep_hours: 8 })];

    await renderRecords({ checkIns, shifts: [buildNightShift(0)] });

    expect(screen.getByLabelText('90-day average: 6.0 h')).toBeOnTheScreen();
  });

  it('makes no comparison when all sleep was reported after a shift', async () => {
    const checkIns = [buildPastCheckIn(0, { sleep_hours: 3 })];

    await renderRecords({ checkIns, shifts: [buildNightShift(0)] });

    expect(screen.getByText('You sleep 3 hours after shifts')).toBeOnTheScreen();
  });
});

describe('check-in history', () => {
  async function openCheckIn() {
    const { store } = await renderRecords({ checkIns: [buildPastCheckIn(1, { sleep_hours: 6 })] });
    await pressButton('All check-ins');
    await pressButton(/^Yesterday/);
    return () => selectCheckIns(store.getState());
  }

  it('edits a check-in', async () => {
    const getCheckIns = await openCheckIn();

    await pressButton('Increase sleep');
    await pressButton('Save check-in');

    expect(getCheckIns()).toMatchObject([{ sleep_hours: 6.5 }]);
  });

  it('shows the empty state after the last check-in is deleted', async () => {
    await openCheckIn();

    await pressButton('Delete check-in');
    await pressButton('Delete');

    expect(await screen.findByText('No check-ins yet')).toBeOnTheScreen();
  });
});

it("shows this week's hours and sleep on Home", async () => {
  const records = {
    calls: [buildCall({ occurred_at: getPastTimestamp(0, '03:00') })],
    shifts: [buildNightShift(0)],
    check_ins: [buildPastCheckIn(0, { sleep_hours: 6.5 })],
  };

  await renderApp({ records });

  expect(await screen.findByText('12 h')).toBeOnTheScreen();
  expect(screen.getByText('6.5 h')).toBeOnTheScreen();
});
