import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { selectJournalEntries } from '@/store/records/selectors';
import { deleteRecord } from '@/store/records/thunks';
import { syncNow } from '@/store/sync/thunks';
import { textDraftChanged } from '@/store/textDrafts/slice';
import { emitAppState } from '@test/actions/emitAppState';
import { pressButton, pressControl } from '@test/actions/presses';
import { buildCall, buildJournalEntry } from '@test/factories/records';
import { finishTransitions, installWellnessClock, renderWellnessTab } from '@test/screens/wellness';

installWellnessClock();

async function openEditor(entry = undefined) {
  const app = await renderWellnessTab({ records: { journal_entries: entry ? [entry] : [] } });
  await pressButton(entry ? /^Free writing/ : 'New entry');
  return { ...app, getEntries: () => selectJournalEntries(app.store.getState()) };
}

async function pickToughCallPrompt() {
  await pressButton('Tough call');
  await pressControl('radio', 'Which detail of that call has stayed with you?');
  await finishTransitions();
}

function typeEntry(text) {
  fireEvent.changeText(screen.getByLabelText('Your entry'), text);
}

async function restartAndOpenDraft(services) {
  await act(async () => emitAppState('background'));
  const app = await renderWellnessTab({ services });
  await pressButton(/Draft, not backed up yet/);
  return app;
}

describe('autosave', () => {
  it('saves the entry on close', async () => {
    const { getEntries } = await openEditor();
    typeEntry('Long night');

    await pressButton('Close');

    expect(getEntries()).toMatchObject([{ body: 'Long night', prompt_id: null, call_id: null }]);
  });

  it('restores text typed immediately before the app was backgrounded and restarted', async () => {
    const { services } = await openEditor();
    typeEntry('Long night');

    await restartAndOpenDraft(services);

    expect(screen.getByLabelText('Your entry')).toHaveDisplayValue('Long night');
  });

  it('keeps the draft when the write on close fails', async () => {
    const { services } = await openEditor();
    typeEntry('Long night');
    services.database.setWritable(false);

    await pressButton('Close');

    expect(screen.getByRole('button', { name: /Long night · Draft, not backed up yet/ })).toBeOnTheScreen();
  });

  it.each([
    ['unchanged', 'Long night.'],
    ['cleared', ''],
  ])('leaves a saved entry untouched when its text is %s on close', async (_, text) => {
    const entry = buildJournalEntry({ body: 'Long night.' });
    const { getEntries } = await openEditor(entry);
    typeEntry(text);

    await pressButton('Close');

    expect(getEntries()).toEqual([entry]);
  });

  it('saves an entry that was deleted elsewhere during the edit', async () => {
    const entry = buildJournalEntry();
    const { store, getEntries } = await openEditor(entry);
    typeEntry('Longer night');
    await act(() => store.dispatch(deleteRecord('journal_entries', entry.id)));

    await pressButton('Save');

    expect(getEntries()).toMatchObject([{ id: entry.id, body: 'Longer night' }]);
  });
});

describe('identifiers', () => {
  it('never syncs a draft with an unresolved flag', async () => {
    const { store, server } = await openEditor();
    await pickToughCallPrompt();
    typeEntry('pt John Smith');

    await pressButton('Close');
    await act(() => store.dispatch(syncNow()));

    expect(JSON.stringify(server.getRequests('POST /sync'))).not.toContain('Smith');
    expect(screen.getByText('Draft, not backed up yet')).toBeOnTheScreen();
  });

  it('scans a restored draft whose prompt was picked after typing', async () => {
    const { services } = await openEditor();
    typeEntry('pt John Smith');
    await pickToughCallPrompt();
    await restartAndOpenDraft(services);

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Possible patient info' })).toBeOnTheScreen();
  });

  it("scans the journal draft that holds a deleted call's unsaved reflection", async () => {
    const { store, services } = await renderWellnessTab({ records: {} });
    const draft = { text: 'Patient was Margaret Olsen', confirmedTexts: [], baseText: '' };
    await act(async () => store.dispatch(textDraftChanged({ key: `reflection:${buildCall().id}`, draft })));
    const restarted = await restartAndOpenDraft(services);

    await pressButton('Close');

    expect(selectJournalEntries(restarted.store.getState())).toEqual([]);
  });

  it('saves the redacted text', async () => {
    const { getEntries } = await openEditor();
    await pickToughCallPrompt();
    typeEntry('47yoM, scared');

    await pressButton('Save');
    await pressButton('Redact all');
    await pressButton('Save');

    expect(getEntries()).toMatchObject([{ body: '40s M, scared', prompt_id: 'tough_call_1' }]);
  });
});

describe('identifiers in free writing', () => {
  it("saves a partner's name without a review", async () => {
    const { getEntries } = await openEditor();
    typeEntry('Dana Ruiz took my last two reports');

    await pressButton('Save');

    expect(getEntries()).toHaveLength(1);
  });

  it('reviews the name as well as the phone number', async () => {
    const { getEntries } = await openEditor();
    typeEntry('pt John Smith 555-201-3344');

    await pressButton('Save');
    await pressButton('Redact all');
    await pressButton('Save');

    expect(getEntries()).toMatchObject([{ body: 'pt [name] [phone]' }]);
  });

  it('keeps text with a phone number as a draft on close', async () => {
    const { getEntries } = await openEditor();
    typeEntry('pt John Smith 555-201-3344');

    await pressButton('Close');

    expect(getEntries()).toEqual([]);
    expect(screen.getByText('Draft, not backed up yet')).toBeOnTheScreen();
  });

  it('keeps a flagged name blocking after the phone number is deleted', async () => {
    const { getEntries } = await openEditor();
    typeEntry('pt John Smith 555-201-3344');
    await pressButton('Save');
    typeEntry('pt John Smith');

    await pressButton('Close');

    expect(getEntries()).toEqual([]);
  });
});

it.each([
  ['blank text', ' ', /Write a few words first/],
  ['text over the limit', 'a'.repeat(50_001), /1 over the limit/],
])('refuses to save %s', async (_, text, expectedMessage) => {
  const { getEntries } = await openEditor();
  typeEntry(text);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(getEntries()).toEqual([]);
});

it('shows crisis resources without blocking Save', async () => {
  const { getEntries } = await openEditor();
  typeEntry('I want to kill myself');
  await screen.findByLabelText('Crisis resources');

  await pressButton('Save');

  expect(getEntries()).toHaveLength(1);
});

describe('with the keyboard open', () => {
  beforeEach(() => useKeyboardState.mockImplementation((selector) => selector({ isVisible: true })));
  afterEach(() => useKeyboardState.mockImplementation((selector) => selector({ isVisible: false })));

  it('opens Crisis Resources from the pinned banner', async () => {
    await openEditor();
    typeEntry('I want to kill myself');

    await pressButton('Call or text someone now');

    expect(screen.getByRole('heading', { name: 'Crisis resources' })).toBeOnTheScreen();
  });
});

it('deletes an entry after confirmation', async () => {
  const { getEntries } = await openEditor(buildJournalEntry());

  await pressButton('Delete entry');
  await pressButton('Delete');

  expect(getEntries()).toEqual([]);
});
