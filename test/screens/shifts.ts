import { act, screen, userEvent } from '@testing-library/react-native';

import type { Shift } from '@/api/generated';
import { addDaysToKey } from '@/lib/dates/dayKeys';

import { buildShift } from '../factories/records';
import { buildShiftTimes } from '../factories/timestamps';
import { advanceClock, installFakeClock } from '../fakes/fakeClock';
import { renderApp } from '../render/renderApp';
import type { TestStoreOptions } from '../store/createTestStore';

const TAB_TRANSITION_MS = 100;

/** Each test of the enclosing block starts on Friday, January 22, 2027 at 21:40. */
export function installShiftClock() {
  installFakeClock(new Date('2027-01-22T21:40'));
}

export function build24HourShift(day: string, overrides: Partial<Shift> = {}) {
  const times = buildShiftTimes(`${day}T07:00`, `${addDaysToKey(day, 1)}T07:00`);
  return buildShift({ ...times, type: '24h', ...overrides });
}

export async function renderShiftsTab(records: TestStoreOptions['records'] = {}) {
  const app = await renderApp({ records });
  await userEvent.press(await screen.findByRole('tab', { name: 'Shifts' }));
  await act(() => advanceClock(TAB_TRANSITION_MS));
  return app;
}
