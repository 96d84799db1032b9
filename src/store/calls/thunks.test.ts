import { createReviewedText } from '@/lib/flagReview/flags';
import { buildCallDraft, buildEditDraft } from '@test/factories/callDrafts';
import { buildCall, buildSyncResponse } from '@test/factories/records';
import { createTestStore } from '@test/store/createTestStore';

import { changeCall, openCallDraft, saveCallDraft } from './thunks';
import { callDraftChanged, selectCallDrafts } from '../callDrafts/slice';
import { flushPersistedState } from '../persistence/thunks';
import { selectCalls, selectJournalEntries } from '../records/selectors';
import { syncNow } from '../sync/thunks';

it('leaves no draft when the app is terminated immediately after a save', async () => {
  const { store, services } = await createTestStore();
  const draft = buildCallDraft();
  store.dispatch(callDraftChanged(draft));
  await store.dispatch(flushPersistedState());

  await store.dispatch(saveCallDraft(draft));
  const restarted = await createTestStore({ services });

  expect(selectCallDrafts(restarted.store.getState())).toEqual([]);
});

describe("after another device's edit was pulled", () => {
  const call = buildCall({ priority: null, notes: 'Base notes', reflection: 'Base reflection' });
  const pulledChanges = { priority: 1, notes: 'Pulled notes', reflection: 'Pulled reflection' };

  async function createStoreWithPulledEdit() {
    const { store, server } = await createTestStore({ records: { calls: [call] } });
    const pulledCall = { ...call, ...pulledChanges, updated_at: '2026-06-11T00:00:00.000Z' };
    server.stubOnce('POST /sync', { body: buildSyncResponse({ changes: { calls: [pulledCall] } }) });
    await store.dispatch(syncNow());
    return store;
  }

  it('shows the pulled fields in an older draft', async () => {
    const store = await createStoreWithPulledEdit();
    store.dispatch(callDraftChanged(buildEditDraft(call, { sex: 'female' })));

    const draft = store.dispatch(openCallDraft(call.id));

    expect(draft.fields).toMatchObject({ priority: 1, sex: 'female' });
  });

  it('saves only the changed fields of an older draft, without a conflict copy', async () => {
    const store = await createStoreWithPulledEdit();

    await store.dispatch(saveCallDraft(buildEditDraft(call, { sex: 'female' })));

    expect(selectCalls(store.getState())).toMatchObject([{ ...pulledChanges, sex: 'female' }]);
    expect(selectJournalEntries(store.getState())).toEqual([]);
  });

  it('applies a change to the pulled version, although the caller holds the older one', async () => {
    const store = await createStoreWithPulledEdit();

    await store.dispatch(changeCall(call, { is_hidden_from_home: true }));

    expect(selectCalls(store.getState())).toMatchObject([{ ...pulledChanges, is_hidden_from_home: true }]);
  });

  it('copies both pulled texts when two older drafts replace them in turn', async () => {
    const store = await createStoreWithPulledEdit();
    await store.dispatch(saveCallDraft(buildEditDraft(call, { notes: createReviewedText('Local notes') })));
    await store.dispatch(syncNow());

    await store.dispatch(
      changeCall(call, { reflection: 'Local reflection' }, { field: 'reflection', text: call.reflection }),
    );

    const copiedTexts = selectJournalEntries(store.getState()).map((entry) => entry.body);
    expect(copiedTexts.sort()).toEqual(['Pulled notes', 'Pulled reflection']);
  });
});
