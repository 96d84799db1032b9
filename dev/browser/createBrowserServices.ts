import type { Services } from '@/services/Services';

import { browserAuthentication } from './browserAuthentication';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFiles } from './browserFiles';
import { browserPrinting } from './browserPrinting';
import { browserSecureStorage } from './browserSecureStorage';
import { createBrowserNotifications } from './createBrowserNotifications';
import { shareTextInBrowser } from './shareTextInBrowser';

/** Stand-ins for the device capabilities that a browser lacks. */
export function createBrowserServices(): Partial<Services> {
  return {
    // A browser has no native keyboards or dialogs to restyle.
    appearance: { setColorScheme: () => {} },
    appSwitcher: { hidePreview: async () => {}, showPreview: async () => {} },
    dateTimePicker: { presentation: 'inline', InlinePicker: BrowserDateTimePicker },
    deviceAuthentication: browserAuthentication,
    files: browserFiles,
    notifications: createBrowserNotifications(),
    printing: browserPrinting,
    secureStorage: browserSecureStorage,
    shareText: shareTextInBrowser,
  };
}
