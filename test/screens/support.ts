import type { PublicProfile, SupportRequest } from '@/api/generated';

import { pressControl } from '../actions/presses';
import { buildMessagePage, buildProfile } from '../factories/communities';
import { buildUser } from '../factories/records';
import { createFakeServer, type FakeServer } from '../fakes/createFakeServer';
import { renderApp } from '../render/renderApp';

type PeerSupportOptions = {
  requests?: SupportRequest[];
  supporters?: PublicProfile[];
  isSupporter?: boolean;
};

/** Stubs every route that returns one of requests. */
export function stubSupportRequests(server: FakeServer, requests: SupportRequest[]) {
  server.stub('GET /support/requests', { body: requests.filter((request) => request.is_requester) });
  server.stub('GET /support/inbox', {
    body: { is_paused: false, requests: requests.filter((request) => !request.is_requester) },
  });
  for (const request of requests) {
    server.stub(`GET /support/requests/${request.id}`, { body: request });
    server.stub(`GET /channels/${request.id}/messages`, { body: buildMessagePage() });
    server.stub(`GET /channels/${request.id}/changes`, { body: buildMessagePage() });
  }
}

/** After a request to route, the server returns changedRequest everywhere. */
export function stubRequestChange(server: FakeServer, route: string, changedRequest: SupportRequest) {
  server.stub(route, () => {
    stubSupportRequests(server, [changedRequest]);
    return { body: changedRequest };
  });
}

export async function renderPeerSupport({
  requests = [],
  supporters = [buildProfile()],
  isSupporter = false,
}: PeerSupportOptions = {}) {
  const server = createFakeServer();
  server.stub('GET /communities', { body: [] });
  server.stub('GET /support/supporters', { body: supporters });
  stubSupportRequests(server, requests);
  const result = await renderApp({ server, user: buildUser({ is_supporter: isSupporter }) });
  await pressControl('tab', /^Crew/);
  await pressControl('tab', /^Peer support/);
  return result;
}
