import { buildSyncResponse } from '../factories';

export interface FakeRequest {
  body: unknown;
  query: Record<string, string>;
  headers: Record<string, string>;
}

export interface FakeResponse {
  /** Defaults to 200. */
  status?: number;
  body?: unknown;
}

type Stub = FakeResponse | ((request: FakeRequest) => FakeResponse | Promise<FakeResponse>);

export type FakeServer = ReturnType<typeof createFakeServer>;

async function parseRequest(request: Request): Promise<FakeRequest> {
  const isJson = request.headers.get('content-type') === 'application/json';
  return {
    body: isJson ? JSON.parse(await request.text()) : undefined,
    query: Object.fromEntries(new URL(request.url).searchParams),
    headers: Object.fromEntries(request.headers),
  };
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}

/** Answers the app's requests with stubs. A route is a method and a path, such as `POST /auth/verify`. */
export function createFakeServer() {
  const stubs = new Map<string, Stub>([['POST /sync', { body: buildSyncResponse() }]]);
  const requestsByRoute = new Map<string, FakeRequest[]>();
  let isReachable = true;

  function getRequests(route: string) {
    return requestsByRoute.get(route) ?? [];
  }

  return {
    getRequests,

    stub(route: string, stub: Stub) {
      stubs.set(route, stub);
    },

    setReachable(value: boolean) {
      isReachable = value;
    },

    async fetch(input: RequestInfo) {
      if (!isReachable) {
        throw new TypeError('Network request failed');
      }
      const request = input as Request;
      const route = `${request.method} ${new URL(request.url).pathname}`;
      const parsedRequest = await parseRequest(request);
      requestsByRoute.set(route, [...getRequests(route), parsedRequest]);

      const stub = stubs.get(route) ?? {
        status: 404,
        body: { code: 'not_found', message: `No stub for ${route}` },
      };
      const response = typeof stub === 'function' ? stub(parsedRequest) : stub;
      const { status = 200, body } = await Promise.race([response, rejectOnAbort(request.signal)]);
      return new Response(body === undefined ? null : JSON.stringify(body), { status });
    },
  };
}
