import { fireEventAsync, screen } from '@testing-library/react-native';

import type { Reply, SharedCall } from '@/api/generated';
import { pressButton, pressControl } from '@test/actions/presses';
import { buildCommunity, buildMessagePage } from '@test/factories/communities';
import { buildCall } from '@test/factories/records';
import { buildReply, buildSharedCall } from '@test/factories/sharing';
import { buildErrorResponse, createFakeServer } from '@test/fakes/createFakeServer';
import { renderApp } from '@test/render/renderApp';

const COMMUNITY = buildCommunity();
const POST = buildSharedCall({ community_id: COMMUNITY.id });
const POST_PATH = `/shared-calls/${POST.id}`;

async function renderFeed(pages: SharedCall[][], { isAdmin = false } = {}) {
  const community = { ...COMMUNITY, is_admin: isAdmin };
  const server = createFakeServer();
  server.stub('GET /communities', { body: [buildCommunity({ name: 'Refresher class' }), community] });
  server.stub(`GET /communities/${community.id}`, { body: community });
  server.stub(`GET /channels/${community.id}/messages`, { body: buildMessagePage() });
  server.stub(`GET /communities/${community.id}/shared-calls`, ({ query }) => {
    const index = Number(query.cursor ?? 0);
    return { body: { items: pages[index], next_cursor: pages[index + 1] ? String(index + 1) : null } };
  });
  const result = await renderApp({ server, records: { calls: [buildCall({ dispatch_type: 'fall' })] } });
  await pressControl('tab', /^Crew/);
  await pressButton(/B Shift/);
  await pressControl('tab', 'Shared calls');
  return result;
}

async function renderPost({ isOwn = false, isAdmin = false, replies = [] as Reply[] } = {}) {
  const post = { ...POST, is_own: isOwn };
  const result = await renderFeed([[post]], { isAdmin });
  result.server.stub(`GET ${POST_PATH}`, { body: post });
  result.server.stub(`GET ${POST_PATH}/replies`, { body: replies });
  result.server.stub(`DELETE ${POST_PATH}`, { status: 204 });
  await pressButton(/Chest pain/);
  return result;
}

async function sendReply(text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText('Message'), text);
  await pressButton('Send');
}

describe('the feed', () => {
  it('says how to share when it is empty', async () => {
    await renderFeed([[]]);

    expect(await screen.findByText('No shared calls yet')).toBeOnTheScreen();
  });

  it('opens the preview of a picked call with its own community as the audience', async () => {
    await renderFeed([[POST]]);

    await pressButton('Share a call');
    await pressButton(/^Fall/);

    expect(await screen.findByRole('button', { name: /^Posting to.*B Shift/ })).toBeOnTheScreen();
  });

  it('appends the next page at the end of the list', async () => {
    await renderFeed([[POST], [buildSharedCall({ author: null, shared_this_week: false })]]);

    await fireEventAsync(await screen.findByText('Dana · shared this week'), 'endReached');

    expect(await screen.findByText('Deleted user · shared earlier')).toBeOnTheScreen();
    expect(screen.getByText('Dana · shared this week')).toBeOnTheScreen();
  });

  it('returns with a message from a post that was removed', async () => {
    await renderFeed([[POST]]);

    await pressButton(/Chest pain/);

    expect(await screen.findByText('This post is no longer available.')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Shared calls' })).toBeOnTheScreen();
  });
});

describe('a reply', () => {
  it('is not sent with an exact age', async () => {
    const { server } = await renderPost();

    await sendReply('Was this the 47 yo?');

    expect(await screen.findByRole('button', { name: 'Redact all' })).toBeOnTheScreen();
    expect(screen.queryByText('Not patient info')).toBeNull();
    expect(server.getRequests(`POST ${POST_PATH}/replies`)).toEqual([]);
  });

  it('stays in the composer when the server refuses it', async () => {
    const { server } = await renderPost();
    server.stub(`POST ${POST_PATH}/replies`, buildErrorResponse(409, 'too_many_replies'));

    await sendReply('Good catch.');

    expect(await screen.findByText('Error too_many_replies')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Good catch.');
  });

  it('can be deleted by its author', async () => {
    const reply = buildReply({ is_own: true });
    const { server } = await renderPost({ replies: [reply] });
    server.stub(`DELETE ${POST_PATH}/replies/${reply.id}`, { status: 204 });

    await pressButton('Options for the reply from Luis');
    await pressButton('Delete reply');
    await pressButton('Delete');

    expect(await screen.findByText('Reply deleted')).toBeOnTheScreen();
  });
});

describe("a post's menu", () => {
  it.each([
    ['its author', 'Withdraw', { isOwn: true }],
    ['the admin', 'Remove', { isAdmin: true }],
  ])('lets %s delete it with "%s"', async (_viewer, verb, options) => {
    const { server } = await renderPost(options);

    await pressButton('Post options');
    await pressButton(`${verb} post`);
    await pressButton(verb);

    expect(await screen.findByRole('tab', { name: 'Shared calls' })).toBeOnTheScreen();
    expect(server.getRequests(`DELETE ${POST_PATH}`)).toHaveLength(1);
  });

  it('offers a member blocking but no removal', async () => {
    await renderPost();

    await pressButton('Post options');

    expect(await screen.findByRole('button', { name: 'Block Dana' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Remove|Withdraw) post/ })).toBeNull();
  });

  it('reports it in its community', async () => {
    const { server } = await renderPost();

    await pressButton('Post options');
    await pressButton('Report post');
    await pressControl('radio', 'Spam');
    await pressButton('Send report');

    expect(server.getRequests('POST /reports')).toMatchObject([
      { body: { channel_id: COMMUNITY.id, content_type: 'shared_call', content_id: POST.id } },
    ]);
  });
});
