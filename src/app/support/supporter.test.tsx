import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { subHours } from 'date-fns';

import type { SupportRequest } from '@/api/generated';
import { pressButton, pressControl } from '@test/actions/presses';
import { buildSupportRequest } from '@test/factories/support';
import { buildErrorResponse } from '@test/fakes/createFakeServer';
import { stubChannel } from '@test/fakes/stubChannel';
import { renderPeerSupport, stubRequestChange, stubSupportRequests } from '@test/screens/support';

const OPEN_REQUEST = buildSupportRequest({ is_requester: false });
const ACCEPTED_REQUEST = buildSupportRequest({ id: OPEN_REQUEST.id, is_requester: false, state: 'accepted' });
const REQUEST_PATH = `/support/requests/${OPEN_REQUEST.id}`;

function renderInbox(...requests: SupportRequest[]) {
  return renderPeerSupport({ requests, isSupporter: true });
}

it.each(['request:new', 'request:update', 'reminder'] as const)(
  'refreshes the inbox on %s',
  async (eventName) => {
    const { server, services } = await renderInbox();
    await screen.findByText('No one is waiting');
    stubSupportRequests(server, [OPEN_REQUEST]);

    await act(async () =>
      services.socket.emitEvent(eventName, { request_id: OPEN_REQUEST.id, state: 'open' }),
    );

    expect(await screen.findByText('Anonymous provider')).toBeOnTheScreen();
  },
);

it('marks a request that has waited for more than 24 hours', async () => {
  await renderInbox({ ...OPEN_REQUEST, created_at: subHours(new Date(), 25).toISOString() });

  expect(await screen.findByText('Over 24 h')).toBeOnTheScreen();
});

it('does not join the thread of an open request', async () => {
  const { services } = await renderInbox(OPEN_REQUEST);

  await pressButton(/Anonymous provider/);

  await screen.findByRole('button', { name: 'Accept' });
  expect(services.socket.getRequests('join')).toEqual([]);
});

it('opens the thread after accepting', async () => {
  const { server } = await renderInbox(OPEN_REQUEST);
  stubRequestChange(server, `POST ${REQUEST_PATH}/accept`, ACCEPTED_REQUEST);
  await pressButton(/Anonymous provider/);

  await pressButton('Accept');

  expect(await screen.findByText('Start the conversation')).toBeOnTheScreen();
});

it('returns to the inbox when another supporter accepted first', async () => {
  const { server } = await renderInbox(OPEN_REQUEST);
  server.stub(`POST ${REQUEST_PATH}/accept`, () => {
    stubSupportRequests(server, []);
    server.stub(`GET ${REQUEST_PATH}`, buildErrorResponse(404, 'not_found'));
    return buildErrorResponse(409, 'invalid_transition');
  });
  await pressButton(/Anonymous provider/);

  await pressButton('Accept');

  expect(await screen.findByText(/^Another supporter accepted this request/)).toBeOnTheScreen();
  expect(await screen.findByText('No one is waiting')).toBeOnTheScreen();
});

it('sends the crisis resources with one tap', async () => {
  const { services } = await renderInbox(ACCEPTED_REQUEST);
  await pressButton(/Anonymous provider/);

  await pressButton('Send crisis resources');

  expect(services.socket.getRequests('message')).toMatchObject([
    { channel_id: ACCEPTED_REQUEST.id, kind: 'crisis_resources' },
  ]);
});

it('deletes a crisis resources card that the supporter sent', async () => {
  const { server } = await renderInbox(ACCEPTED_REQUEST);
  stubChannel(server, ACCEPTED_REQUEST.id).addMessage({ kind: 'crisis_resources', is_own: true });
  await pressButton(/Anonymous provider/);

  await pressButton('Message options');
  await pressButton('Delete message');
  await pressButton('Delete');

  expect(await screen.findByText('Start the conversation')).toBeOnTheScreen();
});

it('shows a pause before the server confirms it', async () => {
  const { server } = await renderInbox();
  const sendResponse = server.deferNextResponse('PUT /support/availability');

  await pressControl('switch', 'Taking requests');

  expect(await screen.findByText(/^Paused/)).toBeOnTheScreen();
  await act(async () => sendResponse({ body: { is_paused: true, requests: [] } }));
  expect(server.getRequests('PUT /support/availability')).toMatchObject([{ body: { is_paused: true } }]);
});

it('reverts a pause that could not be sent', async () => {
  const { server } = await renderInbox();
  const availabilitySwitch = await screen.findByLabelText('Taking requests');
  server.setReachable(false);

  await fireEventAsync.press(availabilitySwitch);

  await screen.findByText(/Check your connection/);
  expect(screen.queryByText(/^Paused/)).toBeNull();
});
