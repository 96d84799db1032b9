import type { Services } from '@/services/Services';

import { createFakeBilling } from './createFakeBilling';
import { createFakeDatabaseService } from './createFakeDatabaseService';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakeServer } from './createFakeServer';
import { createFakeSocket } from './createFakeSocket';
import { createFakeStorage } from './createFakeStorage';
import { FakeDateTimePicker } from './FakeDateTimePicker';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** One simulated phone, connected to `server`. Its storage outlives the stores that use it. */
export function createFakeServices(server = createFakeServer()) {
  const billing = createFakeBilling();
  const services = {
    apiUrl: 'https://api.example.com',
    fetch: server.fetch,
    appearance: { setColorScheme: jest.fn() },
    createBilling: () => billing,
    database: createFakeDatabaseService(),
    dateTimePicker: { presentation: 'inline', InlinePicker: FakeDateTimePicker },
    keyValueStorage: createFakeStorage(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    secureStorage: createFakeStorage(),
    shareText: jest.fn(),
    socket: createFakeSocket(),
  } satisfies Services;
  return { ...services, billing, server };
}
