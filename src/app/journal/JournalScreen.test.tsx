import { act, fireEvent, screen } from '@testing-library/react-native';

import { saveRecord } from '@/store/records/thunks';
import { pressButton } from '@test/actions/presses';
import { buildJournalEntry } from '@test/factories/records';
import { createFakeServer } from '@test/fakes/createFakeServer';
import { installWellnessClock, renderWellnessTab } from '@test/screens/wellness';

installWellnessClock();

async function renderJournal(entries) {
  await renderWellnessTab({ records: { journal_entries: entries } });
  await pressButton('All entries');
}

it('lists only the entries that match the search', async () => {
  await renderJournal([
    buildJournalEntry({ body: 'Walked the dog' }),
    buildJournalEntry({ body: 'Slept in' }),
  ]);

  fireEvent.changeText(screen.getByLabelText('Search'), 'DOG');

  expect(screen.getByRole('button', { name: /^Free writing/ })).toHaveTextContent(/Walked the dog/);
});

it('says when no entry matches', async () => {
  await renderJournal([buildJournalEntry()]);

  fireEvent.changeText(screen.getByLabelText('Search'), 'submarine');

  expect(screen.getByText('No entries match')).toBeOnTheScreen();
});

it('reports no search result as final during the first download', async () => {
  const server = createFakeServer();
  server.deferNextResponse('POST /sync');
  const { store } = await renderWellnessTab({ server });
  await act(() => store.dispatch(saveRecord('journal_entries', buildJournalEntry())));
  await pressButton('All entries');

  fireEvent.changeText(screen.getByLabelText('Search'), 'submarine');

  expect(screen.getByText('Still downloading')).toBeOnTheScreen();
});

it('labels a conflict copy', async () => {
  await renderJournal([buildJournalEntry({ is_conflict_copy: true })]);

  expect(screen.getByText('Recovered from another device')).toBeOnTheScreen();
});

it('shows a free user the paid prompt of an entry that they have already written', async () => {
  await renderJournal([buildJournalEntry({ prompt_id: 'week_6' })]);

  expect(screen.getByText('What was behind your last yes to overtime?')).toBeOnTheScreen();
});
