import { buildCall, buildJournalEntry, buildSyncResponse } from '@test/factories/records';
import { buildErrorResponse } from '@test/fakes/createFakeServer';
import { flushPromises, installFakeClock } from '@test/fakes/fakeClock';
import { createTestStore } from '@test/store/createTestStore';
import { getSentRecords, getSyncRequests } from '@test/sync/syncRequests';

import { selectRecordErrors, selectRecordSyncStatus, selectSyncSummary } from './selectors';
import { syncNow } from './thunks';
import { flushPersistedState } from '../persistence/thunks';
import { selectCallById, selectJournalEntries } from '../records/selectors';
import { deleteRecord, editRecord, saveRecord, saveRecords } from '../records/thunks';

const TOO_LARGE = buildErrorResponse(413, 'payload_too_large');
const CURSOR_EXPIRED = buildErrorResponse(409, 'cursor_expired');
const entry = buildJournalEntry({ body: 'A' });

const buildCalls = (callCount: number) => Array.from({ length: callCount }, () => buildCall());
const createStoreWithEntry = () => createTestStore({ records: { journal_entries: [entry] } });
const saveBody = (body: string) => saveRecord('journal_entries', { ...entry, body });

installFakeClock();

describe('the queue', () => {
  it('keeps a record pending while the server is unreachable', async () => {
    const { store, server } = await createTestStore();
    server.setReachable(false);

    await store.dispatch(saveBody('A'));
    await store.dispatch(syncNow());

    expect(selectRecordSyncStatus(store.getState(), 'journal_entries', entry.id)).toBe('pending');
    expect(selectSyncSummary(store.getState())).toMatchObject({ status: 'offline', pendingCount: 1 });
  });

  it('sends an acknowledged record only once', async () => {
    const { store, services, server } = await createTestStore();
    await store.dispatch(saveBody('A'));
    await store.dispatch(syncNow());

    await createTestStore({ services });

    expect(getSentRecords(server, 'journal_entries')).toHaveLength(1);
  });

  it('sends a row whose queue entry was lost in a crash', async () => {
    const { store, services, server } = await createTestStore();
    server.setReachable(false);
    await store.dispatch(saveBody('A'));
    await flushPromises();

    server.setReachable(true);
    await createTestStore({ services });

    expect(getSentRecords(server, 'journal_entries')).toMatchObject([{ body: 'A' }]);
  });

  it('sends at most 500 records in a request', async () => {
    const { store, server } = await createTestStore();
    server.clearRequests();

    await store.dispatch(saveRecords('calls', buildCalls(1_200)));
    await flushPromises();

    expect(getSyncRequests(server).map((request) => request.changes.calls.length)).toEqual([500, 500, 200]);
  });
});

describe('base_updated_at', () => {
  it('is the confirmed version for an edit', async () => {
    const { store, server } = await createStoreWithEntry();

    await store.dispatch(saveBody('A B'));
    await store.dispatch(syncNow());

    expect(getSentRecords(server, 'journal_entries')).toMatchObject([{ base_updated_at: entry.updated_at }]);
  });

  it('is the confirmed version for a deletion', async () => {
    const { store, server } = await createStoreWithEntry();

    await store.dispatch(deleteRecord('journal_entries', entry.id));
    await flushPromises();

    expect(getSyncRequests(server).at(-1).deletions).toMatchObject([
      { record_type: 'journal_entries', id: entry.id, base_updated_at: entry.updated_at },
    ]);
  });
});

it('sends both texts when a draft replaces a version that was pulled after it opened', async () => {
  const { store, server } = await createStoreWithEntry();
  const pulledEntry = { ...entry, body: 'A C', updated_at: '2026-06-11T00:00:00.000Z' };
  server.stubOnce('POST /sync', { body: buildSyncResponse({ changes: { journal_entries: [pulledEntry] } }) });
  await store.dispatch(syncNow());

  await store.dispatch(
    editRecord('journal_entries', entry.id, () => ({ ...entry, body: 'A B' }), { field: 'body', text: 'A' }),
  );
  await store.dispatch(syncNow());

  const sentBodies = getSentRecords(server, 'journal_entries').map(({ body }) => body);
  expect(sentBodies.sort()).toEqual(['A B', 'A C']);
});

describe('a response to a sent version', () => {
  async function sendEdit() {
    const { store, server } = await createStoreWithEntry();
    const sendResponse = server.deferNextResponse('POST /sync');
    const sentEntry = await store.dispatch(saveBody('A B'));
    await flushPromises();
    return { store, server, sentEntry, sendResponse };
  }

  function buildSupersededResponse(winner) {
    const superseded_records = [{ record_type: 'journal_entries', id: winner.id }];
    return { body: buildSyncResponse({ changes: { journal_entries: [winner] }, superseded_records }) };
  }

  it('leaves an edit made during the request queued, based on the accepted version', async () => {
    const { store, server, sentEntry, sendResponse } = await sendEdit();
    await store.dispatch(saveBody('A B D'));

    sendResponse({ body: buildSyncResponse({ changes: { journal_entries: [sentEntry] } }) });
    await flushPromises();

    expect(getSentRecords(server, 'journal_entries').at(-1)).toMatchObject({
      body: 'A B D',
      base_updated_at: sentEntry.updated_at,
    });
  });

  it('replaces a version that lost a tie with the winner', async () => {
    const { store, sentEntry, sendResponse } = await sendEdit();
    const winner = { ...sentEntry, body: 'A C' };

    sendResponse(buildSupersededResponse(winner));
    await flushPromises();

    expect(selectJournalEntries(store.getState())).toEqual([winner]);
  });

  it('keeps the base of an edit whose previous version lost', async () => {
    const { store, server, sentEntry, sendResponse } = await sendEdit();
    await store.dispatch(saveBody('A B D'));

    sendResponse(buildSupersededResponse({ ...sentEntry, body: 'A C' }));
    await flushPromises();

    expect(getSentRecords(server, 'journal_entries').at(-1)).toMatchObject({
      body: 'A B D',
      base_updated_at: entry.updated_at,
    });
  });
});

describe('a rejected record', () => {
  const [invalidCall, validCall] = buildCalls(2);

  async function syncWithRejection() {
    const { store, services, server } = await createTestStore();
    const errors = { 'vital_sets.0.spo2': ['Must be 0 to 100.'] };
    const rejected_records = [{ record_type: 'calls', id: invalidCall.id, errors }];
    server.stubOnce('POST /sync', { body: buildSyncResponse({ rejected_records }) });
    await store.dispatch(saveRecords('calls', [invalidCall, validCall]));
    await flushPromises();
    server.clearRequests();
    return { store, services, server };
  }

  it('does not block the rest of its batch', async () => {
    const { store } = await syncWithRejection();

    expect(selectRecordSyncStatus(store.getState(), 'calls', validCall.id)).toBe('synced');
    expect(selectSyncSummary(store.getState())).toMatchObject({ status: 'rejected', rejectedCount: 1 });
  });

  it('stays on the device with its field errors after a restart', async () => {
    const { store, services } = await syncWithRejection();
    await store.dispatch(flushPersistedState());

    const state = (await createTestStore({ services })).store.getState();

    expect(selectCallById(state, invalidCall.id)).toBeDefined();
    expect(selectRecordErrors(state, 'calls', invalidCall.id)).toEqual({
      'vital_sets.0.spo2': 'Must be 0 to 100.',
    });
  });

  it('is not sent again unchanged', async () => {
    const { store, server } = await syncWithRejection();

    await store.dispatch(syncNow());

    expect(getSentRecords(server, 'calls')).toEqual([]);
  });

  it('syncs after an edit', async () => {
    const { store } = await syncWithRejection();

    await store.dispatch(saveRecord('calls', invalidCall));
    await store.dispatch(syncNow());

    expect(selectRecordSyncStatus(store.getState(), 'calls', invalidCall.id)).toBe('synced');
  });
});

describe('after a 413', () => {
  it('halves the batch until the server accepts it', async () => {
    const { store, server } = await createTestStore();
    server.stub('POST /sync', ({ body }) =>
      body.changes.calls.length > 2 ? TOO_LARGE : { body: buildSyncResponse() },
    );
    server.clearRequests();

    await store.dispatch(saveRecords('calls', buildCalls(6)));
    await flushPromises();

    expect(getSyncRequests(server).map((request) => request.changes.calls.length)).toEqual([6, 3, 2, 2, 2]);
  });

  it('rejects a record that is too large by itself, and sends the others', async () => {
    const [largeCall, smallCall] = buildCalls(2);
    const { store, server } = await createTestStore();
    server.stub('POST /sync', ({ body }) =>
      body.changes.calls.some((call) => call.id === largeCall.id) ? TOO_LARGE : { body: buildSyncResponse() },
    );

    await store.dispatch(saveRecords('calls', [largeCall, smallCall]));
    await store.dispatch(syncNow());

    expect(selectRecordSyncStatus(store.getState(), 'calls', largeCall.id)).toBe('rejected');
    expect(selectRecordSyncStatus(store.getState(), 'calls', smallCall.id)).toBe('synced');
  });
});

describe('after a 409', () => {
  it('resets the cursor and sends every row and tombstone with its base', async () => {
    const [call, deletedCall] = buildCalls(2);
    const { store, server } = await createTestStore({ records: { calls: [call, deletedCall] } });
    await store.dispatch(deleteRecord('calls', deletedCall.id));
    await store.dispatch(syncNow());

    server.stubOnce('POST /sync', CURSOR_EXPIRED);
    await store.dispatch(syncNow());

    expect(getSyncRequests(server).at(-1)).toMatchObject({
      cursor: null,
      changes: { calls: [{ ...call, base_updated_at: call.updated_at }] },
      deletions: [{ id: deletedCall.id }],
    });
  });

  it('fails the attempt when the reset cursor is refused too', async () => {
    const { store, server } = await createTestStore();
    server.stub('POST /sync', CURSOR_EXPIRED);

    await store.dispatch(syncNow());

    expect(selectSyncSummary(store.getState()).status).toBe('failed');
  });
});
