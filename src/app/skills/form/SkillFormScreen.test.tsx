import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { selectSkillEntries } from '@/store/records/selectors';
import { pickDateTime, selectPickerOption } from '@test/actions/pickers';
import { pressButton, pressControl } from '@test/actions/presses';
import { buildSkillEntry } from '@test/factories/records';
import { toTimestamp } from '@test/factories/timestamps';
import { renderCallsSegment } from '@test/screens/callsTab';

async function renderForm(options) {
  const result = await renderCallsSegment('Skills', options);
  await pressButton('Log a skill');
  return result;
}

async function saveEntry(store) {
  await pressButton('Save');
  await screen.findByText('Skill saved');
  return selectSkillEntries(store.getState());
}

it('saves the skill with its attempts, success, setting and time', async () => {
  const { store } = await renderForm();

  await selectPickerOption('Skill', 'endotracheal_intubation');
  await pressButton('Increase Intubation attempts');
  await pressControl('radio', 'Intubation: Successful');
  await pressControl('radio', 'In the lab');
  await pressButton('Pick a time');
  await pickDateTime(new Date('2025-06-10T09:30'));

  expect(await saveEntry(store)).toMatchObject([
    {
      skill_code: 'endotracheal_intubation',
      category: 'airway',
      attempt_count: 2,
      success: true,
      is_simulated: true,
      performed_at: toTimestamp('2025-06-10T09:30'),
    },
  ]);
});

it('keeps the setting and the time for another entry', async () => {
  const { store } = await renderForm();
  await pressControl('radio', 'IV');
  await pressControl('radio', 'In the lab');
  await pressButton('Pick a time');
  await pickDateTime(new Date('2025-06-10T09:30'));
  await pressButton('Save, add another');
  await screen.findByText('1 skill saved');

  await pressControl('radio', 'IV');
  await pressButton('Save, add another');

  await screen.findByText('2 skills saved');
  const expectedEntry = { is_simulated: true, performed_at: toTimestamp('2025-06-10T09:30') };
  expect(selectSkillEntries(store.getState())).toMatchObject([expectedEntry, expectedEntry]);
});

it('logs one entry when "Save, add another" is pressed twice', async () => {
  const { store } = await renderForm();
  await pressControl('radio', 'IV');
  await pressButton('Save, add another');
  await screen.findByText('1 skill saved');

  await pressButton('Save, add another');

  await screen.findByText('Choose a skill.');
  expect(selectSkillEntries(store.getState())).toHaveLength(1);
});

it('closes with Done when no further entry was started', async () => {
  await renderForm();
  await pressControl('radio', 'IV');
  await pressButton('Save, add another');

  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Access: 1 time' })).toBeOnTheScreen();
});

it('starts with the setting of the last entry', async () => {
  await renderForm({ records: { skill_entries: [buildSkillEntry({ is_simulated: true })] } });

  expect(screen.getByRole('radio', { name: 'In the lab' })).toBeChecked();
});

it("offers a category's skills when it opens from that category", async () => {
  await renderCallsSegment('Skills');
  await pressButton(/^Trauma/);

  await pressButton('Log a skill');

  expect(screen.getByRole('radio', { name: 'Tourniquet' })).toBeOnTheScreen();
});

it('preselects a suggested skill', async () => {
  const { store } = await renderCallsSegment('Skills');

  await pressButton(/^Cric/);

  expect(await saveEntry(store)).toMatchObject([{ skill_code: 'cricothyrotomy', success: null }]);
});

it('clears the result when the skill changes', async () => {
  const { store } = await renderForm();
  await pressControl('radio', 'IV');
  await pressControl('radio', 'IV: Successful');

  await pressControl('radio', 'Oxygen');

  expect(await saveEntry(store)).toMatchObject([
    { skill_code: 'oxygen_therapy', success: null, attempt_count: null },
  ]);
});

it('requires a skill', async () => {
  await renderForm();

  await pressButton('Save');

  expect(await screen.findByText('Choose a skill.')).toBeOnTheScreen();
});

it('refuses a future time', async () => {
  await renderForm();
  await pressButton('Pick a time');
  await pickDateTime(addDays(new Date(), 1));

  await pressButton('Save');

  expect(await screen.findByText("That time hasn't happened yet.")).toBeOnTheScreen();
});

it('keeps the input after a failed write', async () => {
  const { services } = await renderForm();
  await pressControl('radio', 'IV');
  services.database.setWritable(false);

  await pressButton('Save');

  expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'IV' })).toBeChecked();
});

it('asks before discarding changes', async () => {
  await renderForm();
  await pressControl('radio', 'IV');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
