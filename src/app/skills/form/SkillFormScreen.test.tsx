import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { selectSkillEntries } from '@/store/records/selectors';
import { renderCallsSegment } from '@test/callsTab';
import { pickDateTime, selectPickerOption } from '@test/pickers';
import { toTimestamp } from '@test/timestamps';
import { pressButton, pressControl } from '@test/userActions';

async function renderForm() {
  const result = await renderCallsSegment('Skills');
  await pressButton('Log a skill');
  return result;
}

async function saveEntry(store) {
  await pressButton('Save skill');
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

  await pressButton('Save skill');

  expect(await screen.findByText('Choose a skill.')).toBeOnTheScreen();
});

it('refuses a future time', async () => {
  await renderForm();
  await pressButton('Pick a time');
  await pickDateTime(addDays(new Date(), 1));

  await pressButton('Save skill');

  expect(await screen.findByText("That time hasn't happened yet.")).toBeOnTheScreen();
});

it('keeps the input after a failed write', async () => {
  const { services } = await renderForm();
  await pressControl('radio', 'IV');
  services.database.setWritable(false);

  await pressButton('Save skill');

  expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'IV' })).toBeChecked();
});

it('asks before discarding changes', async () => {
  await renderForm();
  await pressControl('radio', 'IV');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
