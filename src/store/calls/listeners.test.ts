import { buildCall, buildSyncResponse } from '@test/factories/records';
import { createTestStore } from '@test/store/createTestStore';

import { flushPersistedState } from '../persistence/thunks';
import { syncNow } from '../sync/thunks';
import { textDraftChanged } from '../textDrafts/slice';

it.each(['reflection', 'checkInNote'])(
  'converts a %s draft to a journal draft after another device deletes its call',
  async (draftKind) => {
    const call = buildCall();
    const { store, server, services } = await createTestStore({ records: { calls: [call] } });
    const draft = { text: 'Long night', confirmedTexts: [], baseText: '' };
    const deletion = { record_type: 'calls', id: call.id, updated_at: '2026-06-11T00:00:00.000Z' };
    store.dispatch(textDraftChanged({ key: `${draftKind}:${call.id}`, draft }));
    await store.dispatch(flushPersistedState());
    server.stubOnce('POST /sync', { body: buildSyncResponse({ deletions: [deletion] }) });

    await store.dispatch(syncNow());
    const restarted = await createTestStore({ services });

    expect(Object.entries(restarted.store.getState().textDrafts.draftsByKey)).toMatchObject([
      [expect.stringMatching(/^journal:/), { text: 'Long night', entryHeader: { call_id: call.id } }],
    ]);
  },
);
