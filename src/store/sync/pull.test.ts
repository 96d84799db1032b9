import { buildCall, buildSyncResponse } from '@test/factories/records';
import { buildErrorResponse, createFakeServer } from '@test/fakes/createFakeServer';
import { flushPromises, installFakeClock } from '@test/fakes/fakeClock';
import { createTestStore } from '@test/store/createTestStore';
import { getSentRecords, getSyncRequests } from '@test/sync/syncRequests';

import { selectIsFirstDownload } from './selectors';
import { syncNow } from './thunks';
import { RecordTables } from '../database/RecordTables';
import { selectCalls } from '../records/selectors';
import { saveRecord } from '../records/thunks';
import { signOut } from '../session/endSession';
import { selectSessionStatus } from '../session/selectors';

const LATER = '2026-06-11T00:00:00.000Z';
const call = buildCall();
const laterCall = buildCall({ occurred_at: LATER });
const FIRST_PAGE = {
  body: buildSyncResponse({ cursor: 'page-2', has_more: true, changes: { calls: [call] } }),
};
const LAST_PAGE = { body: buildSyncResponse({ cursor: 'end', changes: { calls: [laterCall] } }) };

installFakeClock();

describe('the first download', () => {
  function startDownload(secondResponse) {
    const server = createFakeServer();
    server.stub('POST /sync', ({ body }) => (body.cursor === null ? FIRST_PAGE : secondResponse));
    return createTestStore({ server });
  }

  it('pulls every page and lists the records newest first', async () => {
    const { store } = await startDownload(LAST_PAGE);

    expect(selectCalls(store.getState())).toEqual([laterCall, call]);
    expect(selectIsFirstDownload(store.getState())).toBe(false);
  });

  it('sends none of the pulled records back', async () => {
    const { services, server } = await startDownload(LAST_PAGE);

    await createTestStore({ services });

    expect(getSentRecords(server, 'calls')).toEqual([]);
  });

  it('resumes from the last committed page after a restart', async () => {
    const { services, server } = await startDownload(buildErrorResponse(503, 'unavailable'));

    const { store } = await createTestStore({ services });

    expect(getSyncRequests(server).map((request) => request.cursor)).toEqual([null, 'page-2', 'page-2']);
    expect(selectIsFirstDownload(store.getState())).toBe(true);
  });
});

describe('a pull of several pages', () => {
  /** Starts a pull of FIRST_PAGE and LAST_PAGE that waits for its first response. */
  async function startPull() {
    const { store, server } = await createTestStore();
    server.clearRequests();
    server.stub('POST /sync', LAST_PAGE);
    const sendResponse = server.deferNextResponse('POST /sync');
    void store.dispatch(syncNow());
    await flushPromises();

    async function sendFirstPage() {
      sendResponse(FIRST_PAGE);
      await flushPromises();
    }
    return { store, server, sendFirstPage };
  }

  /** Delays the write of the next page until the returned function is called. */
  function deferNextWrite() {
    const { writeSyncPage } = RecordTables.prototype;
    let startWrite;
    const delay = new Promise<void>((resolve) => (startWrite = resolve));
    jest.spyOn(RecordTables.prototype, 'writeSyncPage').mockImplementationOnce(async function (
      ...parameters
    ) {
      await delay;
      await writeSyncPage.apply(this, parameters);
    });
    return async () => {
      startWrite();
      await flushPromises();
    };
  }

  afterEach(() => jest.restoreAllMocks());

  it('requests the next page while the current page commits', async () => {
    const { server, sendFirstPage } = await startPull();
    const finishWrite = deferNextWrite();

    await sendFirstPage();
    const requestDuringWrite = getSyncRequests(server).at(-1);
    await finishWrite();

    expect(requestDuringWrite.cursor).toBe('page-2');
  });

  it('discards the next page when writing the current page fails', async () => {
    const { store, sendFirstPage } = await startPull();
    jest.spyOn(RecordTables.prototype, 'writeSyncPage').mockRejectedValueOnce(new Error('disk I/O error'));

    await sendFirstPage();

    expect(selectCalls(store.getState())).toEqual([]);
  });

  it('resets the cursor after the current page has committed when the next request gets 409', async () => {
    const { server, sendFirstPage } = await startPull();
    const finishWrite = deferNextWrite();
    server.stubOnce('POST /sync', buildErrorResponse(409, 'cursor_expired'));

    await sendFirstPage();
    await finishWrite();

    expect(getSyncRequests(server)[2]).toMatchObject({ cursor: null, changes: { calls: [call] } });
  });

  it('leaves no record in the store when the next request gets 401 during a commit', async () => {
    const { store, server, sendFirstPage } = await startPull();
    const finishWrite = deferNextWrite();
    server.stubOnce('POST /sync', buildErrorResponse(401, 'unauthorized'));

    await sendFirstPage();
    await finishWrite();

    expect(selectSessionStatus(store.getState())).toBe('signedOut');
    expect(selectCalls(store.getState())).toEqual([]);
  });

  it('keeps an edit that is saved after the page with its record has downloaded', async () => {
    const { store, server, sendFirstPage } = await startPull();
    const finishWrite = deferNextWrite();
    await sendFirstPage();
    server.setReachable(false);

    void store.dispatch(saveRecord('calls', { ...laterCall, notes: 'Local' }));
    await finishWrite();

    expect(selectCalls(store.getState())).toMatchObject([{ notes: 'Local' }, call]);
  });

  it('sends a new change with the next request', async () => {
    const { store, server, sendFirstPage } = await startPull();
    const savedCall = await store.dispatch(saveRecord('calls', buildCall()));

    await sendFirstPage();

    expect(getSyncRequests(server)[1]).toMatchObject({ cursor: 'page-2', changes: { calls: [savedCall] } });
  });

  it('requests no further page after sign-out', async () => {
    const { store, server, sendFirstPage } = await startPull();
    await store.dispatch(signOut());

    await sendFirstPage();

    expect(getSyncRequests(server)).toHaveLength(1);
  });
});

it('removes a record that another device deleted', async () => {
  const { store, server } = await createTestStore({ records: { calls: [call] } });
  const deletions = [{ record_type: 'calls', id: call.id, updated_at: LATER }];
  server.stubOnce('POST /sync', { body: buildSyncResponse({ deletions }) });

  await store.dispatch(syncNow());

  expect(selectCalls(store.getState())).toEqual([]);
});

it('neither overwrites an unconfirmed row nor advances its base', async () => {
  const { store, server } = await createTestStore({ records: { calls: [call] } });
  const sendResponse = server.deferNextResponse('POST /sync');
  void store.dispatch(syncNow());
  await flushPromises();
  await store.dispatch(saveRecord('calls', { ...call, notes: 'Local' }));

  sendResponse({
    body: buildSyncResponse({ changes: { calls: [{ ...call, notes: 'Remote', updated_at: LATER }] } }),
  });
  await flushPromises();

  expect(getSentRecords(server, 'calls')).toMatchObject([
    { notes: 'Local', base_updated_at: call.updated_at },
  ]);
});

it('keeps the cursor when writing its page fails', async () => {
  const { store, services, server } = await createTestStore();
  server.stubOnce('POST /sync', LAST_PAGE);
  services.database.setWritable(false);
  await store.dispatch(syncNow());

  services.database.setWritable(true);
  await store.dispatch(syncNow());

  const [failedRequest, nextRequest] = getSyncRequests(server).slice(-2);
  expect(nextRequest.cursor).toBe(failedRequest.cursor);
});

it('keeps its device_id across a restart', async () => {
  const { services, server } = await createTestStore();

  await createTestStore({ services });

  const [firstRequest, secondRequest] = getSyncRequests(server);
  expect(secondRequest.device_id).toBe(firstRequest.device_id);
});
