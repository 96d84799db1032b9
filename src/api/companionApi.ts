import { type AiMessagePage, api } from './generated';

/** The code generator emits no infinite queries, so this wraps `GET /ai/messages` in one. */
export const companionApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** The argument is a call's id, or null for the general conversation. Pages are newest first. */
    getConversation: build.infiniteQuery<AiMessagePage, string | null, { before?: string }>({
      infiniteQueryOptions: {
        initialPageParam: {},
        getNextPageParam: (page) => (page.has_more ? { before: page.items.at(-1)?.created_at } : undefined),
      },
      query: ({ queryArg: callId, pageParam }) => ({
        url: '/ai/messages',
        params: { call_id: callId ?? undefined, ...pageParam },
      }),
      providesTags: ['companion'],
    }),
  }),
});

export const { useGetConversationInfiniteQuery } = companionApi;
