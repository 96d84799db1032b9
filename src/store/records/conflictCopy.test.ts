import { buildCall, buildCheckIn, buildJournalEntry } from '@test/factories/records';

import { buildConflictCopy } from './conflictCopy';

const call = buildCall();

it.each([
  ['notes', call],
  ['reflection', call],
  ['note', buildCheckIn({ call_id: call.id })],
  ['body', buildJournalEntry({ call_id: call.id })],
])('links the copy of field=%s to its call', (field, record) => {
  const storedRecord = { ...record, [field]: 'A C' };

  const copy = buildConflictCopy(storedRecord, { ...record, [field]: 'A B' }, { field, text: 'A' });

  expect(copy).toMatchObject({ body: 'A C', call_id: call.id, is_conflict_copy: true });
});

it.each([
  ['equals the base text', 'Base'],
  ['is blank', ''],
  ['is part of the edited text', 'A'],
])('builds no copy when the stored text %s', (_description, storedText) => {
  const draftBase = { field: 'notes', text: 'Base' };

  const copy = buildConflictCopy({ ...call, notes: storedText }, { ...call, notes: 'A B' }, draftBase);

  expect(copy).toBeNull();
});
