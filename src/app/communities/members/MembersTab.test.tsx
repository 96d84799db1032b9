import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@test/actions/presses';
import { buildMember } from '@test/factories/communities';
import { buildErrorResponse } from '@test/fakes/createFakeServer';
import { renderCommunity } from '@test/screens/communities';

const member = buildMember();

async function renderMembersTab({ isAdmin = true } = {}) {
  const app = await renderCommunity({ is_admin: isAdmin }, { members: [member] });
  await pressControl('tab', 'Members');
  await screen.findByText('Dana');
  return app;
}

it('offers a member no admin action', async () => {
  await renderMembersTab({ isAdmin: false });

  await pressButton('Dana');

  expect(screen.getByRole('button', { name: 'Block' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /admin|Remove/ })).toBeNull();
});

it('shares an invitation that contains the join code', async () => {
  const { services } = await renderMembersTab();

  await pressButton('Share invite');

  expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining('ACDE-3467'));
});

it('shows the new join code after a rotation', async () => {
  const { server, path, community } = await renderMembersTab();
  const response = { body: { ...community, join_code: 'WXYK9764' } };
  server.stub(`POST ${path}/join-code`, response);
  server.stub(`GET ${path}`, response);

  await pressButton('New code');
  await pressButton('Replace code');

  expect(await screen.findByText('WXYK-9764')).toBeOnTheScreen();
});

it('transfers the admin role to the chosen member', async () => {
  const { server, path, community } = await renderMembersTab();
  server.stub(`PUT ${path}/admin`, { body: community });
  await pressButton('Dana');

  await pressButton('Make admin');
  await pressButton('Hand over');

  await screen.findByText('Dana is now the admin');
  expect(server.getRequests(`PUT ${path}/admin`)).toMatchObject([{ body: { member_id: member.profile.id } }]);
});

it('allows a removed member back', async () => {
  const { server, path } = await renderMembersTab();
  server.stub(`DELETE ${path}/members/${member.profile.id}`, { status: 204 });
  server.stub(`GET ${path}/removed-members`, { body: [member.profile] });
  server.stub(`DELETE ${path}/removed-members/${member.profile.id}`, { status: 204 });
  await pressButton('Dana');
  await pressButton('Remove from community');
  await pressButton('Remove member');

  await pressButton('Allow back Dana');

  expect(await screen.findByText('Dana can join again with the code')).toBeOnTheScreen();
});

it('explains a refused action and keeps its confirmation open', async () => {
  const { server, path } = await renderMembersTab();
  server.stub(
    `POST ${path}/join-code`,
    buildErrorResponse(403, 'not_admin', { message: 'Only the admin can do that.' }),
  );

  await pressButton('New code');
  await pressButton('Replace code');

  expect(await screen.findByText('Only the admin can do that.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Replace code' })).toBeOnTheScreen();
});
