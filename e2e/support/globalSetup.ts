import { exec } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';

import getPort from 'get-port';
import serveStaticFiles from 'serve-handler';

/** Builds and serves the dev entry for the browser. Returns the teardown. */
export default async function serveBrowserPreview() {
  await promisify(exec)('npm run build:preview --workspace dev');

  const port = await getPort();
  const appServer = createServer((request, response) =>
    serveStaticFiles(request, response, { public: 'dev/dist' }),
  );
  await once(appServer.listen(port, '127.0.0.1'), 'listening');

  process.env.TEST_APP_URL = `http://127.0.0.1:${port}`;

  return () => appServer.close();
}
