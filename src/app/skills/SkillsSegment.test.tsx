import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@test/actions/presses';
import { buildCall, buildCallSkillEntry, buildUser } from '@test/factories/records';
import { buildEntryOf } from '@test/factories/skills';
import { toTimestamp } from '@test/factories/timestamps';
import { installFakeClock } from '@test/fakes/fakeClock';
import { renderCallsSegment, renderDuringFirstDownload } from '@test/screens/callsTab';

const records = {
  calls: [
    buildCall({
      occurred_at: toTimestamp('2027-01-21T12:00'),
      skill_entries: [buildCallSkillEntry({ success: true })],
    }),
  ],
  skill_entries: [
    buildEntryOf('iv_access', { performed_at: toTimestamp('2027-01-02T12:00'), success: false }),
    buildEntryOf('io_access', { performed_at: toTimestamp('2025-01-02T12:00') }),
  ],
};

installFakeClock(new Date('2027-01-22T12:00'));

it('sends a free user to the Paywall, and to the map after a purchase', async () => {
  await renderCallsSegment('Skills', { isPro: false });

  await pressButton('Start free trial');

  expect(await screen.findByRole('heading', { name: 'Competency map' })).toBeOnTheScreen();
});

it('says how to fill an empty map', async () => {
  await renderCallsSegment('Skills');

  expect(screen.getByText(/^No skills in this period/)).toBeOnTheScreen();
});

it('shows a loading state during the first download', async () => {
  await renderDuringFirstDownload('Skills');

  expect(screen.getByRole('progressbar', { name: 'Loading your skills' })).toBeOnTheScreen();
  expect(screen.queryByText(/^No skills in this period/)).toBeNull();
});

it('counts the call skills and standalone entries of the last 12 months', async () => {
  await renderCallsSegment('Skills', { records });

  expect(screen.getByRole('button', { name: 'Access: 2 times' })).toBeOnTheScreen();
});

it('counts the chosen period', async () => {
  await renderCallsSegment('Skills', { records });

  await pressButton('Period: Last 12 months');
  await pressControl('radio', 'All time');

  expect(screen.getByRole('button', { name: 'Access: 3 times' })).toBeOnTheScreen();
});

it("shows each skill's count, success rate and last performance", async () => {
  await renderCallsSegment('Skills', { records });

  await pressButton(/^Access/);

  const name = 'IV · 2 times · Last performed yesterday · Success on patients 50% (1 of 2)';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('shows a last performance from before the period', async () => {
  await renderCallsSegment('Skills', { records });

  await pressButton(/^Access/);

  expect(screen.getByRole('button', { name: 'IO · 0 times · Last performed 2 years ago' })).toBeOnTheScreen();
});

it("suggests skills within the user's role", async () => {
  await renderCallsSegment('Skills', { user: buildUser({ role: 'emt' }) });

  expect(screen.getByText('AED shock')).toBeOnTheScreen();
  expect(screen.queryByText('Intubation')).toBeNull();
});
