import { AccountDeletionScreen } from './account/AccountDeletionScreen';
import { DevicesScreen } from './account/DevicesScreen';
import { EmailChangeCodeScreen } from './account/EmailChangeCodeScreen';
import { EmailChangeScreen } from './account/EmailChangeScreen';
import { PasswordChangeScreen } from './account/PasswordChangeScreen';
import { ProfileScreen } from './account/ProfileScreen';
import { AppLockScreen } from './AppLockScreen';
import { SettingsScreen } from './SettingsScreen';
import { SyncStatusScreen } from './sync/SyncStatusScreen';
import { ExportScreen } from './transfer/ExportScreen';
import { RestoreScreen } from './transfer/RestoreScreen';

export const SETTINGS_SCREENS = {
  Settings: SettingsScreen,
  Profile: ProfileScreen,
  EmailChange: EmailChangeScreen,
  EmailChangeCode: EmailChangeCodeScreen,
  PasswordChange: PasswordChangeScreen,
  Devices: DevicesScreen,
  AppLock: AppLockScreen,
  SyncStatus: SyncStatusScreen,
  Export: ExportScreen,
  Restore: RestoreScreen,
  AccountDeletion: AccountDeletionScreen,
};
