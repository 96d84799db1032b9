import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import * as messageList from '@/components/chat/MessageList';
import { flushPersistedState } from '@/store/persistence/thunks';
import { pressButton, pressControl } from '@test/actions/presses';
import { buildMessage } from '@test/factories/communities';
import { renderApp } from '@test/render/renderApp';
import { openCommunity, renderCommunity } from '@test/screens/communities';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const getComposer = () => screen.getByLabelText('Message');
const findBubble = (name: string) => screen.findByRole('button', { name });

async function sendText(text: string) {
  await userEvent.paste(getComposer(), text);
  await pressButton('Send');
}

describe('sending', () => {
  it('shows the trimmed message and clears the composer', async () => {
    await renderCommunity();

    await sendText('  On my way\n');

    expect(await findBubble('You: On my way')).toBeOnTheScreen();
    expect(getComposer()).toHaveDisplayValue('');
  });

  it('sends a message with identifiers only after the review', async () => {
    const { services } = await renderCommunity();
    await sendText('pt John Smith 555-201-3344');
    await pressButton('Send');

    await pressButton('Redact all');
    await pressButton('Send');

    expect(services.socket.getRequests('message')).toMatchObject([{ body: 'pt [name] [phone]' }]);
  });

  it('refuses a message over the limit and names the excess', async () => {
    await renderCommunity();

    await userEvent.paste(getComposer(), 'a'.repeat(2001));

    expect(screen.getByRole('alert')).toHaveTextContent(/1 over the limit of 2,000/);
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('explains a refusal and sends the message on Retry', async () => {
    const { services, channel } = await renderCommunity();
    services.socket.stub('message', () => ({
      data: null,
      error: { code: 'rate_limited', message: 'Too many tries.' },
    }));
    await sendText('On my way');
    await screen.findByText('Too many tries.');
    services.socket.stub('message', (input) => ({
      data: channel.addMessage({ ...input, is_own: true }),
      error: null,
    }));

    await pressButton('Retry');

    await waitFor(() => expect(screen.queryByText('Not sent')).toBeNull());
    expect(await findBubble('You: On my way')).toBeOnTheScreen();
  });

  it('is disabled offline, and keeps the typed text', async () => {
    const { services } = await renderCommunity();
    await userEvent.paste(getComposer(), 'On my way');

    await act(async () => services.socket.setReachable(false));

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(getComposer()).toHaveDisplayValue('On my way');
  });
});

describe('typing', () => {
  it('survives a restart', async () => {
    const { store, services, community } = await renderCommunity();
    await userEvent.paste(getComposer(), 'Half a thought');
    await act(() => store.dispatch(flushPersistedState()));

    await renderApp({ services });
    await openCommunity(community);

    expect(getComposer()).toHaveDisplayValue('Half a thought');
  });

  it('does not render the message list', async () => {
    const renderList = jest.spyOn(messageList, 'MessageList');
    await renderCommunity({}, { messages: [{ is_own: true }] });
    expect(renderList).toHaveBeenCalled();
    renderList.mockClear();

    await userEvent.type(getComposer(), 'Hello');

    expect(renderList).not.toHaveBeenCalled();
  });
});

describe('receiving', () => {
  it('marks a live message as read', async () => {
    const { server, services, community, channel } = await renderCommunity();
    const message = channel.addMessage();

    await act(async () => services.socket.emitEvent('message', message));

    await waitFor(() =>
      expect(server.getRequests(`PUT /channels/${community.id}/read-marker`)).toMatchObject([
        { body: { sequence: message.sequence } },
      ]),
    );
  });

  it('shows where the unread messages start', async () => {
    const { services, community, channel } = await renderCommunity();
    await pressButton('Go back');
    await act(async () => services.socket.emitEvent('message', channel.addMessage()));

    await openCommunity(community);

    expect(await screen.findByRole('heading', { name: 'New messages' })).toBeOnTheScreen();
  });

  it('offers to repeat a failed catch-up', async () => {
    const { server, services, community, channel } = await renderCommunity();
    channel.addMessage({ body: 'Missed' });
    server.stubOnce(`GET /channels/${community.id}/changes`, { status: 500 });
    await act(async () => services.socket.setReachable(true));

    await pressButton('Check again');

    expect(await findBubble('Dana: Missed')).toBeOnTheScreen();
  });

  it('closes the chat with a message when the join is refused', async () => {
    const { services } = await renderCommunity();
    services.socket.stub('join', () => ({ data: null, error: { code: 'not_found', message: '' } }));

    await act(async () => services.socket.setReachable(true));

    expect(await screen.findByText("You're no longer in that community.")).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

describe('message actions', () => {
  const message = buildMessage({ body: 'Coffee is on' });

  async function openMessageMenu({ isAdmin = false } = {}) {
    const app = await renderCommunity({ is_admin: isAdmin }, { messages: [message] });
    app.server.stub('POST /reports', { status: 204 });
    await pressButton('Dana: Coffee is on');
    return app;
  }

  it('copies the text', async () => {
    await openMessageMenu();

    await pressButton('Copy text');

    expect(setStringAsync).toHaveBeenCalledWith('Coffee is on');
  });

  it("does not let a member delete another person's message", async () => {
    await openMessageMenu();

    expect(screen.queryByRole('button', { name: 'Delete message' })).toBeNull();
  });

  it("lets the admin delete another person's message", async () => {
    await openMessageMenu({ isAdmin: true });

    await pressButton('Delete message');
    await pressButton('Delete');

    expect(await screen.findByRole('heading', { name: 'No messages yet' })).toBeOnTheScreen();
  });

  it('reports the message with reviewed details', async () => {
    const { server, community } = await openMessageMenu();
    await pressButton('Report message');
    await pressControl('radio', 'Patient info');
    await userEvent.paste(screen.getByLabelText('Details (optional)'), 'It shows 555-201-3344');
    await pressButton('Send report');

    await pressButton('Redact all');
    await pressButton('Send report');

    await screen.findByText('Report sent');
    expect(server.getRequests('POST /reports').map(({ body }) => body)).toEqual([
      {
        channel_id: community.id,
        content_type: 'message',
        content_id: message.id,
        reason: 'patient_information',
        details: 'It shows [phone]',
      },
    ]);
  });

  it('hides the messages of a blocked author', async () => {
    const { server } = await openMessageMenu();
    server.stub(`PUT /blocks/${message.author!.id}`, { status: 204 });

    await pressButton('Block Dana');
    await pressButton('Block');

    expect(await screen.findByRole('heading', { name: 'No messages yet' })).toBeOnTheScreen();
  });
});
