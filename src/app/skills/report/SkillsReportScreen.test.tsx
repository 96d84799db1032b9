import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns';

import { pressButton, pressControl } from '@test/actions/presses';
import { buildCall, buildCallSkillEntry, buildShift, buildUser } from '@test/factories/records';
import { renderCallsSegment, renderDuringFirstDownload } from '@test/screens/callsTab';

const SHIFT = buildShift({ agency_label: 'County EMS' });
const OLD_CALL = buildCall({
  occurred_at: '2020-06-10T16:00:00.000Z',
  shift_id: SHIFT.id,
  notes: 'Narrow stairs',
  skill_entries: [buildCallSkillEntry()],
});

async function renderReportScreen() {
  const { services } = await renderCallsSegment('Skills', {
    records: { calls: [OLD_CALL], shifts: [SHIFT] },
  });
  await pressButton('Skills report');
  return services;
}

async function renderAllTimeReport() {
  const services = await renderReportScreen();
  await pressButton('Period: Last 12 months');
  await pressControl('radio', 'All time');
  return services;
}

async function shareReport({ files }) {
  await pressButton('Share PDF');
  await waitFor(() => expect(files.shareFile).toHaveBeenCalled());
  return files.shareFile.mock.lastCall[0].content;
}

it('shares the report under the entered name', async () => {
  const services = await renderAllTimeReport();

  fireEvent.changeText(screen.getByLabelText('Name on the report'), ' Sam Ortiz, NRP ');

  expect(await shareReport(services)).toContain('<h1>Sam Ortiz, NRP</h1>');
});

it('offers the name of the previous report', async () => {
  const services = await renderAllTimeReport();
  fireEvent.changeText(screen.getByLabelText('Name on the report'), 'Sam Ortiz, NRP');
  await shareReport(services);
  await pressButton('Close');

  await pressButton(/^Make a PDF report/);

  expect(screen.getByLabelText('Name on the report')).toHaveDisplayValue('Sam Ortiz, NRP');
});

it('warns that a short period can identify a call', async () => {
  const call = { ...OLD_CALL, occurred_at: subDays(new Date(), 2).toISOString() };
  await renderCallsSegment('Skills', { records: { calls: [call] } });
  await pressButton('Skills report');

  await pressButton('Period: Last 12 months');
  await pressControl('radio', 'Last 7 days');

  expect(screen.getByText('A call could be recognized')).toBeOnTheScreen();
});

it('warns that totals are incomplete during the first download', async () => {
  await renderDuringFirstDownload('Skills');

  await pressButton('Skills report');

  expect(screen.getByText('These totals may be too low')).toBeOnTheScreen();
});

it('omits call details, agencies and the email address', async () => {
  const services = await renderAllTimeReport();

  const html = await shareReport(services);

  expect(html).not.toMatch(/Narrow stairs|Chest pain|County EMS|2020/);
  expect(html).not.toContain(buildUser().email);
});

it('asks for another period when the period has no skills', async () => {
  const { files } = await renderReportScreen();

  await pressButton('Share PDF');

  expect(screen.getByRole('radio', { name: 'All time' })).toBeOnTheScreen();
  expect(files.shareFile).not.toHaveBeenCalled();
});

it('requires a name', async () => {
  await renderAllTimeReport();
  fireEvent.changeText(screen.getByLabelText('Name on the report'), ' ');

  await pressButton('Share PDF');

  expect(await screen.findByText('Enter the name to show on the report.')).toBeOnTheScreen();
});

it('says when the report could not be created', async () => {
  const { printing } = await renderAllTimeReport();
  printing.renderDocument.mockRejectedValue(new Error('Rendering failed'));

  await pressButton('Share PDF');

  expect(await screen.findByText("Couldn't create the report. Try again.")).toBeOnTheScreen();
});
