import type { Services } from '@/services/Services';

import { browserSecureStorage } from './browserSecureStorage';

/** Stand-ins for the device capabilities that a browser lacks. */
export function createBrowserServices(): Partial<Services> {
  return {
    secureStorage: browserSecureStorage,
  };
}
