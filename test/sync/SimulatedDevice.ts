import { syncNow } from '@/store/sync/thunks';
import type { AppStore } from '@/store/types';

import { buildUser } from '../factories/records';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { flushPromises } from '../fakes/fakeClock';
import type { TestAccount } from '../server/testApi';
import { createTestStore } from '../store/createTestStore';

interface SyncOptions {
  /** The server processes the first request, and then the connection drops. */
  isResponseDropped?: boolean;
  /** Runs after the server has processed the first request and before the device sees the outcome. */
  duringRequest?: () => Promise<void>;
}

/** The app's real store on fake storage. It can reach the real server only during `sync`. */
export class SimulatedDevice {
  store!: AppStore;
  private readonly services: FakeServices;
  /** Null while the device is offline. */
  private connection: SyncOptions | null = null;

  private constructor(apiUrl: string) {
    this.services = { ...createFakeServices(), apiUrl, fetch: (request) => this.sendRequest(request) };
  }

  static async signIn(apiUrl: string, { id, token }: TestAccount) {
    const device = new SimulatedDevice(apiUrl);
    device.store = (
      await createTestStore({ services: device.services, user: buildUser({ id }), token })
    ).store;
    return device;
  }

  /** Like a crash, this discards the queue changes that were not stored yet. */
  async restart() {
    this.store = (await createTestStore({ services: this.services })).store;
  }

  async sync(options: SyncOptions = {}) {
    // Lets the attempt that the last save started fail first, so that each run is reproducible.
    await flushPromises();
    this.connection = options;
    await this.store.dispatch(syncNow());
    this.connection = null;
    await flushPromises();
  }

  private async sendRequest(request: RequestInfo) {
    if (this.connection === null) {
      throw new TypeError('Network request failed');
    }
    const { isResponseDropped, duringRequest } = this.connection;
    this.connection = isResponseDropped ? null : {};

    const response = await fetch(request);
    await duringRequest?.();
    if (isResponseDropped) {
      await response.text();
      throw new TypeError('Network connection lost');
    }
    return response;
  }
}

export async function syncInOrder(devices: SimulatedDevice[]) {
  for (const device of devices) {
    await device.sync();
  }
}
