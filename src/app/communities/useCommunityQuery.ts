import { type Community, useGetCommunityQuery, useListCommunitiesQuery } from '@/api/generated';
import type { QueryResult } from '@/components/feedback/QueryBoundary';
import { useNotFoundEffect } from '@/hooks/data/useNotFoundEffect';

import { useCloseCommunity } from './useCloseCommunity';

/** Starts from the community's row in the cached list, and closes the screen when the user loses access. */
export function useCommunityQuery(communityId: string): QueryResult<Community> {
  const query = useGetCommunityQuery({ communityId });
  const { listedCommunity } = useListCommunitiesQuery(undefined, {
    selectFromResult: ({ data }) => ({ listedCommunity: data?.find(({ id }) => id === communityId) }),
  });
  const { handleAccessLost } = useCloseCommunity(communityId);
  useNotFoundEffect(query, handleAccessLost);

  return { ...query, data: query.currentData ?? listedCommunity };
}
