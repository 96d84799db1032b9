import {
  useGetSupportInboxQuery,
  useListCommunitiesQuery,
  useListSupportRequestsQuery,
} from '@/api/generated';
import { useAppSelector } from '@/hooks/useAppSelector';
import { countUnreadItems } from '@/lib/communities/unreadCounts';
import { selectUser } from '@/store/session/selectors';

export type CrewSection = 'communities' | 'support';

/** Its subscriptions also keep these lists cached, so the Crew tab opens without a loading state. */
export function useCrewUnreadCounts(): Record<CrewSection, number> {
  const isSupporter = useAppSelector((state) => selectUser(state)?.is_supporter);
  const { data: communities } = useListCommunitiesQuery();
  const { data: ownRequests } = useListSupportRequestsQuery();
  const { currentData: inbox } = useGetSupportInboxQuery(undefined, { skip: !isSupporter });
  return {
    communities: countUnreadItems({ communities }),
    support: countUnreadItems({ ownRequests, inbox }),
  };
}
