import { act, fireEventAsync, screen } from '@testing-library/react-native';

import type { CallShare } from '@/api/generated';
import { buildSharePayload } from '@/lib/sharing/buildSharePayload';
import { selectUnsyncedCounts } from '@/store/session/selectors';
import { syncNow } from '@/store/sync/thunks';
import { pressButton, pressControl } from '@test/actions/presses';
import { buildCommunity } from '@test/factories/communities';
import { buildCall } from '@test/factories/records';
import { buildCallShare, buildSharedCall } from '@test/factories/sharing';
import { buildErrorResponse, createFakeServer } from '@test/fakes/createFakeServer';
import { renderApp } from '@test/render/renderApp';

const CALL = buildCall({ age_band: 40, sex: 'male', setting: 'home' });
const COMMUNITY = buildCommunity();
const POST = buildSharedCall({ community_id: COMMUNITY.id, is_own: true });
const SHARE_ROUTE = `POST /communities/${COMMUNITY.id}/shared-calls`;

async function renderPreview({ call = CALL, communities = [COMMUNITY], shares = [] as CallShare[] } = {}) {
  const server = createFakeServer();
  server.stub('GET /communities', { body: communities });
  server.stub(`GET /calls/${call.id}/shares`, { body: shares });
  server.stub(SHARE_ROUTE, { status: 201, body: POST });
  server.stub(`GET /shared-calls/${POST.id}`, { body: POST });
  server.stub(`GET /shared-calls/${POST.id}/replies`, { body: [] });
  const result = await renderApp({ server, records: { calls: [call] } });
  await pressButton(/^Chest pain/);
  await pressButton(/^Share with a community/);
  return result;
}

function getCommentInput() {
  return screen.getByLabelText('Comment (optional)');
}

it('posts the payload and the trimmed comment, then opens the post', async () => {
  const { server, store } = await renderPreview();

  await fireEventAsync.changeText(getCommentInput(), ' Thoughts? ');
  await pressButton('Post');

  expect(await screen.findByText('No replies yet')).toBeOnTheScreen();
  expect(server.getRequests(SHARE_ROUTE).map(({ body }) => body)).toEqual([
    { call_id: CALL.id, payload: buildSharePayload(CALL), comment: 'Thoughts?' },
  ]);
  expect(selectUnsyncedCounts(store.getState()).draftCount).toBe(0);
});

it('removes omitted fields from both the preview and the request', async () => {
  const { server } = await renderPreview();

  await pressControl('checkbox', 'Leave out age');
  await pressControl('checkbox', 'Leave out setting');
  expect(screen.getByText('Urgent · Male · Transported')).toBeOnTheScreen();
  await pressButton('Post');

  expect(server.getRequests(SHARE_ROUTE)).toMatchObject([
    { body: { payload: { age_band: null, sex: 'male', setting: null } } },
  ]);
});

it('posts to the picked community', async () => {
  const { server } = await renderPreview({ communities: [buildCommunity({ name: 'Class' }), COMMUNITY] });

  await pressButton('Posting to Class');
  await pressControl('radio', COMMUNITY.name);
  await pressButton('Post');

  expect(server.getRequests(SHARE_ROUTE)).toHaveLength(1);
});

it('blocks a comment with a clock time and offers only redaction', async () => {
  const { server } = await renderPreview();

  await fireEventAsync.changeText(getCommentInput(), 'Toned out at 03:15');
  await pressButton('Post');

  expect(screen.getByRole('button', { name: 'Redact all' })).toBeOnTheScreen();
  expect(screen.queryByText('Not patient info')).toBeNull();
  expect(server.getRequests(SHARE_ROUTE)).toEqual([]);
});

it('refuses a comment over the length limit', async () => {
  const { server } = await renderPreview();

  await fireEventAsync.changeText(getCommentInput(), 'a'.repeat(2001));
  await pressButton('Post');

  expect(server.getRequests(SHARE_ROUTE)).toEqual([]);
});

it('keeps the comment after a failed post and after closing', async () => {
  const { server } = await renderPreview();
  server.stub(SHARE_ROUTE, buildErrorResponse(429, 'rate_limited'));
  await fireEventAsync.changeText(getCommentInput(), 'Thoughts?');

  await pressButton('Post');
  await screen.findByText('Error rate_limited');
  await pressButton('Close');
  await pressButton(/^Share with a community/);

  expect(getCommentInput()).toHaveDisplayValue('Thoughts?');
});

it('still shows the preview while offline', async () => {
  const { server, store } = await renderPreview();

  server.setReachable(false);
  await act(() => store.dispatch(syncNow()));

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByText('Urgent · 40s · Male · Home · Transported')).toBeOnTheScreen();
});

it('warns that a call with a child could be recognized', async () => {
  await renderPreview({ call: buildCall({ age_band: 0 }) });

  expect(screen.getByText('This call could be recognized')).toBeOnTheScreen();
});

it('offers joining instead of posting to a user without a community', async () => {
  await renderPreview({ communities: [] });

  expect(await screen.findByRole('button', { name: 'Join by code' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Post' })).toBeNull();
});

it('opens the existing post instead of sharing twice', async () => {
  const shares = [buildCallShare({ community_id: COMMUNITY.id, shared_call_id: POST.id })];
  const { server } = await renderPreview({ shares });

  await pressButton('View post');

  expect(await screen.findByText('No replies yet')).toBeOnTheScreen();
  expect(server.getRequests(SHARE_ROUTE)).toEqual([]);
});

it('withdraws a post from a community of which the user is no longer a member', async () => {
  const { server } = await renderPreview({ shares: [buildCallShare({ shared_call_id: POST.id })] });
  server.stub(`DELETE /shared-calls/${POST.id}`, { status: 204 });

  await pressButton('Withdraw post');
  await pressButton('Withdraw');

  expect(await screen.findByText('Post withdrawn')).toBeOnTheScreen();
});

it('offers the stored post when a retry is refused as a duplicate', async () => {
  const { server } = await renderPreview();
  server.stub(SHARE_ROUTE, () => {
    server.stub(`GET /calls/${CALL.id}/shares`, { body: [buildCallShare({ community_id: COMMUNITY.id })] });
    return buildErrorResponse(409, 'already_shared');
  });

  await pressButton('Post');

  expect(await screen.findByRole('button', { name: 'View post' })).toBeOnTheScreen();
});
