import { exec } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';

import getPort from 'get-port';
import serveStaticFiles from 'serve-handler';

import { startTestServer } from '@test/server/startTestServer';

/** Builds and serves the dev entry for the browser, and starts a test server. Returns the teardown. */
export default async function setUpServers() {
  await promisify(exec)('npm run build:preview --workspace dev');
  const testServer = await startTestServer();

  const port = await getPort();
  const appServer = createServer((request, response) =>
    serveStaticFiles(request, response, { public: 'dev/dist' }),
  );
  await once(appServer.listen(port, '127.0.0.1'), 'listening');

  process.env.TEST_API_URL = testServer.apiUrl;
  process.env.TEST_APP_URL = `http://127.0.0.1:${port}`;

  return async () => {
    appServer.close();
    await testServer.stop();
  };
}
