import { buildCall, buildCheckIn } from '@test/factories/records';
import { createFakeServer } from '@test/fakes/createFakeServer';
import { createTestStore, type TestStoreOptions } from '@test/store/createTestStore';

import { textDraftChanged, type TextDraftKey } from './slice';
import { queueMessage } from '../companion/thunks';
import { flushPersistedState } from '../persistence/thunks';

const draft = { text: 'Long night', confirmedTexts: [], baseText: '' };
const call = buildCall();
const checkIn = buildCheckIn({ kind: 'post_call', call_id: call.id });

async function restartWithDraft(key: TextDraftKey, options: TestStoreOptions, text = draft.text) {
  const { store, services } = await createTestStore(options);
  store.dispatch(textDraftChanged({ key, draft: { ...draft, text } }));
  await store.dispatch(flushPersistedState());
  const restarted = await createTestStore({ services });
  return Object.entries(restarted.store.getState().textDrafts.draftsByKey);
}

it.each(['reflection', 'checkInNote', 'shareComment', 'message:companion'] as const)(
  'converts a %s draft to a journal draft when its record no longer exists',
  async (prefix) => {
    const drafts = await restartWithDraft(`${prefix}:${call.id}`, { records: {} });

    expect(drafts).toMatchObject([[expect.stringMatching(/^journal:/), draft]]);
  },
);

it('discards a blank draft whose record no longer exists', async () => {
  const drafts = await restartWithDraft(`reflection:${call.id}`, { records: {} }, ' ');

  expect(drafts).toEqual([]);
});

it('converts the note of a new post-call check-in when another device has checked in for the call', async () => {
  const records = { calls: [call], check_ins: [checkIn] };

  const drafts = await restartWithDraft(`checkInNote:${call.id}`, { records });

  expect(drafts).toMatchObject([[expect.stringMatching(/^journal:/), draft]]);
});

it('converts an unanswered companion message when its call no longer exists', async () => {
  const { store, services } = await createTestStore({ records: {} });
  store.dispatch(queueMessage(call.id, 'chat', 'Long night'));
  await store.dispatch(flushPersistedState());

  const { companion, textDrafts } = (await createTestStore({ services })).store.getState();

  expect(Object.values(textDrafts.draftsByKey)).toMatchObject([
    { text: 'Long night', entryHeader: { call_id: call.id } },
  ]);
  expect(companion.outbox).toEqual([]);
});

it.each([
  ['a reflection', `reflection:${call.id}`, { calls: [call] }],
  ['a post-call check-in', `checkInNote:${call.id}`, { calls: [call] }],
  ['an edited check-in', `checkInNote:${checkIn.id}`, { check_ins: [checkIn] }],
  ['a general check-in', 'checkInNote:general', {}],
  ['the general conversation', 'message:companion:general', {}],
  ['a chat message', 'message:channel-1', {}],
] as const)('keeps the draft of %s', async (_description, key, records) => {
  expect(await restartWithDraft(key, { records })).toEqual([[key, draft]]);
});

it('keeps a draft whose call the first download can still deliver', async () => {
  const server = createFakeServer();
  server.setReachable(false);

  const drafts = await restartWithDraft(`reflection:${call.id}`, { server });

  expect(drafts).toEqual([[`reflection:${call.id}`, draft]]);
});
