import { selectIsOffline } from '@/store/connectivity/slice';
import { selectExpiredAccount } from '@/store/session/selectors';
import { buildErrorResponse, createFakeServer } from '@test/fakes/createFakeServer';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { advanceClock, flushPromises, installFakeClock } from '@test/fakes/fakeClock';
import { createTestStore } from '@test/store/createTestStore';

import { getErrorMessage, isOfflineError } from './errors';
import { api } from './generated';

const getProfile = () => api.endpoints.getProfile.initiate();

installFakeClock();

it('sends the session token as a bearer header', async () => {
  const { store, server } = await createTestStore({ token: 'secret' });

  await store.dispatch(getProfile());

  expect(server.getRequests('GET /profile')[0].headers.authorization).toBe('Bearer secret');
});

it('returns the field errors of a 422', async () => {
  const { store, server } = await createTestStore();
  server.stub(
    'PATCH /profile',
    buildErrorResponse(422, 'invalid_input', { errors: { tz: ['Unknown zone.'] } }),
  );

  const { error } = await store.dispatch(
    api.endpoints.updateProfile.initiate({ profileUpdate: { tz: 'Mars' } }),
  );

  expect(error).toMatchObject({ status: 422, code: 'invalid_input', fieldErrors: { tz: 'Unknown zone.' } });
});

it('does not treat a 401 without a token as an expired session', async () => {
  const { store, server } = await createTestStore({ user: null });
  server.stub('GET /profile', buildErrorResponse(401, 'unauthorized'));

  await store.dispatch(getProfile());

  expect(selectExpiredAccount(store.getState())).toBeNull();
});

it("replaces a proxy's HTML error page with a generic message", async () => {
  const fetch = async () => new Response('<h1>Bad Gateway</h1>', { status: 502 });
  const { store } = await createTestStore({ services: { ...createFakeServices(), fetch } });

  const { error } = await store.dispatch(getProfile());

  expect(getErrorMessage(error)).toBe('Something went wrong. Try again in a moment.');
});

it('reports a request that gets no response within 15 s as offline', async () => {
  const { store, server } = await createTestStore();
  server.deferNextResponse('GET /profile');

  const result = store.dispatch(getProfile());
  await advanceClock(15_000);

  expect(isOfflineError((await result).error)).toBe(true);
  expect(selectIsOffline(store.getState())).toBe(true);
});

describe('when the connection is lost during the body', () => {
  async function requestWithBody(body: string) {
    const fetch = async () => new Response(body, { headers: { 'Content-Type': 'application/json' } });
    const { store } = await createTestStore({ user: null, services: { ...createFakeServices(), fetch } });
    return store.dispatch(getProfile());
  }

  it('reports a failed stream as offline', async () => {
    const readText = jest
      .spyOn(Response.prototype, 'text')
      .mockRejectedValue(new TypeError('Connection lost'));

    const { error } = await requestWithBody('{}').finally(() => readText.mockRestore());

    expect(isOfflineError(error)).toBe(true);
  });

  it.each(['{"email": "med', ''])('reports the truncated body %j as offline', async (body) => {
    const { error } = await requestWithBody(body);

    expect(isOfflineError(error)).toBe(true);
  });
});

it('accepts a 204 that has a JSON content type', async () => {
  const fetch = async () =>
    new Response(null, { status: 204, headers: { 'Content-Type': 'application/json' } });
  const { store } = await createTestStore({ user: null, services: { ...createFakeServices(), fetch } });

  const { error } = await store.dispatch(api.endpoints.signOut.initiate());

  expect(error).toBeUndefined();
});

it('counts an error response as proof of a connection', async () => {
  const server = createFakeServer();
  server.setReachable(false);
  const { store } = await createTestStore({ server });
  server.setReachable(true);
  server.stub('GET /profile', buildErrorResponse(500, 'internal_error'));

  await store.dispatch(getProfile());

  expect(selectIsOffline(store.getState())).toBe(false);
});

it('does not report an aborted request as offline', async () => {
  const { store, server } = await createTestStore();
  server.deferNextResponse('GET /profile');
  const request = store.dispatch(getProfile());
  await flushPromises();

  request.abort();
  await flushPromises();

  expect(selectIsOffline(store.getState())).toBe(false);
});

it('refetches a subscribed query when a sync finds the server reachable again', async () => {
  const { store, server } = await createTestStore();
  server.setReachable(false);
  await store.dispatch(getProfile());

  server.setReachable(true);
  await advanceClock(2_000);

  expect(server.getRequests('GET /profile')).toHaveLength(1);
});
