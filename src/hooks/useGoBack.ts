import { StackActions, useNavigation } from '@react-navigation/native';

/**
 * Returns a function that leaves the current screen. A session change removes every route below a public
 * screen such as Crisis Resources, which is then replaced by the first screen of the new session state.
 */
export function useGoBack(): () => void {
  const navigation = useNavigation();

  return function goBack() {
    const firstRouteName = navigation.getState()?.routeNames[0];
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else if (firstRouteName) {
      navigation.dispatch(StackActions.replace(firstRouteName));
    }
  };
}
