import { type BaseQueryFn, createApi, type FetchArgs, fetchBaseQuery } from '@reduxjs/toolkit/query/react';

import type { Services } from '@/services/Services';

import { requestSettled, tokenRejected } from './actions';
import { convertFetchError, isOfflineError, type RequestError } from './errors';

const DEFAULT_TIMEOUT_MS = 15_000;
const EXTENDED_TIMEOUT_MS = 60_000;

/** Endpoints that can need more than DEFAULT_TIMEOUT_MS on a working but slow connection. */
const EXTENDED_TIMEOUT_ENDPOINTS = new Set(['syncRecords', 'sendAiMessage']);

/** On Android, expo/fetch reports a body as complete when the connection fails before the first read. */
async function parseBody(response: Response): Promise<unknown> {
  const text = await response.text();
  const isBodyExpected =
    response.status !== 204 && response.headers.get('Content-Type') === 'application/json';
  return text === '' && !isBodyExpected ? null : JSON.parse(text);
}

const sendRequest: BaseQueryFn<string | FetchArgs, unknown, RequestError> = async (args, api, options) => {
  // RTK Query types both values as unknown, and this layer cannot import the store's types.
  const { services } = api.extra as { services: Services };
  const { token } = (api.getState() as { session: { token: string | null } }).session;

  const baseQuery = fetchBaseQuery({
    baseUrl: services.apiUrl,
    fetchFn: services.fetch,
    headers: token === null ? {} : { Authorization: `Bearer ${token}` },
    responseHandler: parseBody,
    timeout: EXTENDED_TIMEOUT_ENDPOINTS.has(api.endpoint) ? EXTENDED_TIMEOUT_MS : DEFAULT_TIMEOUT_MS,
  });
  const result = await baseQuery(args, api, options);
  const error = result.error && convertFetchError(result.error);

  // A request that its caller aborted says nothing about the connection.
  if (!api.signal.aborted) {
    api.dispatch(requestSettled({ hasResponse: !isOfflineError(error) }));
  }
  if (error?.status === 401 && token !== null) {
    api.dispatch(tokenRejected({ token, code: error.code }));
  }
  return error ? { error } : { data: result.data };
};

/** generated.ts injects the endpoints. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
