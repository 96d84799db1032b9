import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { selectCheckIns } from '@/store/records/selectors';
import { emitAppState } from '@test/actions/emitAppState';
import { pickDateTime } from '@test/actions/pickers';
import { pressButton } from '@test/actions/presses';
import { buildCall, buildCheckIn } from '@test/factories/records';
import { installFakeClock } from '@test/fakes/fakeClock';
import { renderApp } from '@test/render/renderApp';
import { fillRequiredFields, saveFromAnyStep } from '@test/screens/callWizard';

function typeNote(note) {
  fireEvent.changeText(screen.getByLabelText('Check-in note'), note);
}

describe('general check-in', () => {
  async function renderSheet() {
    const { store } = await renderApp();
    await pressButton('Check in');
    return () => selectCheckIns(store.getState());
  }

  it('saves unset values as null', async () => {
    const getCheckIns = await renderSheet();

    await userEvent.press(screen.getByTestId('stress-stop-4'));
    await pressButton('Save check-in');

    expect(getCheckIns()).toMatchObject([
      { kind: 'general', stress: 4, mood: null, sleep_hours: null, note: null },
    ]);
  });

  it('requires at least one value', async () => {
    const getCheckIns = await renderSheet();

    await pressButton('Save check-in');

    expect(screen.getByRole('alert', { name: /at least one/ })).toBeOnTheScreen();
    expect(getCheckIns()).toEqual([]);
  });

  it('steps sleep by half an hour', async () => {
    const getCheckIns = await renderSheet();

    await pressButton('Increase sleep');
    await pressButton('Increase sleep');
    await pressButton('Save check-in');

    expect(getCheckIns()).toMatchObject([{ sleep_hours: 6.5 }]);
  });

  it('can be backdated', async () => {
    const getCheckIns = await renderSheet();
    const createdAt = new Date('2026-06-10T21:30');
    typeNote('Slept through the alarm');

    await pressButton('Pick a time');
    await pickDateTime(createdAt);
    await pressButton('Save check-in');

    expect(getCheckIns()).toMatchObject([{ created_at: createdAt.toISOString() }]);
  });

  it('does not save a note with a phone number before its review', async () => {
    const getCheckIns = await renderSheet();
    typeNote('Call the daughter at 555-201-3344');

    await pressButton('Save check-in');

    expect(screen.getByRole('heading', { name: 'Possible patient info' })).toBeOnTheScreen();
    expect(getCheckIns()).toEqual([]);
  });

  it('closes with one press when no note was typed', async () => {
    await renderSheet();

    await pressButton('Not now');

    expect(screen.queryByRole('adjustable')).toBeNull();
  });

  it('asks before discarding a typed note', async () => {
    await renderSheet();
    typeNote('Long night');

    await pressButton('Not now');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Check-in note')).toHaveDisplayValue('Long night');
  });

  it('asks before a backdrop press discards a rating', async () => {
    await renderSheet();
    await userEvent.press(screen.getByTestId('stress-stop-4'));

    await pressButton('Dismiss');

    expect(screen.getByRole('heading', { name: 'Discard your answers?' })).toBeOnTheScreen();
  });

  describe('left open for hours', () => {
    installFakeClock();

    it('takes the time of the first answer', async () => {
      jest.setSystemTime(new Date('2026-06-10T07:00Z'));
      const getCheckIns = await renderSheet();
      jest.setSystemTime(new Date('2026-06-10T11:00Z'));

      await userEvent.press(screen.getByTestId('stress-stop-4'));
      await pressButton('Save check-in');

      expect(getCheckIns()[0].created_at).toMatch('2026-06-10T11:00');
    });
  });
});

describe('after saving a call', () => {
  async function renderSheet() {
    const { store } = await renderApp();
    await fillRequiredFields();
    await saveFromAnyStep();
    await screen.findByRole('adjustable', { name: 'Alertness' });
    return () => selectCheckIns(store.getState());
  }

  it('asks for alertness first', async () => {
    await renderSheet();

    expect(screen.getAllByRole('adjustable')[0]).toHaveAccessibleName('Alertness');
  });

  it('saves the note only after its flags are resolved', async () => {
    const getCheckIns = await renderSheet();
    typeNote('Still thinking about Mrs. Alvarez');

    await pressButton('Save check-in');
    await pressButton('Redact all');
    await pressButton('Save check-in');

    expect(getCheckIns()).toMatchObject([{ note: expect.not.stringContaining('Alvarez') }]);
  });

  it("marks the call's unsaved note after a restart", async () => {
    const { services } = await renderApp();
    await fillRequiredFields();
    await saveFromAnyStep();
    typeNote('Long night');

    await act(async () => emitAppState('background'));
    await renderApp({ services });
    await pressButton(/^Chest pain/);

    expect(screen.getByText("You have a note that isn't saved yet")).toBeOnTheScreen();
  });

  it('saves the answers before "Log another" opens a new call', async () => {
    const getCheckIns = await renderSheet();
    await userEvent.press(screen.getByTestId('alertness-stop-2'));

    await pressButton('Log another');

    expect(await screen.findByText('Step 1 of 8')).toBeOnTheScreen();
    expect(getCheckIns()).toMatchObject([{ kind: 'post_call', alertness: 2, call_id: expect.any(String) }]);
  });
});

describe('editing a check-in', () => {
  const call = buildCall();
  const checkIn = buildCheckIn({ kind: 'post_call', call_id: call.id, mood: 3 });

  async function renderSheet() {
    const { store } = await renderApp({ records: { calls: [call], check_ins: [checkIn] } });
    await pressButton(/^Chest pain/);
    await pressButton(/^Your check-in/);
    return () => selectCheckIns(store.getState());
  }

  it('keeps its id, time and call', async () => {
    const getCheckIns = await renderSheet();

    await userEvent.press(screen.getByTestId('mood-stop-5'));
    await pressButton('Save check-in');

    expect(getCheckIns()).toEqual([{ ...checkIn, mood: 5, updated_at: expect.any(String) }]);
  });

  it('deletes it after confirmation', async () => {
    const getCheckIns = await renderSheet();

    await pressButton('Delete check-in');
    await pressButton('Delete');

    expect(getCheckIns()).toEqual([]);
  });
});
