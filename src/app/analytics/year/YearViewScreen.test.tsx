import { act, fireEvent, screen } from '@testing-library/react-native';

import { preferencesChanged } from '@/store/preferences/slice';
import { pressButton } from '@test/actions/presses';
import { buildCallAt } from '@test/factories/records';
import { installFakeClock } from '@test/fakes/fakeClock';
import { renderCallsSegment } from '@test/screens/callsTab';

const calls = ['2027-01-21T09:00', '2026-12-09T23:30', '2026-12-09T08:00', '2025-07-04T12:00'].map((time) =>
  buildCallAt(time),
);

installFakeClock(new Date('2027-01-22T12:00'));

async function renderAnalytics({ isPro = true, isEarlyAccessEnabled = true } = {}) {
  const { store } = await renderCallsSegment('Analytics', { records: { calls }, isPro });
  act(() => void store.dispatch(preferencesChanged({ isEarlyAccessEnabled })));
}

async function renderYearView() {
  await renderAnalytics();
  await pressButton(/^Your year/);
}

it.each([{ isEarlyAccessEnabled: false }, { isPro: false }])('is not offered with %j', async (options) => {
  await renderAnalytics(options);

  expect(screen.queryByText('Your year')).toBeNull();
});

it('shows the call count of a tapped day', async () => {
  await renderYearView();
  const december = screen.getByRole('img', { name: 'December 2026: 2 calls' });
  fireEvent(december, 'layout', { nativeEvent: { layout: { width: 70 } } });

  fireEvent(december, 'responderRelease', { nativeEvent: { locationX: 25, locationY: 15 } });

  expect(screen.getByLabelText('Wed, Dec 9, 2026: 2 calls')).toBeOnTheScreen();
});

it('steps to the previous day', async () => {
  await renderYearView();

  await pressButton('Previous day');

  expect(screen.getByLabelText('Yesterday: 1 call')).toBeOnTheScreen();
});

it('opens a call of the selected day', async () => {
  await renderYearView();
  await pressButton('Previous day');

  await pressButton('Yesterday: 1 call');
  await pressButton(/^Chest pain/);

  expect(await screen.findByRole('button', { name: 'Delete call' })).toBeOnTheScreen();
});

it('pages back as far as the first call', async () => {
  await renderYearView();

  await pressButton('Previous year');

  expect(screen.getByRole('img', { name: 'July 2025: 1 call' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous year' })).toBeDisabled();
});
