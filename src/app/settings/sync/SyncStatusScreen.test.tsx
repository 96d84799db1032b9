import { act, screen } from '@testing-library/react-native';

import { saveRecord } from '@/store/records/thunks';
import { syncNow } from '@/store/sync/thunks';
import { pressButton } from '@test/actions/presses';
import {
  buildCall,
  buildCheckIn,
  buildJournalEntry,
  buildShift,
  buildSkillEntry,
  buildSyncResponse,
} from '@test/factories/records';
import { renderApp } from '@test/render/renderApp';
import { openSettingsRow } from '@test/screens/settings';

it.each([
  ['calls', buildCall(), 'vital_sets.0.spo2', /in vitals set 1/, "This call couldn't be backed up"],
  ['check_ins', buildCheckIn(), 'sleep_hours', /Check sleep/, 'Save check-in'],
  ['shifts', buildShift(), 'ends_at', /Check the end/, 'Edit shift'],
  ['journal_entries', buildJournalEntry(), 'body', /Check the text/, 'Journal entry'],
  ['skill_entries', buildSkillEntry(), 'attempt_count', /Check the attempts/, 'Edit skill'],
] as const)(
  'opens a rejected record of %s from a row that names its field',
  async (recordType, record, fieldPath, rowName, expectedText) => {
    const { store, server } = await renderApp();
    const rejection = { record_type: recordType, id: record.id, errors: { [fieldPath]: ['Invalid.'] } };
    server.stub('POST /sync', { body: buildSyncResponse({ rejected_records: [rejection] }) });
    await act(() => store.dispatch(saveRecord(recordType, record)));
    await act(() => store.dispatch(syncNow()));
    await openSettingsRow('Backup');

    await pressButton(rowName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('backs up the waiting entries on request', async () => {
  const { store, server } = await renderApp();
  server.setReachable(false);
  await act(() => store.dispatch(saveRecord('calls', buildCall())));
  await openSettingsRow('Backup');
  await screen.findByText('1 entry');
  server.setReachable(true);

  await pressButton('Back up now');

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});
