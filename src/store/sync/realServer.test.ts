import fc from 'fast-check';

import { buildCall, buildJournalEntry, buildUser, buildVitalSet } from '@test/factories/records';
import { buildShiftTimes } from '@test/factories/timestamps';
import { installFakeClock } from '@test/fakes/fakeClock';
import { startTestServer, type TestServer } from '@test/server/startTestServer';
import { type TestAccount, TestApi } from '@test/server/testApi';
import { stopTestStores } from '@test/store/createTestStore';
import { runScenario, scenarioArbitrary } from '@test/sync/scenario';
import { SimulatedDevice, syncInOrder } from '@test/sync/SimulatedDevice';

import { selectRecordErrors, selectSyncSummary } from './selectors';
import { selectCalls, selectJournalEntries, selectShifts } from '../records/selectors';
import { deleteRecord, deleteRecords, saveRecord, saveRecords } from '../records/thunks';
import { selectSessionStatus } from '../session/selectors';
import { completeSignIn } from '../session/thunks';
import { applyRotation } from '../shifts/thunks';

// For a longer search: SYNC_TEST_SEED=7 SYNC_TEST_RUN_COUNT=1000 npx jest realServer
const SEED = Number(process.env.SYNC_TEST_SEED ?? 1);
const RUN_COUNT = Number(process.env.SYNC_TEST_RUN_COUNT ?? 20);

/** Far above the usual duration, because shrinking a counterexample repeats the scenario many times. */
const TIMEOUT_MS = 600_000;

let server: TestServer;
let account: TestAccount;

beforeAll(async () => {
  global.fetch = nodeFetch;
  server = await startTestServer();
}, TIMEOUT_MS);

afterAll(() => server.stop());

beforeEach(async () => {
  account = await new TestApi(server.apiUrl).createAccount();
});

installFakeClock();

const signInDevice = (token = account.token) => SimulatedDevice.signIn(server.apiUrl, { ...account, token });

describe('a journal entry on two devices', () => {
  const entry = buildJournalEntry();

  const saveBody = (device: SimulatedDevice, body: string) =>
    device.store.dispatch(saveRecord('journal_entries', { ...entry, body }));
  const getBodies = (device: SimulatedDevice) =>
    selectJournalEntries(device.store.getState())
      .map(({ body }) => body)
      .sort();

  async function signInDevicesWithBody(body: string) {
    const devices = [await signInDevice(), await signInDevice()];
    await saveBody(devices[0], body);
    await syncInOrder(devices);
    return devices;
  }

  it('keeps an offline edit when the other device has only read the entry', async () => {
    const [writer, reader] = await signInDevicesWithBody('A');
    await saveBody(writer, 'A B');

    await syncInOrder([reader, writer, reader]);

    expect(getBodies(reader)).toEqual(['A B']);
  });

  it('keeps both texts after concurrent edits', async () => {
    const [first, second] = await signInDevicesWithBody('A');
    await saveBody(first, 'A B');
    await saveBody(second, 'A C');

    await syncInOrder([second, first, second]);

    expect(getBodies(second)).toEqual(['A B', 'A C']);
  });

  it('accepts an edit from a device whose clock is an hour slow, without a conflict copy', async () => {
    jest.setSystemTime(new Date('2026-07-01T15:00:00Z'));
    const [first, slowDevice] = await signInDevicesWithBody('A');
    jest.setSystemTime(new Date('2026-07-01T14:01:00Z'));
    await saveBody(slowDevice, 'A B');

    await syncInOrder([slowDevice, first]);

    expect(getBodies(first)).toEqual(['A B']);
  });
});

describe('a rotation on two devices', () => {
  const rotation = {
    dayPattern: [true, false, false],
    firstDay: '2027-04-01',
    schedule: { startMinute: 7 * 60, durationMinutes: 24 * 60 },
    monthCount: 1,
    agencyLabel: 'County EMS',
  };

  const getShifts = (device: SimulatedDevice) => selectShifts(device.store.getState());

  async function applyRotationLater(device: SimulatedDevice, shouldRestoreDeleted = false) {
    jest.setSystemTime(Date.now() + 60_000);
    await device.store.dispatch(applyRotation(rotation, { shouldRestoreDeleted }));
  }

  async function signInDevicesWithUnsyncedRotation() {
    const devices = [await signInDevice(), await signInDevice()];
    await applyRotationLater(devices[0]);
    return devices;
  }

  it('keeps a trade when a device that has not synced applies the rotation', async () => {
    const [first, second] = await signInDevicesWithUnsyncedRotation();
    const trade = { ...getShifts(first)[0], ...buildShiftTimes('2027-04-29T07:00', '2027-04-30T07:00') };
    const tradedShift = await first.store.dispatch(saveRecord('shifts', trade));

    await applyRotationLater(second);
    await syncInOrder([first, second, first]);

    expect([getShifts(first)[0], getShifts(second)[0]]).toEqual([tradedShift, tradedShift]);
  });

  it.each([
    ['the same device', 0],
    ['a device that has not synced', 1],
  ])('keeps a deletion when %s applies the rotation', async (_description, deviceIndex) => {
    const devices = await signInDevicesWithUnsyncedRotation();
    await devices[0].store.dispatch(deleteRecord('shifts', getShifts(devices[0])[3].id));

    await applyRotationLater(devices[deviceIndex]);
    await syncInOrder([...devices, ...devices]);

    expect(devices.map((device) => getShifts(device).length)).toEqual([9, 9]);
  });

  it('converges on the first upload when two offline devices apply it with different agencies', async () => {
    const [first, second] = await signInDevicesWithUnsyncedRotation();
    const firstShifts = getShifts(first);
    await second.store.dispatch(applyRotation({ ...rotation, agencyLabel: 'City Fire' }, {}));

    await syncInOrder([first, second, first]);

    expect([getShifts(first), getShifts(second)]).toEqual([firstShifts, firstShifts]);
  });

  it('changes the agency on both devices when the rotation is deleted and applied again', async () => {
    const [first, second] = await signInDevicesWithUnsyncedRotation();
    await syncInOrder([first, second]);
    const shiftIds = getShifts(first).map(({ id }) => id);
    await first.store.dispatch(deleteRecords('shifts', shiftIds));

    await first.store.dispatch(applyRotation({ ...rotation, agencyLabel: 'City Fire' }, {}));
    await syncInOrder([first, second]);

    expect(getShifts(second)).toMatchObject(shiftIds.map((id) => ({ id, agency_label: 'City Fire' })));
  });

  it('restores a deleted shift on both devices on request', async () => {
    const [first, second] = await signInDevicesWithUnsyncedRotation();
    await first.store.dispatch(deleteRecord('shifts', getShifts(first)[3].id));
    await syncInOrder([first, second]);

    await applyRotationLater(second, true);
    await syncInOrder([second, first]);

    expect(getShifts(first)).toHaveLength(10);
  });
});

it('removes U+0000 and rejects only the invalid record of a batch', async () => {
  const [writer, reader] = [await signInDevice(), await signInDevice()];
  const [invalidCall, validCall] = [buildCall({ vital_sets: [buildVitalSet({ spo2: 140 })] }), buildCall()];
  await writer.store.dispatch(saveRecord('journal_entries', buildJournalEntry({ body: 'Long\u0000 night' })));
  await writer.store.dispatch(saveRecords('calls', [invalidCall, validCall]));

  await syncInOrder([writer, reader]);

  expect(selectJournalEntries(reader.store.getState())).toMatchObject([{ body: 'Long night' }]);
  expect(selectCalls(reader.store.getState())).toMatchObject([{ id: validCall.id }]);
  expect(selectRecordErrors(writer.store.getState(), 'calls', invalidCall.id)).toEqual({
    'vital_sets.0.spo2': expect.any(String),
  });
});

it('asks for sign-in and rejects no record when the token has an invalid signature', async () => {
  const device = await signInDevice(account.token.replace(/[^.]+$/, 'A'.repeat(43)));
  await device.store.dispatch(saveRecord('calls', buildCall()));

  await device.sync();
  const statusAfterSync = selectSessionStatus(device.store.getState());
  await device.store.dispatch(completeSignIn({ token: account.token, user: buildUser({ id: account.id }) }));

  expect(statusAfterSync).toBe('signedOut');
  expect(selectSyncSummary(device.store.getState())).toMatchObject({ pendingCount: 1, rejectedCount: 0 });
});

it(
  'converges on three devices and the real server without losing any text',
  async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { deviceRecords, serverRecords, undeletedWords } = await runScenario(
        scenario,
        server.apiUrl,
        account,
      );

      const serverJson = JSON.stringify(serverRecords);
      expect(undeletedWords.filter((word) => !serverJson.includes(word))).toEqual([]);
      expect(deviceRecords).toEqual([serverRecords, serverRecords, serverRecords]);
    });

    await fc.assert(property.afterEach(stopTestStores), { seed: SEED, numRuns: RUN_COUNT });
  },
  TIMEOUT_MS,
);
