type Listener = (isConnected: boolean) => void;

export function createFakeNetwork() {
  const listeners = new Set<Listener>();

  return {
    subscribe(listener: Listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    /** Emits the operating system's hint. `server.setReachable` decides whether requests succeed. */
    emitChange(isConnected: boolean) {
      listeners.forEach((listener) => listener(isConnected));
    },
  };
}
