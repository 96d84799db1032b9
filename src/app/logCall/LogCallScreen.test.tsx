import { fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { selectCalls } from '@/store/records/selectors';
import { pickDateTime, selectPickerOption } from '@test/actions/pickers';
import { pressButton, pressControl } from '@test/actions/presses';
import { installFakeClock } from '@test/fakes/fakeClock';
import { renderApp } from '@test/render/renderApp';
import { fillRequiredFields, openWizardStep, saveFromAnyStep } from '@test/screens/callWizard';

async function renderFilledWizard() {
  const { store } = await renderApp();
  await fillRequiredFields();
  return () => selectCalls(store.getState());
}

it('saves a call and offers the check-in', async () => {
  const getCalls = await renderFilledWizard();

  await pressButton('Review');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'How are you after that one?' })).toBeOnTheScreen();
  expect(getCalls()).toMatchObject([
    { dispatch_type: 'chest_pain', acuity: 3, priority: null, vital_sets: [] },
  ]);
});

it('names the missing call type when Next is pressed', async () => {
  await renderApp();
  await pressButton('Log call');

  await pressButton('Next');

  expect(screen.getByRole('alert', { name: 'Choose a call type.' })).toBeOnTheScreen();
});

it('opens the first incomplete step when Save is pressed', async () => {
  await renderApp();
  await pressButton('Log call');
  await pressControl('radio', 'Fall');

  await saveFromAnyStep();

  expect(screen.getByRole('alert', { name: 'Choose how the call ended.' })).toBeOnTheScreen();
});

it('saves a type from the picker and a backdated time', async () => {
  const getCalls = await renderFilledWizard();
  const occurredAt = new Date('2026-06-10T03:15');
  await openWizardStep(1);

  await selectPickerOption('All call types', 'stroke');
  await pressButton('Pick a time');
  await pickDateTime(occurredAt);
  await saveFromAnyStep();

  expect(getCalls()).toMatchObject([{ dispatch_type: 'stroke', occurred_at: occurredAt.toISOString() }]);
});

it('never saves a time in the future', async () => {
  const getCalls = await renderFilledWizard();
  const futureDate = addDays(new Date(), 1);
  await openWizardStep(1);

  await pressButton('Pick a time');
  await pickDateTime(futureDate);
  await saveFromAnyStep();

  expect(getCalls()).not.toMatchObject([{ occurred_at: futureDate.toISOString() }]);
});

describe('left open for hours', () => {
  installFakeClock();

  it('takes the time of the first input', async () => {
    jest.setSystemTime(new Date('2026-06-10T07:00Z'));
    const { store } = await renderApp();
    await pressButton('Log call');

    jest.setSystemTime(new Date('2026-06-10T09:00Z'));
    await pressControl('radio', 'Fall');
    jest.setSystemTime(new Date('2026-06-10T11:00Z'));
    await pressButton('Skip to outcome');
    await pressControl('radio', 'No patient');
    await saveFromAnyStep();

    expect(selectCalls(store.getState())[0].occurred_at).toMatch('2026-06-10T09:00');
  });
});

it('skips to the outcome from an optional step', async () => {
  await renderApp();
  await pressButton('Log call');
  await openWizardStep(3);

  await pressButton('Skip to outcome');

  expect(screen.getByRole('heading', { name: 'How did it end?' })).toBeOnTheScreen();
});

it('asks for no acuity when there was no patient', async () => {
  await renderFilledWizard();

  await pressControl('radio', 'No patient');

  expect(screen.queryByRole('radio', { name: /^Acuity/ })).toBeNull();
});

it('records the attempts and success of an IV', async () => {
  const getCalls = await renderFilledWizard();
  await openWizardStep(5);

  await pressControl('checkbox', 'IV');
  await pressButton('Increase IV attempts');
  await pressControl('radio', 'IV: Successful');
  await saveFromAnyStep();

  expect(getCalls()[0].skill_entries).toMatchObject([
    { skill_code: 'iv_access', attempt_count: 2, success: true },
  ]);
});

describe('vitals', () => {
  it.each([
    ['Next', () => pressButton('Next')],
    ['the progress bar', () => openWizardStep(8)],
  ])('does not advance through %s with an SpO2 of 140', async (_control, advanceStep) => {
    await renderFilledWizard();
    await openWizardStep(4);

    fireEvent.changeText(screen.getByLabelText('SpO₂'), '140');
    await advanceStep();

    expect(screen.getByRole('alert', { name: 'SpO₂ must be between 0 and 100.' })).toBeOnTheScreen();
  });

  it('saves several sets with their offsets', async () => {
    const getCalls = await renderFilledWizard();
    await openWizardStep(4);

    fireEvent.changeText(screen.getByLabelText('HR'), '112');
    await pressButton('Add another set');
    await pressButton('Increase time');
    fireEvent.changeText(screen.getByLabelText('HR'), '96');
    await saveFromAnyStep();

    expect(getCalls()[0].vital_sets).toMatchObject([
      { offset_min: 0, hr: 112, sbp: null },
      { offset_min: 10, hr: 96 },
    ]);
  });
});

describe('flag review', () => {
  async function renderFlaggedReview() {
    const getCalls = await renderFilledWizard();
    await pressButton('Next');
    fireEvent.changeText(screen.getByLabelText('Call notes'), 'pt John Smith 555-201-3344');
    await pressButton('Next');
    return getCalls;
  }

  it('blocks Save while one flag remains', async () => {
    const getCalls = await renderFlaggedReview();

    await pressButton('Redact John Smith');
    await pressButton('Save');

    expect(getCalls()).toEqual([]);
  });

  it('saves after each flag is redacted or confirmed', async () => {
    const getCalls = await renderFlaggedReview();

    await pressButton('Redact John Smith');
    await pressButton('Not patient info: 555-201-3344');
    await pressButton('Save');

    expect(getCalls()).toMatchObject([{ notes: 'pt [name] 555-201-3344' }]);
  });

  it('redacts every flag with one press', async () => {
    const getCalls = await renderFlaggedReview();

    await pressButton('Redact all');
    await pressButton('Save');

    expect(getCalls()).toMatchObject([{ notes: 'pt [name] [phone]' }]);
  });
});
