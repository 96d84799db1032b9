import type { Services } from '@/services/Services';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserSecureStorage } from './browserSecureStorage';
import { createBrowserNotifications } from './createBrowserNotifications';

/** Stand-ins for the device capabilities that a browser lacks. */
export function createBrowserServices(): Partial<Services> {
  return {
    // A browser has no native keyboards or dialogs to restyle.
    appearance: { setColorScheme: () => {} },
    dateTimePicker: { presentation: 'inline', InlinePicker: BrowserDateTimePicker },
    notifications: createBrowserNotifications(),
    secureStorage: browserSecureStorage,
  };
}
