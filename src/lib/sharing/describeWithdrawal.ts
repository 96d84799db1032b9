import type { CallShare } from '@/api/generated';

type WithdrawalText = { title: string; subtitle: string };

/** Describes how deleting a call affects its posts. shares is undefined until the server has listed them. */
export function describeWithdrawal(
  shares: readonly CallShare[] | undefined,
  shouldWithdraw: boolean,
): WithdrawalText {
  if (shares === undefined) {
    return {
      title: 'Also withdraw any posts',
      subtitle: shouldWithdraw
        ? 'If you shared this call, its posts stay up until this phone has a connection.'
        : 'If you shared this call, its posts stay up.',
    };
  }
  const communityNames = shares.map((share) => share.community_name).join(' and ');
  return {
    title: shares.length === 1 ? 'Also withdraw my post' : `Also withdraw my ${shares.length} posts`,
    subtitle: shouldWithdraw
      ? `Removed from ${communityNames}, with any replies.`
      : `The shared copy stays up in ${communityNames}.`,
  };
}
