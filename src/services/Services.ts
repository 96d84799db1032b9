import type { Appearance } from 'react-native';

import type { SocketClient } from '@/api/socket';

import type { AppSwitcherService } from './appSwitcher';
import type { BillingServiceFactory } from './billing';
import type { DatabaseService } from './database';
import type { DateTimePickerService } from './dateTimePicker';
import type { DeviceAuthenticationService } from './deviceAuthentication';
import type { FileService } from './files';
import type { KeyValueStorage } from './keyValueStorage';
import type { NetworkService } from './network';
import type { NotificationService } from './notifications';
import type { PrintService } from './printing';
import type { PushService } from './push';
import type { SecureStorage } from './secureStorage';

/** The capabilities that an entry point injects into the app. */
export interface Services {
  apiUrl: string;
  fetch: (input: RequestInfo, init?: RequestInit) => Promise<Response>;
  appearance: Pick<typeof Appearance, 'setColorScheme'>;
  appSwitcher: AppSwitcherService;
  createBilling: BillingServiceFactory;
  database: DatabaseService;
  dateTimePicker: DateTimePickerService;
  deviceAuthentication: DeviceAuthenticationService;
  files: FileService;
  keyValueStorage: KeyValueStorage;
  network: NetworkService;
  notifications: NotificationService;
  printing: PrintService;
  push: PushService;
  secureStorage: SecureStorage;
  /** Opens the system share sheet. */
  shareText: (text: string) => Promise<unknown>;
  socket: SocketClient;
}
