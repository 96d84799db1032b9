import { screen } from '@testing-library/react-native';

import type { Community, Member, Message, Report } from '@/api/generated';

import { pressButton, pressControl } from '../actions/presses';
import { buildCommunity } from '../factories/communities';
import { createFakeServer, type FakeServer } from '../fakes/createFakeServer';
import { stubChannel } from '../fakes/stubChannel';
import { renderApp } from '../render/renderApp';

type CommunityContent = { messages?: Partial<Message>[]; members?: Member[]; reports?: Report[] };

export function stubCommunity(server: FakeServer, community: Community, content: CommunityContent = {}) {
  const path = `/communities/${community.id}`;
  const channel = stubChannel(server, community.id);
  content.messages?.forEach((message) => channel.addMessage(message));
  server.stub('GET /communities', { body: [community] });
  server.stub(`GET ${path}`, { body: community });
  server.stub(`GET ${path}/members`, { body: content.members ?? [] });
  server.stub(`GET ${path}/removed-members`, { body: [] });
  server.stub(`GET ${path}/reports`, { body: content.reports ?? [] });
  return { path, channel };
}

export function openCrewTab() {
  return pressControl('tab', /^Crew/);
}

export async function openCommunity(community: Community) {
  await openCrewTab();
  await pressButton(community.name);
  await screen.findByText('Current and future members can read this.');
}

/** Renders the app on the chat of one community. */
export async function renderCommunity(overrides: Partial<Community> = {}, content: CommunityContent = {}) {
  const server = createFakeServer();
  const community = buildCommunity(overrides);
  const stubs = stubCommunity(server, community, content);
  const app = await renderApp({ server });
  await openCommunity(community);
  return { ...app, ...stubs, community };
}
