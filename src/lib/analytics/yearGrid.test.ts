import { buildCallAt } from '@test/factories/records';

import { buildYearGrid, getYearPageStart } from './yearGrid';

function buildCalls(times) {
  return times.map((time) => buildCallAt(time));
}

it('counts calls on their local day, also on the 25-hour day of the clock change', () => {
  const grid = buildYearGrid(
    buildCalls(['2026-11-02T00:00', '2026-11-01T23:30', '2026-11-01T00:10']),
    '2026-11-01',
  );

  expect(Object.fromEntries(grid.months[0].countsByDay)).toEqual({ '2026-11-01': 2, '2026-11-02': 1 });
  expect(grid.maxDayCount).toBe(2);
});

it('covers exactly 12 months', () => {
  const calls = buildCalls(['2027-02-01T00:00', '2027-01-31T23:59', '2026-02-01T00:00', '2026-01-31T23:59']);

  expect(buildYearGrid(calls, '2026-02-01').callCount).toBe(2);
});

it.each([
  ['2027-01-08', '2026-02-01'],
  ['2026-02-01', '2026-02-01'],
  ['2026-01-31', '2025-02-01'],
])('puts %s on the page that starts on %s', (day, expectedStart) => {
  expect(getYearPageStart(day, '2027-01-08')).toBe(expectedStart);
});
