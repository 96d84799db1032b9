import { buildSyncResponse } from '../factories/records';

interface FakeRequest {
  body: unknown;
  query: Record<string, string>;
  headers: Record<string, string>;
}

interface FakeResponse {
  /** Defaults to 200. */
  status?: number;
  body?: unknown;
}

type Stub = FakeResponse | ((request: FakeRequest) => FakeResponse | Promise<FakeResponse>);

export type FakeServer = ReturnType<typeof createFakeServer>;

export function buildErrorResponse(status: number, code: string, details: object = {}): FakeResponse {
  return { status, body: { code, message: `Error ${code}`, ...details } };
}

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
  const stubs = new Map<string, Stub>([
    ['POST /auth/sign-out', { status: 204 }],
    ['POST /sync', { body: buildSyncResponse() }],
  ]);
  const oneTimeStubs = new Map<string, Stub>();
  const requestsByRoute = new Map<string, FakeRequest[]>();
  let isReachable = true;

  function takeStub(route: string): Stub {
    const stub = oneTimeStubs.get(route) ?? stubs.get(route);
    oneTimeStubs.delete(route);
    return stub ?? buildErrorResponse(404, 'not_found', { message: `No stub for ${route}` });
  }

  function getRequests(route: string) {
    return requestsByRoute.get(route) ?? [];
  }

  return {
    getRequests,

    clearRequests() {
      requestsByRoute.clear();
    },

    stub(route: string, stub: Stub) {
      stubs.set(route, stub);
    },

    stubOnce(route: string, stub: Stub) {
      oneTimeStubs.set(route, stub);
    },

    /** Leaves the next request to `route` unanswered until the returned function is called. */
    deferNextResponse(route: string) {
      let sendResponse: (response: FakeResponse) => void;
      const response = new Promise<FakeResponse>((resolve) => (sendResponse = resolve));
      oneTimeStubs.set(route, () => response);
      return sendResponse!;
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

      const stub = takeStub(route);
      const response = typeof stub === 'function' ? stub(parsedRequest) : stub;
      const { status = 200, body } = await Promise.race([response, rejectOnAbort(request.signal)]);
      return new Response(body === undefined ? null : JSON.stringify(body), { status });
    },
  };
}
