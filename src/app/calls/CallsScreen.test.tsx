import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { addHours, subHours } from 'date-fns';

import { selectCalls } from '@/store/records/selectors';
import { saveRecord, saveRecords } from '@/store/records/thunks';
import { pickDateTime } from '@test/actions/pickers';
import { pressButton, pressControl } from '@test/actions/presses';
import { buildCall, buildShift, buildSyncResponse } from '@test/factories/records';
import { buildShiftTimes, toTimestamp } from '@test/factories/timestamps';
import { createFakeServer } from '@test/fakes/createFakeServer';
import { installFakeClock } from '@test/fakes/fakeClock';
import { renderApp } from '@test/render/renderApp';

const FALL = buildCall({
  dispatch_type: 'fall',
  acuity: 4,
  notes: 'Narrow stairs',
  occurred_at: toTimestamp('2025-06-11T03:00'),
});
const STROKE = buildCall({
  dispatch_type: 'stroke',
  acuity: 1,
  occurred_at: toTimestamp('2025-06-10T12:00'),
});
const SHIFT = buildShift(buildShiftTimes('2025-06-10T07:00', '2025-06-11T07:00'));

async function renderCallsTab(calls = [FALL, STROKE]) {
  const result = await renderApp({ records: { calls, shifts: [SHIFT] } });
  await pressControl('tab', 'Calls');
  return result;
}

async function searchCalls(query) {
  await pressButton('Search calls');
  fireEvent.changeText(screen.getByLabelText('Search'), query);
}

function listVisibleTypes() {
  return ['Fall', 'Stroke'].filter((type) =>
    screen.queryByRole('button', { name: new RegExp(`^${type} · `) }),
  );
}

installFakeClock();

it('says what to do when there are no calls', async () => {
  await renderCallsTab([]);

  expect(screen.getByRole('heading', { name: 'No calls yet — log your first' })).toBeOnTheScreen();
});

describe('after an interrupted first download', () => {
  async function renderWithFirstPage() {
    const server = createFakeServer();
    server.stubOnce('POST /sync', {
      body: buildSyncResponse({ changes: { calls: [FALL] }, has_more: true }),
    });
    server.stub('POST /sync', { status: 503 });
    await renderApp({ server });
    await pressControl('tab', 'Calls');
  }

  it('marks the number of matches as partial', async () => {
    await renderWithFirstPage();

    await searchCalls('stairs');

    expect(screen.getByText('1 match so far')).toBeOnTheScreen();
  });

  it('explains why a search can find nothing', async () => {
    await renderWithFirstPage();

    await searchCalls('stroke');

    expect(screen.getByText(/hasn't finished downloading/)).toBeOnTheScreen();
  });
});

it('groups calls under their shift', async () => {
  await renderCallsTab();

  expect(screen.getByRole('heading', { name: 'Tue, Jun 10, 2025 · County EMS' })).toBeOnTheScreen();
  expect(screen.getByText('2 calls')).toBeOnTheScreen();
});

it('names the weekday of a call after midnight', async () => {
  await renderCallsTab();

  expect(screen.getByRole('button', { name: /^Fall · .* · Wed · / })).toBeOnTheScreen();
});

it('does not label an ongoing shift with the earlier day on which it started', async () => {
  const now = new Date();
  const shift = buildShift({
    starts_at: subHours(now, 26).toISOString(),
    ends_at: addHours(now, 2).toISOString(),
  });
  await renderApp({ records: { calls: [buildCall({ occurred_at: now.toISOString() })], shifts: [shift] } });

  await pressControl('tab', 'Calls');

  expect(screen.getByRole('heading', { name: /^Current shift/ })).toBeOnTheScreen();
});

it.each([
  ['Type', 'Stroke', ['Stroke']],
  ['Acuity', '4 Less urgent', ['Fall']],
  ['Date', 'Last 7 days', []],
])('applies the %s filter "%s"', async (filterName, optionLabel, expectedTypes) => {
  await renderCallsTab();

  await pressButton(`${filterName} filter: any`);
  await pressControl('radio', optionLabel);

  expect(listVisibleTypes()).toEqual(expectedTypes);
});

it('filters by a custom range of days', async () => {
  await renderCallsTab();
  await pressButton('Date filter: any');
  await pressControl('radio', 'Choose dates');

  await pressButton(/^From/);
  await pickDateTime(new Date('2025-06-11T00:00'));
  await pressButton('Use these dates');

  expect(listVisibleTypes()).toEqual(['Fall']);
});

it('searches notes', async () => {
  await renderCallsTab();

  await searchCalls('stairs');

  expect(listVisibleTypes()).toEqual(['Fall']);
});

it('shows every call again after "Clear filters"', async () => {
  await renderCallsTab();
  await searchCalls('helicopter');

  await pressButton('Clear filters');

  expect(listVisibleTypes()).toEqual(['Fall', 'Stroke']);
});

it('marks a call that is not synced yet', async () => {
  const { store, server } = await renderCallsTab();
  server.setReachable(false);

  await act(() => store.dispatch(saveRecord('calls', FALL)));

  expect(screen.getByRole('button', { name: /^Fall.*Waiting to back up$/ })).toBeOnTheScreen();
});

it('deletes only the chosen call when rows are recycled during its confirmation', async () => {
  const { store } = await renderCallsTab([FALL]);
  const newerCalls = Array.from({ length: 40 }, () => buildCall());
  await userEvent.longPress(screen.getByRole('button', { name: /^Fall/ }));
  await pressButton('Delete call');

  await act(() => store.dispatch(saveRecords('calls', newerCalls)));
  await pressButton('Delete');

  const remainingIds = selectCalls(store.getState()).map((call) => call.id);
  expect(remainingIds.toSorted()).toEqual(newerCalls.map((call) => call.id).toSorted());
});
