import { act, screen } from '@testing-library/react-native';

import { deleteCall } from '@/store/calls/thunks';
import { pressButton, pressControl } from '@test/actions/presses';
import { buildCall, buildCallSkillEntry, buildShift } from '@test/factories/records';
import { buildShiftTimes, toTimestamp } from '@test/factories/timestamps';
import { installFakeClock } from '@test/fakes/fakeClock';
import { renderCallsSegment, renderDuringFirstDownload } from '@test/screens/callsTab';

const FALL = buildCall({ dispatch_type: 'fall', acuity: 4, occurred_at: toTimestamp('2027-01-20T12:00') });
const STROKE = buildCall({
  dispatch_type: 'stroke',
  acuity: 1,
  occurred_at: toTimestamp('2027-01-19T12:00'),
  skill_entries: [buildCallSkillEntry()],
});
const OLD_SEIZURE = buildCall({ dispatch_type: 'seizure', occurred_at: toTimestamp('2025-03-01T12:00') });
const records = {
  calls: [FALL, STROKE, OLD_SEIZURE],
  shifts: [buildShift({ agency_label: 'Metro', ...buildShiftTimes('2027-01-20T07:00', '2027-01-20T19:00') })],
};

installFakeClock(new Date('2027-01-22T12:00'));

function listChartedTypes() {
  return ['Fall', 'Stroke', 'Seizure'].filter((type) => screen.queryByRole('img', { name: `${type}: 1` }));
}

describe('free user', () => {
  it('sees calls per week and no paid chart', async () => {
    await renderCallsSegment('Analytics', { records, isPro: false });

    expect(screen.getByRole('button', { name: 'This week: 2 calls' })).toBeOnTheScreen();
    expect(listChartedTypes()).toEqual([]);
  });

  it('sees the paid charts after a purchase from a locked section', async () => {
    await renderCallsSegment('Analytics', { records, isPro: false });

    await pressButton('Unlock with Pro');
    await pressButton('Start free trial');

    expect(await screen.findByRole('img', { name: 'Critical: 1 call' })).toBeOnTheScreen();
  });
});

it('gives guidance in each empty chart', async () => {
  await renderCallsSegment('Analytics');

  expect(screen.getByText('Log a call and your weeks start to fill in here.')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'No calls to chart' })).toBeOnTheScreen();
  expect(screen.getByText(/^No skills to chart/)).toBeOnTheScreen();
});

it('shows a loading state during the first download', async () => {
  await renderDuringFirstDownload('Analytics');

  expect(screen.getByRole('progressbar', { name: 'Loading your charts' })).toBeOnTheScreen();
  expect(screen.queryByText('No calls to chart')).toBeNull();
});

it('charts the last 90 days by default', async () => {
  await renderCallsSegment('Analytics', { records });

  expect(listChartedTypes()).toEqual(['Fall', 'Stroke']);
});

it('charts the chosen period', async () => {
  await renderCallsSegment('Analytics', { records });

  await pressButton('Period: Last 90 days');
  await pressControl('radio', 'All time');

  expect(listChartedTypes()).toEqual(['Fall', 'Stroke', 'Seizure']);
});

it('charts the calls and skills of the chosen agency', async () => {
  await renderCallsSegment('Analytics', { records });

  await pressButton('Agency: All agencies');
  await pressControl('radio', 'Metro');

  expect(listChartedTypes()).toEqual(['Fall']);
  expect(screen.getByText(/^No skills to chart/)).toBeOnTheScreen();
});

it('lists the remaining call types under See all', async () => {
  const types = ['fall', 'stroke', 'chest_pain', 'cardiac_arrest'];
  const calls = [...types, ...types, 'seizure'].map((type) =>
    buildCall({ dispatch_type: type, occurred_at: FALL.occurred_at }),
  );
  await renderCallsSegment('Analytics', { records: { calls } });

  await pressButton('See all call types');

  expect(screen.getByRole('img', { name: 'Seizure: 1' })).toBeOnTheScreen();
});

it('shows the total of a tapped skill exposure column', async () => {
  await renderCallsSegment('Analytics', { records });

  await pressButton(/^Dec 1, 2026/);

  expect(screen.getByText('Dec 1, 2026 – Dec 31, 2026: 0 skills')).toBeOnTheScreen();
});

it('removes a deleted call from every count', async () => {
  const { store } = await renderCallsSegment('Analytics', { records });

  await act(() => store.dispatch(deleteCall(STROKE.id)));

  expect(await screen.findByRole('button', { name: 'This week: 1 call' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Critical: 0 calls' })).toBeOnTheScreen();
  expect(listChartedTypes()).toEqual(['Fall']);
  expect(screen.getByText(/^No skills to chart/)).toBeOnTheScreen();
});
