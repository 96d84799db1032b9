import { addNetworkStateListener } from 'expo-network';

export interface NetworkService {
  /**
   * Reports each change in the operating system's connection state, and returns the function that
   * unsubscribes. The state is a hint: Android can report a stale value after the app resumes.
   */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}

export const deviceNetwork: NetworkService = {
  subscribe(listener) {
    let wasConnected: boolean | undefined;
    const subscription = addNetworkStateListener(({ isConnected = true }) => {
      // Android also emits an event for every change in signal strength or bandwidth.
      if (isConnected !== wasConnected) {
        wasConnected = isConnected;
        listener(isConnected);
      }
    });
    return () => subscription.remove();
  },
};
