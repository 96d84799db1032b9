import { act, screen, userEvent } from '@testing-library/react-native';

import { buildInvitation } from '@/lib/communities/joinCodes';
import { pressButton, pressControl } from '@test/actions/presses';
import { buildCommunity } from '@test/factories/communities';
import { toTimestamp } from '@test/factories/timestamps';
import { buildErrorResponse, createFakeServer } from '@test/fakes/createFakeServer';
import { renderApp } from '@test/render/renderApp';
import { openCrewTab, stubCommunity } from '@test/screens/communities';

async function renderCrewTab(community = buildCommunity(), server = createFakeServer()) {
  const stubs = stubCommunity(server, community);
  server.stub('POST /communities', { status: 201, body: community });
  server.stub('POST /communities/join', { body: community });
  const app = await renderApp({ server });
  await openCrewTab();
  return { ...app, ...stubs };
}

describe('the list', () => {
  it('shows a live message in the row and on the tab', async () => {
    const { services, channel } = await renderCrewTab();
    await screen.findByText('B Shift');

    await act(async () =>
      services.socket.emitEvent('message', channel.addMessage({ body: 'Chili tonight' })),
    );

    expect(screen.getByText('Dana: Chili tonight')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Crew, 1 unread' })).toBeOnTheScreen();
  });

  it('keeps the unread count of a muted community off the tab', async () => {
    await renderCrewTab(buildCommunity({ is_muted: true, unread_count: 100 }));

    expect(await screen.findByLabelText('99+ unread')).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: /unread/ })).toBeNull();
  });

  it('loads when the connection returns', async () => {
    const server = createFakeServer();
    server.setReachable(false);
    const { services } = await renderCrewTab(buildCommunity(), server);
    await screen.findByRole('heading', { name: "You're offline" });

    server.setReachable(true);
    await act(async () => services.network.emitChange(true));

    expect(await screen.findByText('B Shift')).toBeOnTheScreen();
  });

  it('loads on Retry after a server error', async () => {
    const server = createFakeServer();
    server.stub('GET /communities', { status: 500 });
    await renderApp({ server });
    await openCrewTab();
    await screen.findByRole('heading', { name: "Couldn't load your communities" });
    stubCommunity(server, buildCommunity());

    await pressButton('Retry');

    expect(await screen.findByText('B Shift')).toBeOnTheScreen();
  });
});

describe('creating', () => {
  it('sends the name and kind, then shows the join code', async () => {
    const { server } = await renderCrewTab(buildCommunity({ is_admin: true }));
    await pressButton('Create');
    await userEvent.paste(screen.getByLabelText('Name'), ' Medic class ');
    await pressControl('radio', 'Class');

    await pressButton('Create community');

    expect(await screen.findByText('ACDE-3467')).toBeOnTheScreen();
    expect(server.getRequests('POST /communities')).toMatchObject([
      { body: { name: 'Medic class', kind: 'class' } },
    ]);
  });

  it('repeats the idempotency key on a retry', async () => {
    const { server } = await renderCrewTab();
    server.stub('POST /communities', { status: 504 });
    await pressButton('Create');
    await userEvent.paste(screen.getByLabelText('Name'), 'Medic class');
    await pressButton('Create community');
    await screen.findByRole('alert');

    await pressButton('Create community');

    await screen.findByRole('alert');
    const [firstRequest, secondRequest] = server.getRequests('POST /communities');
    expect(firstRequest.body).toMatchObject({ idempotency_key: expect.any(String) });
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  it('requires a name', async () => {
    await renderCrewTab();
    await pressButton('Create');

    await pressButton('Create community');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Give it a name/);
  });

  it('asks before discarding a typed name', async () => {
    await renderCrewTab();
    await pressButton('Create');
    await userEvent.paste(screen.getByLabelText('Name'), 'Medic class');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('joining', () => {
  async function submitJoinCode(text: string) {
    await pressButton('Join by code');
    await userEvent.paste(screen.getByLabelText('Join code'), text);
    await pressButton('Join community');
  }

  it('accepts a pasted invitation', async () => {
    const { server } = await renderCrewTab();

    await submitJoinCode(buildInvitation('B Shift', 'ACDE3467'));

    expect(await screen.findByRole('tab', { name: 'Chat', selected: true })).toBeOnTheScreen();
    expect(server.getRequests('POST /communities/join')).toMatchObject([{ body: { join_code: 'ACDE3467' } }]);
  });

  it('spends no attempt on an incomplete code', async () => {
    const { server } = await renderCrewTab();

    await submitJoinCode('ACDE');

    expect(await screen.findByRole('alert')).toHaveTextContent(/8 letters and numbers/);
    expect(server.getRequests('POST /communities/join')).toEqual([]);
  });

  it.each([
    [404, 'invalid_join_code', { message: 'No community has that code.' }, /No community has that code/],
    [429, 'rate_limited', { retry_at: toTimestamp('2027-01-10T10:15') }, /Try again after 10:15/],
  ])('explains %i %s', async (status, code, details, expectedMessage) => {
    const { server } = await renderCrewTab();
    server.stub('POST /communities/join', buildErrorResponse(status, code, details));

    await submitJoinCode('ACDE3467');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });
});
