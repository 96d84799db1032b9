import type { AuthenticationResult } from '@/services/deviceAuthentication';
import { unavailablePush } from '@/services/push';
import type { Services } from '@/services/Services';

import { createFakeBilling } from './createFakeBilling';
import { createFakeDatabaseService } from './createFakeDatabaseService';
import { createFakeFiles } from './createFakeFiles';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakePrinting } from './createFakePrinting';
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
    appSwitcher: { hidePreview: jest.fn(), showPreview: jest.fn() },
    createBilling: () => billing,
    database: createFakeDatabaseService(),
    dateTimePicker: { presentation: 'inline', InlinePicker: FakeDateTimePicker },
    deviceAuthentication: {
      authenticateOwner: jest.fn(async (): Promise<AuthenticationResult> => 'success'),
    },
    files: createFakeFiles(),
    keyValueStorage: createFakeStorage(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    printing: createFakePrinting(),
    push: unavailablePush,
    secureStorage: createFakeStorage(),
    shareText: jest.fn(),
    socket: createFakeSocket(),
  } satisfies Services;
  return { ...services, billing, server };
}
