import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { selectUnsyncedCounts } from '@/store/session/selectors';
import { syncNow } from '@/store/sync/thunks';
import { pressButton, pressControl } from '@test/actions/presses';
import { buildProfile } from '@test/factories/communities';
import { buildSupportRequest } from '@test/factories/support';
import { buildErrorResponse } from '@test/fakes/createFakeServer';
import { installFakeClock } from '@test/fakes/fakeClock';
import { fillRequiredFields, saveFromAnyStep } from '@test/screens/callWizard';
import { renderPeerSupport, stubRequestChange, stubSupportRequests } from '@test/screens/support';

const CREATE_ROUTE = 'POST /support/requests';

function getMessageInput() {
  return screen.getByLabelText('First message (optional)');
}

installFakeClock();

it('opens from the sheet that follows saving a call', async () => {
  await renderPeerSupport();
  await pressControl('tab', 'Communities');
  await pressControl('tab', 'Home');
  await fillRequiredFields();
  await saveFromAnyStep();

  await pressButton('Peer support');

  expect(await screen.findByText('Talk to someone who gets it')).toBeOnTheScreen();
});

it('marks only its own segment when a reply is unread', async () => {
  await renderPeerSupport({ requests: [buildSupportRequest({ state: 'accepted', unread_count: 1 })] });

  expect(await screen.findByHintText('Has something unread')).toHaveTextContent('Peer support');
});

describe('the request form', () => {
  it.each([/not an emergency service/, /Wording can identify a person/, /still open after 24 hours/])(
    'shows the notice %s before sending',
    async (notice) => {
      await renderPeerSupport();

      await pressButton('Request support');

      expect(screen.getByText(notice)).toBeOnTheScreen();
    },
  );

  it('says when no supporter is available', async () => {
    await renderPeerSupport({ supporters: [] });

    await pressButton('Request support');

    expect(await screen.findByText('No supporter is available right now')).toBeOnTheScreen();
  });

  it('is anonymous by default and opens the thread', async () => {
    const { server } = await renderPeerSupport();
    stubRequestChange(server, CREATE_ROUTE, buildSupportRequest());

    await pressButton('Ask for a check-in');
    await pressButton('Send request');

    expect(await screen.findByText("You're anonymous")).toBeOnTheScreen();
    expect(server.getRequests(CREATE_ROUTE).map(({ body }) => body)).toEqual([
      { kind: 'check_in', anonymous: true, message: '', idempotency_key: expect.any(String) },
    ]);
  });

  it('sends a named request to the picked supporter', async () => {
    const supporter = buildProfile({ display_name: 'Luis' });
    const { server } = await renderPeerSupport({ supporters: [supporter] });

    await pressControl('switch', 'Stay anonymous');
    await pressButton(/Luis/);
    await pressButton('Send request');

    expect(server.getRequests(CREATE_ROUTE)).toMatchObject([
      { body: { anonymous: false, preferred_supporter_id: supporter.id } },
    ]);
  });

  it('sends to every supporter after the pick is cleared', async () => {
    const { server } = await renderPeerSupport();
    await pressButton(/Dana/);

    await pressButton('Sending to Dana');
    await pressControl('radio', 'Any supporter');
    await pressButton('Send request');

    expect(server.getRequests(CREATE_ROUTE).map(({ body }) => body)).toEqual([
      { kind: 'talk', anonymous: true, message: '', idempotency_key: expect.any(String) },
    ]);
  });

  it('shows crisis resources for crisis language', async () => {
    await renderPeerSupport();
    await pressButton('Request support');

    await fireEventAsync.changeText(getMessageInput(), 'I want to kill myself');

    expect(await screen.findByText('Call 988')).toBeOnTheScreen();
  });

  it('sends nothing while the message has an unresolved flag', async () => {
    const { server } = await renderPeerSupport();
    await pressButton('Request support');

    await fireEventAsync.changeText(getMessageInput(), 'pt John Smith');
    await pressButton('Send request');

    expect(screen.getByText('Possible patient info')).toBeOnTheScreen();
    expect(server.getRequests(CREATE_ROUTE)).toEqual([]);
  });

  it('keeps the message when the server refuses the request', async () => {
    const { server } = await renderPeerSupport();
    server.stub(CREATE_ROUTE, buildErrorResponse(409, 'supporter_unavailable'));
    await pressButton('Request support');

    await fireEventAsync.changeText(getMessageInput(), 'Rough week.');
    await pressButton('Send request');

    expect(await screen.findByText('Error supporter_unavailable')).toBeOnTheScreen();
    expect(getMessageInput()).toHaveDisplayValue('Rough week.');
  });

  it('repeats its idempotency key in a retry', async () => {
    const { server } = await renderPeerSupport();
    server.stub(CREATE_ROUTE, buildErrorResponse(503, 'service_unavailable'));
    await pressButton('Request support');
    await pressButton('Send request');
    await screen.findByText('Error service_unavailable');

    await pressButton('Send request');

    const [firstAttempt, retry] = server.getRequests(CREATE_ROUTE);
    expect(retry?.body).toEqual(firstAttempt?.body);
  });

  it('says that the device is offline', async () => {
    const { server, store } = await renderPeerSupport();
    await pressButton('Request support');

    server.setReachable(false);
    await act(() => store.dispatch(syncNow()));

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });
});

describe('an own request', () => {
  it('shows crisis resources for crisis language in its composer', async () => {
    await renderPeerSupport({ requests: [buildSupportRequest()] });
    await pressButton(/Waiting for a supporter/);

    await fireEventAsync.changeText(await screen.findByLabelText('Message'), 'I want to kill myself');

    expect(await screen.findByRole('button', { name: 'Call or text someone now' })).toBeOnTheScreen();
  });

  it('can be canceled while it is open', async () => {
    const request = buildSupportRequest();
    const { server } = await renderPeerSupport({ requests: [request] });
    stubRequestChange(server, `POST /support/requests/${request.id}/cancel`, {
      ...request,
      state: 'cancelled',
    });
    await pressButton(/Waiting for a supporter/);

    await pressButton('Conversation options');
    await pressButton('Cancel request');
    await pressButton('Yes, cancel');

    expect(await screen.findByText('You canceled this request')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('is closed by blocking, which adds nobody to the block list', async () => {
    const request = buildSupportRequest({ state: 'accepted' });
    const { server } = await renderPeerSupport({ requests: [request] });
    stubRequestChange(server, `POST /support/requests/${request.id}/close`, { ...request, state: 'closed' });
    await pressButton(/Talking with Dana/);

    await pressButton('Conversation options');
    await pressButton('Block Dana');
    await pressButton('Block');

    expect(await screen.findByText('This conversation is closed')).toBeOnTheScreen();
    expect(server.getRequests(`PUT /blocks/${request.supporter?.id}`)).toEqual([]);
  });

  it('returns to the list after its deletion', async () => {
    const request = buildSupportRequest({ state: 'closed' });
    const { server } = await renderPeerSupport({ requests: [request] });
    server.stub(`DELETE /support/requests/${request.id}`, { status: 204 });
    await pressButton(/You asked/);

    await pressButton('Conversation options');
    await pressButton('Delete request');
    await pressButton('Delete');

    expect(await screen.findByText('Request deleted')).toBeOnTheScreen();
    expect(screen.getByText('Talk to someone who gets it')).toBeOnTheScreen();
  });

  it('closes its thread with a message when join is refused', async () => {
    const { services } = await renderPeerSupport({ requests: [buildSupportRequest({ state: 'accepted' })] });
    services.socket.stub('join', () => ({ data: null, error: { code: 'not_found', message: 'Not found' } }));

    await pressButton(/Talking with Dana/);

    expect(await screen.findByText('This conversation is no longer available.')).toBeOnTheScreen();
    expect(screen.getByText('Talk to someone who gets it')).toBeOnTheScreen();
  });
});

describe('a draft in a thread that the other side closes', () => {
  async function renderClosedThread() {
    const request = buildSupportRequest({ state: 'accepted' });
    const { server, services, store } = await renderPeerSupport({ requests: [request] });
    await pressButton(/Talking with Dana/);
    await fireEventAsync.changeText(await screen.findByLabelText('Message'), 'One more thing');
    stubSupportRequests(server, [{ ...request, state: 'closed' }]);
    await act(async () =>
      services.socket.emitEvent('request:update', { request_id: request.id, state: 'closed' }),
    );
    return { store };
  }

  it('stays visible', async () => {
    await renderClosedThread();

    expect(await screen.findByText('One more thing')).toBeOnTheScreen();
  });

  it('can be discarded', async () => {
    const { store } = await renderClosedThread();

    await pressButton('Discard text');
    await pressButton('Discard');

    expect(selectUnsyncedCounts(store.getState()).draftCount).toBe(0);
  });
});
