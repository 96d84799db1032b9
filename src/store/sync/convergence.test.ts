import fc from 'fast-check';

import { stopTestStores } from '@test/createTestStore';
import { installFakeClock } from '@test/fakeClock';
import { startTestServer, type TestServer } from '@test/server/startTestServer';
import { type TestAccount, TestApi } from '@test/server/testApi';
import { runScenario, scenarioArbitrary } from '@test/sync/scenario';

// For a longer search: SYNC_TEST_SEED=7 SYNC_TEST_RUN_COUNT=1000 npx jest convergence
const SEED = Number(process.env.SYNC_TEST_SEED ?? 1);
const RUN_COUNT = Number(process.env.SYNC_TEST_RUN_COUNT ?? 30);

/** Far above the usual duration, because shrinking a counterexample repeats the scenario many times. */
const TIMEOUT_MS = 600_000;

let server: TestServer;
let account: TestAccount;

beforeAll(async () => {
  global.fetch = nodeFetch;
  server = await startTestServer();
  account = await new TestApi(server.apiUrl).createAccount();
}, TIMEOUT_MS);

afterAll(() => server.stop());

installFakeClock();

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
