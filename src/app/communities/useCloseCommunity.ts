import { useNavigation } from '@react-navigation/native';

import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useToast } from '@/hooks/useToast';
import { discardUnsentText } from '@/store/chat/unsentText';

type CommunityExits = {
  /** After the user left or deleted the community. */
  closeCommunity: () => void;
  /** After the server refused access. It does not say whether the user or the community was removed. */
  handleAccessLost: () => void;
};

export function useCloseCommunity(communityId: string): CommunityExits {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();

  function closeCommunity(): void {
    dispatch(discardUnsentText(communityId));
    navigation.navigate('Tabs', { screen: 'Crew', params: { section: 'communities' } }, { pop: true });
  }

  function handleAccessLost(): void {
    closeCommunity();
    showToast("You're no longer in that community.", 'error');
  }

  return { closeCommunity, handleAccessLost };
}
