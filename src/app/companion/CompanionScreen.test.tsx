import { act, fireEvent, screen } from '@testing-library/react-native';

import type { AiMessage } from '@/api/generated';
import { buildSharePayload } from '@/lib/sharing/buildSharePayload';
import { deleteCall } from '@/store/calls/thunks';
import type { OutgoingMessage } from '@/store/companion/slice';
import { flushPersistedState } from '@/store/persistence/thunks';
import { selectCallById } from '@/store/records/selectors';
import { selectUnsyncedCounts } from '@/store/session/selectors';
import { pressButton } from '@test/actions/presses';
import { buildCall } from '@test/factories/records';
import { buildErrorResponse } from '@test/fakes/createFakeServer';
import { installFakeClock } from '@test/fakes/fakeClock';
import { renderApp } from '@test/render/renderApp';
import {
  buildAiMessage,
  createCompanionServer,
  REPLY_TEXT,
  sendCompanionText,
} from '@test/screens/companion';

const SEND_ROUTE = 'POST /ai/messages';
const FAILURE = buildErrorResponse(502, 'companion_failed');
const CRISIS_TEXT = 'I want to kill myself';
const CRISIS_TITLE = "You don't have to carry it alone";
const call = buildCall({ dispatch_type: 'fall', notes: 'Private note', reflection: 'My own words' });

async function openConsent(storedMessages?: AiMessage[]) {
  const server = createCompanionServer(storedMessages);
  const app = await renderApp({ isPro: true, server, records: { calls: [call] } });
  await pressButton(/^Fall/);
  await pressButton(/Talk it through/);
  return app;
}

async function openConversation(storedMessages?: AiMessage[]) {
  const app = await openConsent(storedMessages);
  await pressButton('I agree');
  await screen.findByText('What stayed with you?');
  return app;
}

describe('Companion', () => {
  it('offers no composer before consent', async () => {
    await openConsent();

    expect(await screen.findByRole('heading', { name: 'What it sees' })).toBeVisible();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('sends nothing until the user asks', async () => {
    const { server } = await openConversation();

    expect(server.getRequests(SEND_ROUTE)).toEqual([]);
  });

  it("sends only the user's text and the share payload", async () => {
    const { server } = await openConversation();

    await sendCompanionText('Long night');

    await screen.findByText(REPLY_TEXT);
    expect(server.getRequests(SEND_ROUTE).map(({ body }) => body)).toEqual([
      {
        id: expect.any(String),
        call_id: call.id,
        intent: 'chat',
        text: 'Long night',
        call: buildSharePayload(call),
        aggregates: null,
      },
    ]);
  });

  it('requires a clock time to be redacted', async () => {
    const { server } = await openConversation();

    await sendCompanionText('Tones dropped at 03:15');

    expect(await screen.findByText('Possible patient info')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Not patient info/ })).toBeNull();
    expect(server.getRequests(SEND_ROUTE)).toEqual([]);
  });

  it('shows a waiting state and sends nothing else meanwhile', async () => {
    const { server } = await openConversation();
    const sendResponse = server.deferNextResponse(SEND_ROUTE);

    await pressButton('Ask me');
    await pressButton('Patterns');

    expect(screen.getByRole('progressbar', { name: 'Waiting for a reply' })).toBeOnTheScreen();
    expect(server.getRequests(SEND_ROUTE)).toHaveLength(1);
    await act(async () => sendResponse(FAILURE));
  });

  it('retries with the same id and shows the message once', async () => {
    const { server } = await openConversation();
    server.stubOnce(SEND_ROUTE, FAILURE);
    await sendCompanionText('Long night');

    await pressButton('Retry');

    await screen.findByText(REPLY_TEXT);
    const [firstRequest, secondRequest] = server.getRequests(SEND_ROUTE);
    expect(secondRequest?.body).toEqual(firstRequest?.body);
    expect(screen.getAllByText('Long night')).toHaveLength(1);
  });

  it('shows a message once when the server stored it but the response was lost', async () => {
    const storedMessages: AiMessage[] = [];
    const { server } = await openConversation(storedMessages);
    server.stubOnce(SEND_ROUTE, ({ body }) => {
      const { id, text } = body as OutgoingMessage;
      storedMessages.push(buildAiMessage(), buildAiMessage({ id, text, role: 'user' }));
      return FAILURE;
    });

    await sendCompanionText('Long night');

    await screen.findByText(REPLY_TEXT);
    expect(screen.getAllByText('Long night')).toHaveLength(1);
  });

  it('keeps an unanswered message across a restart without sending it', async () => {
    const { server, services, store } = await openConversation();
    server.stubOnce(SEND_ROUTE, FAILURE);
    await sendCompanionText('Long night');
    await screen.findByRole('button', { name: 'Retry' });
    await act(() => store.dispatch(flushPersistedState()));

    await renderApp({ services });
    await pressButton(/^Fall/);
    await pressButton(/Talk it through/);

    expect(await screen.findByText('Long night')).toBeOnTheScreen();
    expect(server.getRequests(SEND_ROUTE)).toHaveLength(1);
  });

  it('discards an unanswered message after confirmation', async () => {
    const { server } = await openConversation();
    server.stubOnce(SEND_ROUTE, FAILURE);
    await sendCompanionText('Long night');

    await pressButton('Discard');
    await pressButton('Discard message');

    expect(screen.queryByText(/Long night|Discard this message/)).toBeNull();
  });

  it('removes the unsent text about a call when the call is deleted', async () => {
    const { server, store } = await openConversation();
    server.stubOnce(SEND_ROUTE, FAILURE);
    await sendCompanionText('Long night');
    await screen.findByRole('button', { name: 'Retry' });
    fireEvent.changeText(screen.getByLabelText('Message'), 'And then');

    await act(() => store.dispatch(deleteCall(call.id)));

    expect(selectUnsyncedCounts(store.getState()).draftCount).toBe(0);
  });

  it('switches from the Home conversation to a recent call', async () => {
    await renderApp({
      isPro: true,
      server: createCompanionServer([buildAiMessage()]),
      records: { calls: [call] },
    });
    await pressButton(/Want to talk one through/);
    await pressButton('I agree');

    await pressButton('Pick a call');
    await pressButton(/Fall/);

    expect(await screen.findByRole('button', { name: 'Draft narrative' })).toBeVisible();
  });

  it('shows crisis resources above the reply', async () => {
    await openConversation();

    await sendCompanionText(CRISIS_TEXT);

    await screen.findByText(REPLY_TEXT);
    const [firstElement] = screen.getAllByText(/carry it alone|remember noticing/);
    expect(firstElement).toHaveTextContent(CRISIS_TITLE);
  });

  it.each([
    ['the request fails', true],
    ['the device is offline', false],
  ])('shows crisis resources when %s', async (_title, isReachable) => {
    const { server } = await openConversation();
    server.stub(SEND_ROUTE, FAILURE);
    server.setReachable(isReachable);

    await sendCompanionText(CRISIS_TEXT);

    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.getByText(CRISIS_TITLE)).toBeOnTheScreen();
  });

  describe('crisis language beside an identifier', () => {
    // The text stays in the composer, whose debounced match would otherwise set state after the test has ended.
    installFakeClock();

    it('shows crisis resources while the identifier review holds the message', async () => {
      await openConversation();

      await sendCompanionText(`Since 03:15 ${CRISIS_TEXT}`);

      expect(await screen.findByText('Possible patient info')).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
    });

    it('hides the identifier review while Crisis Resources is open', async () => {
      await openConversation();
      await sendCompanionText(`Since 03:15 ${CRISIS_TEXT}`);

      await pressButton('More crisis resources');

      expect(screen.queryByText('Possible patient info')).toBeNull();
    });
  });

  it('shows crisis resources for text that is too long to send', async () => {
    await openConversation();

    fireEvent.changeText(screen.getByLabelText('Message'), `${'Long night. '.repeat(200)}${CRISIS_TEXT}`);

    expect(await screen.findByText(CRISIS_TITLE)).toBeOnTheScreen();
  });

  it('opens a drafted narrative below the existing reflection', async () => {
    await openConversation();

    await pressButton('Draft narrative');

    expect(await screen.findByLabelText('Your reflection')).toHaveDisplayValue(
      `My own words\n\n${REPLY_TEXT}`,
    );
  });

  it('leaves the reflection unchanged when a drafted narrative is closed', async () => {
    const { store } = await openConversation();
    await pressButton('Draft narrative');

    await pressButton('Close');

    await screen.findByRole('button', { name: 'Use in my reflection' });
    expect(selectCallById(store.getState(), call.id)?.reflection).toBe('My own words');
  });
});
