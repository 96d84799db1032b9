import { buildCallDraft, buildVitalSetDraft } from '@test/factories/callDrafts';
import { buildCall, buildCallSkillEntry, buildShift, buildVitalSet } from '@test/factories/records';
import { buildShiftTimes, toTimestamp } from '@test/factories/timestamps';

import { convertDraftToCall, createCallDraft } from './callDraft';
import { createEditDraft } from './editDraft';

it('preselects no clinical value in a new draft', () => {
  const { fields } = createCallDraft(() => 'id', new Date());

  expect(fields).toMatchObject({ dispatch_type: null, priority: null, disposition: null, acuity: null });
});

describe('convertDraftToCall', () => {
  it('reproduces a call from its unchanged edit draft', () => {
    const call = buildCall({
      notes: 'Early 12-lead.',
      age_band: 0,
      vital_sets: [buildVitalSet({ hr: 0 })],
      skill_entries: [buildCallSkillEntry()],
    });

    const convertedCall = convertDraftToCall(createEditDraft(call), [], call);

    expect({ ...convertedCall, updated_at: call.updated_at }).toEqual(call);
  });

  it('keeps a reflection that was saved after the edit began', () => {
    const call = buildCall();

    const convertedCall = convertDraftToCall(createEditDraft(call), [], {
      ...call,
      reflection: 'Later.',
    });

    expect(convertedCall.reflection).toBe('Later.');
  });

  it('omits vital sets without a reading', () => {
    const draft = buildCallDraft({ vital_sets: [buildVitalSetDraft({ offset_min: '10' })] });

    expect(convertDraftToCall(draft, []).vital_sets).toEqual([]);
  });

  it('sorts vital sets by offset', () => {
    const vital_sets = ['10', '5'].map((offset_min) => buildVitalSetDraft({ offset_min, hr: '80' }));

    const call = convertDraftToCall(buildCallDraft({ vital_sets }), []);

    expect(call.vital_sets.map((vitalSet) => vitalSet.offset_min)).toEqual([5, 10]);
  });

  it.each(['cancelled', 'no_patient'])('clears acuity for disposition=%s', (disposition) => {
    expect(convertDraftToCall(buildCallDraft({ disposition, acuity: 2 }), []).acuity).toBeNull();
  });

  it('sets shift_id to the shift that covers occurred_at', () => {
    const shift = buildShift(buildShiftTimes('2027-01-09T07:00', '2027-01-10T07:00'));
    const draft = buildCallDraft({ occurred_at: toTimestamp('2027-01-10T03:00') });

    expect(convertDraftToCall(draft, [shift]).shift_id).toBe(shift.id);
  });
});
