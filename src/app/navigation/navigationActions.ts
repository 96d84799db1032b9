import { StackActions } from '@react-navigation/native';

export const OPEN_PEER_SUPPORT = StackActions.popTo('Tabs', {
  screen: 'Crew',
  params: { section: 'support' },
});
