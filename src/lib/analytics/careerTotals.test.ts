import { buildCall, buildCallSkillEntry, buildShift, buildSkillEntry } from '@test/factories/records';
import { buildShiftTimes } from '@test/factories/timestamps';

import { calculateCareerTotals } from './careerTotals';

const NOW = new Date('2027-01-08T12:00');

it('counts shifts and their hours only up to now', () => {
  const shifts = ['2027-01-11', '2027-01-08', '2027-01-05'].map((day) =>
    buildShift(buildShiftTimes(`${day}T07:00`, `${day}T19:00`)),
  );

  expect(calculateCareerTotals([], shifts, [], NOW)).toMatchObject({ shiftCount: 2, shiftHours: 17 });
});

it('separates skills on patients from skills in the lab', () => {
  const calls = [buildCall({ skill_entries: [buildCallSkillEntry()] })];
  const entries = [buildSkillEntry(), buildSkillEntry({ is_simulated: true })];

  expect(calculateCareerTotals(calls, [], entries, NOW)).toMatchObject({
    patientSkillCount: 2,
    labSkillCount: 1,
  });
});
