import { randomUUID } from 'expo-crypto';

import type { PushService, ReceivedPush } from '@/services/push';

type FakePush = PushService & { triggerPush: (push: ReceivedPush) => void };

export function createFakePush(log: (message: string) => void): FakePush {
  const token = `fake-${randomUUID()}`;
  const handlers = new Set<(push: ReceivedPush) => void>();
  let launchPush: ReceivedPush | null = null;

  return {
    async register() {
      log(`Push registered: token=${token}`);
      return token;
    },

    onReceive(handler) {
      handlers.add(handler);
      if (launchPush) {
        handler(launchPush);
        launchPush = null;
      }
      return () => handlers.delete(handler);
    },

    triggerPush(push) {
      log(`Push received: type=${push.payload.type} channel_id=${push.payload.channel_id}`);
      if (handlers.size === 0 && push.isOpened) {
        launchPush = push;
      }
      handlers.forEach((handler) => handler(push));
    },
  };
}
