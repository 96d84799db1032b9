import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { selectCalls } from '@/store/records/selectors';
import { deleteRecord, saveRecord } from '@/store/records/thunks';
import { selectUnsyncedCounts } from '@/store/session/selectors';
import { syncNow } from '@/store/sync/thunks';
import { textDraftChanged } from '@/store/textDrafts/slice';
import { pressButton } from '@test/actions/presses';
import { buildCall, buildCallSkillEntry, buildSyncResponse, buildVitalSet } from '@test/factories/records';
import { renderApp } from '@test/render/renderApp';

const CALL = buildCall({
  notes: 'Early 12-lead.',
  vital_sets: [buildVitalSet({ sbp: 168, dbp: 94 })],
  skill_entries: [buildCallSkillEntry({ attempt_count: 2, success: true })],
});

async function renderDetail() {
  const result = await renderApp({ records: { calls: [CALL] } });
  await pressButton(/^Chest pain/);
  return result;
}

it('shows the outcome, vitals, interventions and notes', async () => {
  await renderDetail();

  for (const text of [
    'Transported',
    '3 Urgent',
    '168/94',
    'IV · 2 attempts · Successful',
    'Early 12-lead.',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('hides the call from Home', async () => {
  await renderDetail();

  await fireEventAsync(screen.getByLabelText('Hide from Home'), 'valueChange', true);
  await pressButton('Go back');

  expect(screen.queryByRole('button', { name: /^Chest pain/ })).toBeNull();
});

it('deletes the call together with its drafts', async () => {
  const { store } = await renderDetail();
  const draft = { text: 'pt John Smith', confirmedTexts: [], baseText: '' };
  await act(async () => store.dispatch(textDraftChanged({ key: `reflection:${CALL.id}`, draft })));

  await pressButton('Delete call');
  await pressButton('Delete');

  expect(selectCalls(store.getState())).toEqual([]);
  expect(selectUnsyncedCounts(store.getState()).draftCount).toBe(0);
});

it('says that the call is missing after a deletion elsewhere', async () => {
  const { store } = await renderDetail();

  await act(() => store.dispatch(deleteRecord('calls', CALL.id)));

  expect(screen.getByRole('heading', { name: "This call isn't in your logbook" })).toBeOnTheScreen();
});

it("explains the server's rejection in the user's terms", async () => {
  const { store, server } = await renderDetail();
  const rejection = { record_type: 'calls', id: CALL.id, errors: { 'vital_sets.0.sbp': ['Invalid value.'] } };
  server.stub('POST /sync', { body: buildSyncResponse({ rejected_records: [rejection] }) });

  await act(() => store.dispatch(saveRecord('calls', CALL)));
  await act(() => store.dispatch(syncNow()));

  expect(screen.getByText(/Check Systolic in vitals set 1/)).toBeOnTheScreen();
});
