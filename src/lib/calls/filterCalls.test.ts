import { buildCall, buildCallAt, buildCallSkillEntry } from '@test/factories/records';

import { createDayRange, formatDayRange } from './dayRanges';
import { EMPTY_CALL_FILTER, filterCalls } from './filterCalls';

it('requires both the type and the acuity to match', () => {
  const expectedCall = buildCall({ dispatch_type: 'fall', acuity: 1 });
  const calls = [buildCall({ dispatch_type: 'fall', acuity: 4 }), expectedCall, buildCall({ acuity: 1 })];

  expect(filterCalls(calls, { ...EMPTY_CALL_FILTER, dispatchType: 'fall', acuity: 1 })).toEqual([
    expectedCall,
  ]);
});

it('includes both local days at the ends of a day range', () => {
  const times = ['2027-01-11T00:00', '2027-01-10T23:59', '2027-01-09T00:00', '2027-01-08T23:59'];
  const calls = times.map((time) => buildCallAt(time));
  const dayRange = createDayRange('2027-01-10', '2027-01-09');

  expect(filterCalls(calls, { ...EMPTY_CALL_FILTER, dayRange })).toEqual(calls.slice(1, 3));
});

it.each([
  ['SEIZ', { dispatch_type: 'seizure' }],
  ['refused', { disposition: 'refused' }],
  ['school', { setting: 'school' }],
  ['weapon', { safety_flags: ['weapon'] }],
  ['narcan', { skill_entries: [buildCallSkillEntry({ skill_code: 'intranasal_medication' })] }],
  ['hallway', { reflection: 'The family in the hallway.' }],
  ['  stairs   fall ', { dispatch_type: 'fall', notes: 'Narrow stairs.' }],
  ['didn’t', { notes: "I didn't see it." }],
  ['(x2) +?', { notes: 'Epi (x2) +?' }],
])('finds a call by the query "%s"', (query, overrides) => {
  const expectedCall = buildCall(overrides);

  expect(filterCalls([buildCall(), expectedCall], { ...EMPTY_CALL_FILTER, query })).toEqual([expectedCall]);
});

it.each([
  ['2027-03-04', '2027-03-10', 'Last 7 days'],
  ['2027-01-01', '2027-03-10', 'This year'],
  ['2027-03-02', '2027-03-02', 'Mar 2, 2027'],
  ['2027-03-02', '2027-03-05', 'Mar 2, 2027 – Mar 5, 2027'],
])('labels the range from %s to %s "%s"', (firstDay, lastDay, expectedLabel) => {
  expect(formatDayRange({ firstDay, lastDay }, '2027-03-10')).toBe(expectedLabel);
});
