import { act, screen, waitFor } from '@testing-library/react-native';

import type { PushType } from '@/api/generated';
import { PushSwitch } from '@/components/notifications/PushSwitch';
import { preferencesChanged } from '@/store/preferences/slice';
import { pressButton } from '@test/actions/presses';
import { buildCommunity, buildMessagePage } from '@test/factories/communities';
import { buildSupportRequest } from '@test/factories/support';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { renderApp } from '@test/render/renderApp';
import { renderWithStore } from '@test/render/renderWithStore';
import { stubSupportRequests } from '@test/screens/support';
import { createTestStore } from '@test/store/createTestStore';

import { createFakePush } from '../../../dev/fakes/createFakePush';

const REQUEST = buildSupportRequest({ state: 'accepted' });

function createPushServices() {
  const services = { ...createFakeServices(), push: createFakePush(jest.fn()) };
  stubSupportRequests(services.server, [REQUEST]);
  return services;
}

function buildOpenedPush(type: PushType, channelId: string) {
  return { payload: { type, channel_id: channelId, body: 'New activity' }, isOpened: true };
}

describe('registration', () => {
  it('sends the token after sign-in', async () => {
    const services = createPushServices();
    const token = await services.push.register();

    const { server } = await createTestStore({ services });

    await waitFor(() => expect(server.getRequests('PUT /push-token')[0]?.body).toEqual({ token }));
  });

  it('is removed when the user turns alerts off', async () => {
    const { server, store } = await createTestStore({ services: createPushServices() });

    store.dispatch(preferencesChanged({ isPushEnabled: false }));

    await waitFor(() => expect(server.getRequests('DELETE /push-token')).toHaveLength(1));
  });

  it('is reported as not available when it fails', async () => {
    const { server } = await renderWithStore(<PushSwitch />);

    expect(await screen.findByText('Not available')).toBeOnTheScreen();
    expect(server.getRequests('PUT /push-token')).toEqual([]);
  });
});

describe('a push', () => {
  it('opens its support thread', async () => {
    const services = createPushServices();
    await renderApp({ services });

    await act(async () => services.push.triggerPush(buildOpenedPush('support_message', REQUEST.id)));

    expect(await screen.findByText('Dana accepted')).toBeOnTheScreen();
  });

  it('opens its support thread from a cold start', async () => {
    const services = createPushServices();
    services.push.triggerPush(buildOpenedPush('support_accepted', REQUEST.id));

    await renderApp({ services });

    expect(await screen.findByText('Dana accepted')).toBeOnTheScreen();
  });

  it("opens its community's chat", async () => {
    const community = buildCommunity();
    const services = createPushServices();
    services.server.stub(`GET /communities/${community.id}`, { body: community });
    services.server.stub(`GET /channels/${community.id}/messages`, { body: buildMessagePage() });
    await renderApp({ services });

    await act(async () => services.push.triggerPush(buildOpenedPush('community_message', community.id)));

    expect(await screen.findByRole('heading', { name: community.name })).toBeOnTheScreen();
  });

  it('leaves an open check-in on screen', async () => {
    const services = createPushServices();
    await renderApp({ services });
    await pressButton('Check in');

    await act(async () => services.push.triggerPush(buildOpenedPush('support_message', REQUEST.id)));

    expect(screen.getByText('How are you doing?')).toBeOnTheScreen();
  });

  it('opens its thread after the check-in closes', async () => {
    const services = createPushServices();
    await renderApp({ services });
    await pressButton('Check in');

    await act(async () => services.push.triggerPush(buildOpenedPush('support_message', REQUEST.id)));
    await pressButton('Not now');

    expect(await screen.findByText('Dana accepted')).toBeOnTheScreen();
  });

  it('does not navigate when it only arrives', async () => {
    const services = createPushServices();
    await renderApp({ services });

    await act(async () =>
      services.push.triggerPush({ ...buildOpenedPush('support_message', REQUEST.id), isOpened: false }),
    );

    expect(screen.getByRole('button', { name: 'Log call' })).toBeOnTheScreen();
  });
});
