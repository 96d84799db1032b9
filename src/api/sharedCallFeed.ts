import { api, type SharedCallPage } from './generated';

/** listSharedCalls as an infinite query, which the code generator cannot produce. Its argument is a community id. */
export const { useGetSharedCallFeedInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getSharedCallFeed: build.infiniteQuery<SharedCallPage, string, string | null>({
      query: ({ queryArg: communityId, pageParam: cursor }) => ({
        url: `/communities/${communityId}/shared-calls`,
        params: { cursor: cursor ?? undefined },
      }),
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.next_cursor },
      providesTags: ['sharing'],
    }),
  }),
});
