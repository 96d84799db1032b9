import { concatBytes } from '@noble/ciphers/utils.js';

import type { Services } from '@/services/Services';

import { baseApi } from './baseApi';
import { convertFetchError } from './errors';
import type { ImportResult, ImportUpload } from './generated';

/** A logbook of 20,000 calls is tens of megabytes. */
const TRANSFER_TIMEOUT_MS = 10 * 60_000;

export const transferApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // The generated importData endpoint would send the file as JSON.
    uploadImport: build.mutation<ImportResult, ImportUpload>({
      query: ({ file }) => {
        const body = new FormData();
        body.append('file', file);
        return { url: '/import', method: 'POST', body, timeout: TRANSFER_TIMEOUT_MS };
      },
    }),
  }),
});

/**
 * On Android, expo/fetch's arrayBuffer() never settles when the connection fails during the body, and its stream
 * ends without an error when the connection fails before the first read.
 */
async function readBytes(
  body: ReadableStream<Uint8Array>,
  contentLength: number,
): Promise<Uint8Array<ArrayBuffer>> {
  const chunks: Uint8Array[] = [];
  const reader = body.getReader();
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    chunks.push(result.value);
  }
  const bytes = concatBytes(...chunks);
  if (bytes.length < contentLength) {
    throw new Error(`Body length=${bytes.length} is less than contentLength=${contentLength}`);
  }
  return bytes;
}

/**
 * Returns the bytes of `GET /export`, or rejects with a RequestError. It does not use RTK Query, which would
 * decode and parse the document on the JavaScript thread and keep it in the store.
 */
export async function downloadExport(
  { apiUrl, fetch }: Services,
  token: string,
  controller: AbortController,
): Promise<Uint8Array<ArrayBuffer>> {
  const timeoutId = setTimeout(() => controller.abort(), TRANSFER_TIMEOUT_MS);
  const headers = { Authorization: `Bearer ${token}` };
  let response: Response;
  try {
    response = await fetch(new Request(`${apiUrl}/export`, { headers, signal: controller.signal }));
    if (response.ok && response.body) {
      return await readBytes(response.body, Number(response.headers.get('Content-Length')));
    }
  } catch (error) {
    throw convertFetchError({ status: 'FETCH_ERROR', error: String(error) });
  } finally {
    clearTimeout(timeoutId);
  }
  throw convertFetchError({ status: response.status, data: await response.json().catch(() => null) });
}
