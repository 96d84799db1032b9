import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(appState: AppStateStatus) => void>();

// React Native's Jest mock of AppState discards its listeners.
AppState.addEventListener = (eventName, listener) => {
  if (eventName === 'change') {
    listeners.add(listener);
  }
  return { remove: () => listeners.delete(listener) };
};

beforeEach(() => {
  AppState.currentState = 'active';
});

/** Moves the app to the foreground or the background. Wrap it in `act` when a component is rendered. */
export function emitAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  [...listeners].forEach((listener) => listener(appState));
}
