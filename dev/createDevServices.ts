import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/services/createDeviceServices';
import { createDatabaseService } from '@/services/database';
import type { Services } from '@/services/Services';

import { createBrowserServices } from './browser/createBrowserServices';
import { createFakePush } from './fakes/createFakePush';
import { createSandboxBilling } from './fakes/createSandboxBilling';
import { getDevApiUrl } from './getDevApiUrl';

const IS_BROWSER = Platform.OS === 'web';
const HAS_SQLCIPHER = !IS_BROWSER && !isRunningInExpoGo();

/** The device services, with stand-ins for what the current runtime lacks. */
export function createDevServices(): Services {
  const push = createFakePush(console.debug);
  // For the debugger's console: triggerPush({ payload: { type, channel_id }, isOpened: true })
  Object.assign(globalThis, { triggerPush: push.triggerPush });

  return {
    ...createDeviceServices({ apiUrl: getDevApiUrl() }),
    createBilling: createSandboxBilling,
    push,
    ...(!HAS_SQLCIPHER && { database: createDatabaseService(async () => {}) }),
    ...(IS_BROWSER && createBrowserServices()),
  };
}
