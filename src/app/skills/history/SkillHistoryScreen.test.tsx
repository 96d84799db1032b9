import { screen } from '@testing-library/react-native';

import { selectCalls, selectSkillEntries } from '@/store/records/selectors';
import { pressButton, pressControl } from '@test/actions/presses';
import { buildCall, buildCallSkillEntry } from '@test/factories/records';
import { buildEntryOf } from '@test/factories/skills';
import { toTimestamp } from '@test/factories/timestamps';
import { renderCallsSegment } from '@test/screens/callsTab';

const CALL = buildCall({
  occurred_at: toTimestamp('2025-06-10T12:00'),
  notes: 'Narrow stairs',
  skill_entries: [buildCallSkillEntry()],
});
const LAB_ENTRY = buildEntryOf('cpap', { performed_at: toTimestamp('2025-06-11T12:00'), is_simulated: true });

async function renderHistory({ isPro = true } = {}) {
  const result = await renderCallsSegment('Skills', {
    isPro,
    records: { calls: [CALL], skill_entries: [LAB_ENTRY] },
  });
  if (!isPro) {
    await pressButton('Close');
  }
  await pressButton(/^Skill history/);
  return result;
}

async function deleteEntry(name) {
  await pressButton(name);
  await pressButton('Delete entry');
  await pressButton('Delete');
  await screen.findByText('Entry deleted');
}

it('lists call skills and standalone entries, newest first', async () => {
  await renderHistory();

  const rows = screen.getAllByRole('button', { name: /2025/ });

  expect(rows[0]).toHaveAccessibleName('CPAP · Wed, Jun 11, 2025 · In the lab');
  expect(rows[1]).toHaveAccessibleName('IV · Tue, Jun 10, 2025 · Chest pain call');
});

it('edits a standalone entry in place', async () => {
  const { store } = await renderHistory();
  await pressButton(/^CPAP/);
  await pressButton('Edit entry');

  await pressControl('radio', 'On a patient');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^CPAP .* On a patient$/ })).toBeOnTheScreen();
  expect(selectSkillEntries(store.getState())).toMatchObject([
    { id: LAB_ENTRY.id, performed_at: LAB_ENTRY.performed_at },
  ]);
});

it('opens the call of a call skill', async () => {
  await renderHistory();

  await pressButton(/^IV/);
  await pressButton('Open the call to edit');

  expect(screen.getByText('Narrow stairs')).toBeOnTheScreen();
});

it('removes a call skill and keeps the rest of the call', async () => {
  const { store } = await renderHistory();

  await deleteEntry(/^IV/);

  expect(selectCalls(store.getState())).toMatchObject([{ notes: 'Narrow stairs', skill_entries: [] }]);
});

it('lets a user without a plan delete an entry', async () => {
  const { store } = await renderHistory({ isPro: false });

  await deleteEntry(/^CPAP/);

  expect(selectSkillEntries(store.getState())).toEqual([]);
});

it('opens the editor for a user without a plan only after a purchase', async () => {
  await renderHistory({ isPro: false });
  await pressButton(/^CPAP/);
  await pressButton('Edit entry');

  await pressButton('Start free trial');

  expect(await screen.findByRole('radio', { name: 'In the lab' })).toBeChecked();
});
