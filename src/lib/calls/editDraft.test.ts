import { findUnresolvedFlags } from '@/lib/flagReview/flags';
import { buildEditDraft } from '@test/factories/callDrafts';
import { buildCall, buildCallSkillEntry } from '@test/factories/records';

import { createEditDraft, rebaseDraft } from './editDraft';

it('does not flag the confirmed text of a saved call again', () => {
  const draft = createEditDraft(buildCall({ notes: 'Poison control is 800-222-1222' }));

  expect(findUnresolvedFlags(draft.fields.notes)).toEqual([]);
});

describe('rebaseDraft', () => {
  const call = buildCall({ disposition: 'transported', acuity: 3, skill_entries: [buildCallSkillEntry()] });

  it('takes an unchanged field from the saved call', () => {
    const draft = buildEditDraft(call, { priority: 1 });

    const { fields } = rebaseDraft(draft, { ...call, skill_entries: [] });

    expect(fields.skill_entries).toEqual([]);
  });

  it('keeps a field that both versions changed', () => {
    const draft = buildEditDraft(call, { priority: 1 });

    const { fields } = rebaseDraft(draft, { ...call, priority: 4 });

    expect(fields.priority).toBe(1);
  });

  it('never combines the disposition of one version with the acuity of the other', () => {
    const draft = buildEditDraft(call, { disposition: 'refused' });

    const { fields } = rebaseDraft(draft, { ...call, disposition: 'cancelled', acuity: null });

    expect(fields).toMatchObject({ disposition: 'refused', acuity: 3 });
  });
});
