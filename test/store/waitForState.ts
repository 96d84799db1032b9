import type { AppStore, RootState } from '@/store/types';

export function waitForState(store: AppStore, predicate: (state: RootState) => boolean): Promise<void> {
  return new Promise((resolve) => {
    function checkState() {
      if (predicate(store.getState())) {
        unsubscribe();
        resolve();
      }
    }
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}
