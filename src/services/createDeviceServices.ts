import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Appearance, Share } from 'react-native';

import { createSocketClient } from '@/api/socket';

import { deviceAppSwitcher } from './appSwitcher';
import { createUnavailableBilling } from './billing';
import { createDatabaseService } from './database';
import { createDateTimePickerService } from './dateTimePicker';
import { deviceAuthentication } from './deviceAuthentication';
import { deviceFiles } from './files';
import { deviceNetwork } from './network';
import { createNotificationService } from './notifications';
import { devicePrinting } from './printing';
import { unavailablePush } from './push';
import { deviceSecureStorage } from './secureStorage';
import type { Services } from './Services';
import { unlockWithSqlCipher } from './sqlCipher';

function getConfiguredApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') {
    throw new Error('extra.apiUrl is missing from the app config; see app.config.ts');
  }
  return apiUrl;
}

export function createDeviceServices({ apiUrl = getConfiguredApiUrl() } = {}): Services {
  return {
    apiUrl,
    fetch: (input, init) => fetch(input, init),
    appearance: Appearance,
    appSwitcher: deviceAppSwitcher,
    createBilling: createUnavailableBilling,
    database: createDatabaseService(unlockWithSqlCipher),
    dateTimePicker: createDateTimePickerService(),
    deviceAuthentication,
    files: deviceFiles,
    keyValueStorage: AsyncStorage,
    network: deviceNetwork,
    notifications: createNotificationService(),
    printing: devicePrinting,
    push: unavailablePush,
    secureStorage: deviceSecureStorage,
    shareText: (message) => Share.share({ message }),
    socket: createSocketClient(apiUrl),
  };
}
