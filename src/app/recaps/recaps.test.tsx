import { act, screen } from '@testing-library/react-native';

import { syncNow } from '@/store/sync/thunks';
import { pressButton } from '@test/actions/presses';
import { buildErrorResponse, createFakeServer } from '@test/fakes/createFakeServer';
import { renderCallsSegment } from '@test/screens/callsTab';

const WEEK = { call_count: 20, shift_hours: 48, sleep_hours: 6.1, mood: null, stress: 3.5, energy: 3 };
const PREVIEW = {
  id: 'recap-1',
  week_start: '2027-01-11',
  call_count: 20,
  shift_hours: 48,
  sleep_hours: 6.1,
};
const TEASER = { ...PREVIEW, shift_hours: null, sleep_hours: null };
const STATS = {
  week: WEEK,
  baseline: { ...WEEK, call_count: 16.5, mood: 4 },
  baseline_week_count: 4,
  shift_count: 2,
  check_in_count: 5,
  skill_count: 31,
  acuity_counts: [{ acuity: 3, count: 20 }],
  call_type_counts: [{ dispatch_type: 'fall', count: 20 }],
};
const RECAP = {
  id: PREVIEW.id,
  week_start: PREVIEW.week_start,
  summary: 'You logged 20 calls.',
  stats: STATS,
};

let server;

beforeEach(() => {
  server = createFakeServer();
  server.stub('GET /recaps', { body: [PREVIEW] });
  server.stub('GET /recaps/recap-1', { body: RECAP });
  server.stub('DELETE /recaps/recap-1', () => {
    server.stub('GET /recaps', { body: [] });
    return { status: 204 };
  });
});

function renderAnalytics(options) {
  return renderCallsSegment('Analytics', { server, ...options });
}

async function openRecap(options) {
  await renderAnalytics(options);
  await pressButton(/^Your recap · Jan 11–17/);
}

describe('latest recap row', () => {
  it('summarizes the week for a paid user', async () => {
    await renderAnalytics();

    expect(await screen.findByText('20 calls, 48 hours, 6.1 h average sleep')).toBeOnTheScreen();
  });

  it('shows the recomputed recap after a sync', async () => {
    const { store } = await renderAnalytics();
    await screen.findByText(/^20 calls/);
    server.stub('GET /recaps', { body: [{ ...PREVIEW, call_count: 21 }] });

    await act(() => store.dispatch(syncNow()));

    expect(await screen.findByText(/^21 calls/)).toBeOnTheScreen();
  });

  it('shows a free user only the teaser', async () => {
    server.stub('GET /recaps', { body: [TEASER] });

    await renderAnalytics({ isPro: false });

    expect(await screen.findByText('20 calls · See the full week with Pro')).toBeOnTheScreen();
  });

  it('replaces the teaser after a purchase', async () => {
    server.stubOnce('GET /recaps', { body: [TEASER] });
    await renderAnalytics({ isPro: false });

    await pressButton('Unlock with Pro');
    await pressButton('Start free trial');

    expect(await screen.findByText('20 calls, 48 hours, 6.1 h average sleep')).toBeOnTheScreen();
  });

  it('opens the recap after a purchase', async () => {
    await openRecap({ isPro: false });

    await pressButton('Start free trial');

    expect(await screen.findByText(RECAP.summary)).toBeOnTheScreen();
  });

  it('shows a loading state until the response arrives', async () => {
    const sendResponse = server.deferNextResponse('GET /recaps');
    await renderAnalytics();
    expect(screen.getByText('Loading your recap')).toBeOnTheScreen();

    await act(async () => sendResponse({ body: [] }));

    expect(await screen.findByText(/^Arrives the Monday after/)).toBeOnTheScreen();
  });

  it('says when the device is offline', async () => {
    server.setReachable(false);

    await renderAnalytics();

    expect(await screen.findByText("You're offline. Your charts still work.")).toBeOnTheScreen();
  });

  it('retries after an error', async () => {
    server.stubOnce('GET /recaps', buildErrorResponse(500, 'internal_error'));
    await renderAnalytics();

    await pressButton('Retry');

    expect(await screen.findByText('Your recap · Jan 11–17')).toBeOnTheScreen();
  });
});

describe('full recap', () => {
  it('compares the week with the previous weeks', async () => {
    await openRecap();

    expect(await screen.findByRole('img', { name: 'Calls: 20. Usually 16.5' })).toBeOnTheScreen();
  });

  it('omits a measure that was not reported', async () => {
    await openRecap();
    await screen.findByText(RECAP.summary);

    expect(screen.queryByRole('img', { name: /^Mood/ })).toBeNull();
  });

  it('has no comparison without previous weeks', async () => {
    const stats = { ...STATS, baseline: null, baseline_week_count: 0 };
    server.stub('GET /recaps/recap-1', { body: { ...RECAP, stats } });

    await openRecap();

    expect(await screen.findByText('There are no recent weeks to compare with yet.')).toBeOnTheScreen();
    expect(screen.queryByText(/^Usually/)).toBeNull();
  });

  it('says when another device has deleted the recap', async () => {
    server.stub('GET /recaps/recap-1', buildErrorResponse(404, 'not_found'));

    await openRecap();

    expect(await screen.findByRole('heading', { name: 'This recap was deleted' })).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it('returns from the recap to Analytics', async () => {
    await openRecap();

    await pressButton('Delete recap');
    await pressButton('Delete');

    expect(await screen.findByText(/^Arrives the Monday after/)).toBeOnTheScreen();
  });

  it('is available to a free user in the history', async () => {
    await renderAnalytics({ isPro: false });
    await pressButton('All weekly recaps');

    await pressButton('Delete recap for Jan 11–17, 2027');
    await pressButton('Delete');

    expect(await screen.findByRole('heading', { name: 'No recaps yet' })).toBeOnTheScreen();
  });

  it('can be repeated after a failure', async () => {
    server.stubOnce('DELETE /recaps/recap-1', buildErrorResponse(500, 'internal_error'));
    await openRecap();
    await pressButton('Delete recap');
    await pressButton('Delete');

    await screen.findByRole('button', { name: 'Delete', busy: false });
    await pressButton('Delete');

    expect(await screen.findByText('Recap deleted')).toBeOnTheScreen();
  });
});
