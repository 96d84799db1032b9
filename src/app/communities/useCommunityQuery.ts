import { type Community, useGetCommunityQuery } from '@/api/generated';
import type { QueryResult } from '@/components/feedback/QueryBoundary';
import { useNotFoundEffect } from '@/hooks/data/useNotFoundEffect';

import { useCloseCommunity } from './useCloseCommunity';
import { useListedCommunity } from './useListedCommunity';

/** Starts from the community's row in the cached list, and closes the screen when the user loses access. */
export function useCommunityQuery(communityId: string): QueryResult<Community> {
  const query = useGetCommunityQuery({ communityId });
  const listedCommunity = useListedCommunity(communityId);
  const { handleAccessLost } = useCloseCommunity(communityId);
  useNotFoundEffect(query, handleAccessLost);

  return { ...query, data: query.currentData ?? listedCommunity };
}
