import type { Reply, SharedCall } from '@/api/generated';
import { REPORTED_CONTENT_NOUNS } from '@/constants/communities';

import { joinDetails } from '../calls/formatting';
import { getDisplayName } from '../communities/formatting';

export type SharedContent = SharedCall | Reply;

type DeletionText = { title: string; message: string; confirmLabel: string; successMessage: string };

const AUTHOR_VERBS = {
  shared_call: { imperative: 'Withdraw', participle: 'withdrawn' },
  reply: { imperative: 'Delete', participle: 'deleted' },
};
const ADMIN_VERB = { imperative: 'Remove', participle: 'removed' };

/** `Sam · shared this week` */
export function formatByline(post: Pick<SharedCall, 'author' | 'shared_this_week'>): string {
  return joinDetails([
    getDisplayName(post.author),
    post.shared_this_week ? 'shared this week' : 'shared earlier',
  ]);
}

export function getContentType(content: SharedContent): 'shared_call' | 'reply' {
  return 'payload' in content ? 'shared_call' : 'reply';
}

/** Content that is not the user's own can be deleted only by the community's admin. */
export function describeDeletion(content: SharedContent): DeletionText {
  const contentType = getContentType(content);
  const isPost = contentType === 'shared_call';
  const { imperative, participle } = content.is_own ? AUTHOR_VERBS[contentType] : ADMIN_VERB;
  const owner = content.is_own ? 'Your' : `${getDisplayName(content.author)}'s`;

  return {
    title: `${imperative} this ${REPORTED_CONTENT_NOUNS[contentType]}?`,
    message: isPost
      ? `${owner} post and its replies will be erased for everyone. The logged call stays as it is.`
      : `${owner} reply will be erased for everyone.`,
    confirmLabel: imperative,
    successMessage: `${isPost ? 'Post' : 'Reply'} ${participle}`,
  };
}
