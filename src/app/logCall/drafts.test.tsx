import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectCallDrafts } from '@/store/callDrafts/slice';
import { selectCalls } from '@/store/records/selectors';
import { selectUnsyncedCounts } from '@/store/session/selectors';
import { syncNow } from '@/store/sync/thunks';
import { emitAppState } from '@test/actions/emitAppState';
import { pickDateTime } from '@test/actions/pickers';
import { pressButton, pressControl } from '@test/actions/presses';
import { buildCall } from '@test/factories/records';
import { renderApp } from '@test/render/renderApp';
import { fillRequiredFields, openWizardStep, saveFromAnyStep } from '@test/screens/callWizard';

async function startDraftWithNotes(notes) {
  await pressButton('Log call');
  await openWizardStep(7);
  fireEvent.changeText(screen.getByLabelText('Call notes'), notes);
}

it('resumes at step 7 with text typed immediately before the app was backgrounded and restarted', async () => {
  const { services } = await renderApp();
  await startDraftWithNotes('Long night');

  await act(async () => emitAppState('background'));
  await renderApp({ services });
  await pressButton(/^Draft: New call/);

  expect(screen.getByText(/^Step 7 of 8/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Call notes')).toHaveDisplayValue('Long night');
});

it('leaves no draft when nothing was entered', async () => {
  const { store } = await renderApp();
  await pressButton('Log call');

  await openWizardStep(3);
  await pressButton('Close');

  expect(selectCallDrafts(store.getState())).toEqual([]);
});

it('keeps several drafts and counts them for sign-out', async () => {
  const { store } = await renderApp();

  await startDraftWithNotes('First');
  await pressButton('Close');
  await startDraftWithNotes('Second');

  expect(selectUnsyncedCounts(store.getState()).draftCount).toBe(2);
});

it("lists a draft with its call's time", async () => {
  await renderApp();
  await pressButton('Log call');
  await pressControl('radio', 'Fall');

  await pressButton('Pick a time');
  await pickDateTime(new Date('2026-06-10T03:15'));
  await pressButton('Close');

  expect(screen.getByText(/Jun 10.*3:15.* · Dispatch/)).toBeOnTheScreen();
});

it('sends no draft to the server', async () => {
  const { store, server } = await renderApp();
  await startDraftWithNotes('pt John Smith');

  await act(() => store.dispatch(syncNow()));

  expect(JSON.stringify(server.getRequests('POST /sync'))).not.toContain('John');
});

it('discards a draft after confirmation', async () => {
  const { store } = await renderApp();
  await startDraftWithNotes('Long night');
  await pressButton('Close');

  await pressButton('Discard Draft: New call');
  await pressButton('Discard');

  expect(selectCallDrafts(store.getState())).toEqual([]);
});

it('keeps the draft and shows an error when the write fails', async () => {
  const { store, services } = await renderApp();
  await fillRequiredFields();
  services.database.setWritable(false);

  await saveFromAnyStep();

  expect(await screen.findByText(/^Couldn't save\./)).toBeOnTheScreen();
  expect(selectCallDrafts(store.getState())).toHaveLength(1);
});

describe('editing a saved call', () => {
  const call = buildCall({ disposition: 'transported' });

  async function renderEdit() {
    const { store } = await renderApp({ records: { calls: [call] } });
    await pressButton(/^Chest pain/);
    await pressButton('Edit');
    await openWizardStep(6);
    return store;
  }

  it('leaves the call unchanged until Save', async () => {
    const store = await renderEdit();

    await pressControl('radio', 'Refused');
    await pressButton('Close');

    expect(screen.getByText('You have an unsaved edit')).toBeOnTheScreen();
    expect(selectCalls(store.getState())).toEqual([call]);
  });

  it('replaces the call on Save', async () => {
    const store = await renderEdit();

    await pressControl('radio', 'Refused');
    await saveFromAnyStep();

    expect(selectCalls(store.getState())).toMatchObject([{ id: call.id, disposition: 'refused' }]);
  });

  it('does not advance updated_at when nothing changed', async () => {
    const store = await renderEdit();

    await saveFromAnyStep();

    expect(selectCalls(store.getState())).toEqual([call]);
  });
});
