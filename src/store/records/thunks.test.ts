import { buildCall, buildJournalEntry, buildShift, buildVitalSet } from '@test/factories/records';
import { createTestStore } from '@test/store/createTestStore';

import { selectCallById, selectCalls, selectJournalEntries, selectShifts } from './selectors';
import { deleteRecord, deleteRecords, saveRecord, saveRecords } from './thunks';
import { flushPersistedState } from '../persistence/thunks';
import { selectSyncSummary } from '../sync/selectors';

describe('saveRecord', () => {
  it('keeps an offline save across a restart', async () => {
    const { store, services, server } = await createTestStore();
    server.setReachable(false);

    const savedCall = await store.dispatch(saveRecord('calls', buildCall()));
    const restarted = await createTestStore({ services });

    expect(selectCalls(restarted.store.getState())).toEqual([savedCall]);
  });

  it.each([
    ['SQL', `'); DROP TABLE records; --`],
    ['JSON escapes', '"quoted" \\n \\u0041 \n\t'],
    ['emoji and non-Latin scripts', '🚑 救急車 إسعاف'],
    ['U+0000 and a lone surrogate', 'a\u0000b\ud83d'],
  ])('stores text containing %s unchanged', async (_description, body) => {
    const { store, services } = await createTestStore();

    await store.dispatch(saveRecord('journal_entries', buildJournalEntry({ body })));
    const restarted = await createTestStore({ services });

    expect(selectJournalEntries(restarted.store.getState())).toMatchObject([{ body }]);
  });

  it('replaces the record with the same id', async () => {
    const call = buildCall();
    const { store } = await createTestStore({ records: { calls: [call] } });

    await store.dispatch(saveRecord('calls', { ...call, notes: 'Edited' }));

    expect(selectCalls(store.getState())).toMatchObject([{ id: call.id, notes: 'Edited' }]);
  });

  it('applies concurrent saves in the order of dispatch', async () => {
    const call = buildCall();
    const { store } = await createTestStore();

    await Promise.all(
      ['A', 'B', 'C'].map((notes) => store.dispatch(saveRecord('calls', { ...call, notes }))),
    );

    expect(selectCallById(store.getState(), call.id)?.notes).toBe('C');
  });

  it('rejects and lists nothing when the write fails', async () => {
    const { store, services } = await createTestStore();
    services.database.setWritable(false);

    const result = store.dispatch(saveRecord('calls', buildCall()));

    await expect(result).rejects.toThrow('disk is full');
    expect(selectCalls(store.getState())).toEqual([]);
  });

  it('rejects when no account is open', async () => {
    const { store } = await createTestStore({ user: null });

    const result = store.dispatch(saveRecord('calls', buildCall()));

    await expect(result).rejects.toThrow('no account is open');
  });

  it('keeps the list references of the other record types', async () => {
    const { store } = await createTestStore({ records: { shifts: [buildShift()] } });
    const shifts = selectShifts(store.getState());

    await store.dispatch(saveRecord('calls', buildCall()));

    expect(selectShifts(store.getState())).toBe(shifts);
  });
});

describe('saveRecords', () => {
  it('restores 10,000 unsynced calls within the AsyncStorage limits of Android', async () => {
    const { store, services, server } = await createTestStore();
    server.setReachable(false);
    const calls = Array.from({ length: 10_000 }, () =>
      buildCall({ notes: 'x'.repeat(150), vital_sets: [buildVitalSet(), buildVitalSet()] }),
    );

    await store.dispatch(saveRecords('calls', calls));
    await store.dispatch(flushPersistedState());
    const restarted = await createTestStore({ services });

    expect(selectCalls(restarted.store.getState())).toHaveLength(10_000);
    expect(selectSyncSummary(restarted.store.getState()).pendingCount).toBe(10_000);
  });
});

describe('deleteRecords', () => {
  it('keeps offline deletions across a restart', async () => {
    const [first, second, third] = [buildShift(), buildShift(), buildShift()];
    const { store, services, server } = await createTestStore({
      records: { shifts: [first, second, third] },
    });
    server.setReachable(false);

    await store.dispatch(deleteRecords('shifts', [first.id, third.id]));
    const restarted = await createTestStore({ services });

    expect(selectShifts(restarted.store.getState())).toEqual([second]);
  });

  it('rejects and keeps the record when the write fails', async () => {
    const call = buildCall();
    const { store, services } = await createTestStore({ records: { calls: [call] } });
    services.database.setWritable(false);

    const result = store.dispatch(deleteRecord('calls', call.id));

    await expect(result).rejects.toThrow('disk is full');
    expect(selectCalls(store.getState())).toEqual([call]);
  });
});
