import type { PushPayload } from '@/api/generated';

export type ReceivedPush = {
  payload: PushPayload;
  /** True when the user opened the push, and false when it only arrived while the app was in use. */
  isOpened: boolean;
};

export type PushService = {
  /** Resolves with this device's push token. Rejects when the device cannot receive pushes. */
  register: () => Promise<string>;
  /**
   * Also reports a push that was opened before the subscription, such as one that launched the app.
   * Returns a function that unsubscribes handler.
   */
  onReceive: (handler: (push: ReceivedPush) => void) => () => void;
};

/** The implementation for a build without a push vendor. */
export const unavailablePush: PushService = {
  register: () => Promise.reject(new Error('No push vendor is configured')),
  onReceive: () => () => {},
};
