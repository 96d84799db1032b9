import { screen } from '@testing-library/react-native';

import type { Report } from '@/api/generated';
import { pressButton } from '@test/actions/presses';
import { buildReport } from '@test/factories/communities';
import { buildSharedCall } from '@test/factories/sharing';
import { renderCommunity } from '@test/screens/communities';

async function renderReport(overrides: Partial<Report>) {
  const report = buildReport({ content_id: 'content', ...overrides });
  const { server, path } = await renderCommunity({ id: 'community', is_admin: true }, { reports: [report] });
  const dismissRoute = `DELETE ${path}/reports/${report.id}`;
  server.stub(dismissRoute, () => {
    server.stub(`GET ${path}/reports`, { body: [] });
    return { status: 204 };
  });
  await pressButton('1 report to review');
  return { server, report, dismissRoute };
}

it.each([
  ['message', { content_type: 'message' }, 'DELETE /channels/community/messages/content'],
  ['post', { content_type: 'shared_call', shared_call_id: 'content' }, 'DELETE /shared-calls/content'],
  ['reply', { content_type: 'reply', shared_call_id: 'post' }, 'DELETE /shared-calls/post/replies/content'],
] as const)('removes a reported %s', async (noun, overrides, deleteRoute) => {
  const { server } = await renderReport(overrides);
  server.stub(deleteRoute, { status: 204 });

  await pressButton(`Remove ${noun}`);
  await pressButton('Remove');

  await screen.findByText('Nothing to review');
  expect(server.getRequests(deleteRoute)).toHaveLength(1);
});

it('keeps the report when its content could not be removed', async () => {
  const { server, dismissRoute } = await renderReport({});
  server.stub('DELETE /channels/community/messages/content', { status: 500 });

  await pressButton('Remove message');
  await pressButton('Remove');

  await screen.findByText(/Something went wrong/);
  expect(server.getRequests(dismissRoute)).toEqual([]);
});

it('dismisses a report whose content is already deleted', async () => {
  await renderReport({ text: null });
  await screen.findByText('Already deleted');

  await pressButton('Dismiss report');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

it('marks a reported post as deleted after the admin opens and removes it', async () => {
  const { server, report } = await renderReport({ content_type: 'shared_call', shared_call_id: 'content' });
  server.stub('GET /shared-calls/content', {
    body: buildSharedCall({ id: 'content', community_id: 'community' }),
  });
  server.stub('DELETE /shared-calls/content', () => {
    server.stub('GET /communities/community/reports', { body: [{ ...report, text: null }] });
    return { status: 204 };
  });

  await pressButton('View post');
  await pressButton('Post options');
  await pressButton('Remove post');
  await pressButton('Remove');

  expect(await screen.findByText('Already deleted')).toBeOnTheScreen();
});
