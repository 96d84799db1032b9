import { createFakeServices } from '@test/fakes/createFakeServices';

import { OFFLINE_ERROR } from './errors';
import { downloadExport } from './transfer';

it('rejects an export that is shorter than its Content-Length', async () => {
  const fetch = async () => new Response('{"format":', { headers: { 'Content-Length': '2000' } });

  const download = downloadExport({ ...createFakeServices(), fetch }, 'token', new AbortController());

  await expect(download).rejects.toEqual(OFFLINE_ERROR);
});
