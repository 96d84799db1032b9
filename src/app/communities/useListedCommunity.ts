import { type Community, useListCommunitiesQuery } from '@/api/generated';

/** Returns the community's row in the cached list. Live events update the unread count only there. */
export function useListedCommunity(communityId: string): Community | undefined {
  const { community } = useListCommunitiesQuery(undefined, {
    selectFromResult: ({ data }) => ({ community: data?.find(({ id }) => id === communityId) }),
  });
  return community;
}
