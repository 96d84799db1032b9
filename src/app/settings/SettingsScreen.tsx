import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { SubscriptionSection } from '@/components/billing/SubscriptionSection';
import { Screen } from '@/components/layout/Screen';
import { PushSwitch } from '@/components/notifications/PushSwitch';
import { ShiftReminderSwitch } from '@/components/notifications/ShiftReminderSwitch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectIsAppLockEnabled } from '@/store/appLock/slice';
import { selectUser } from '@/store/session/selectors';
import { selectSyncSummary } from '@/store/sync/selectors';

import { AppearanceRow } from './AppearanceRow';
import { ProfileCard } from './ProfileCard';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';
import { SignOutRow } from './SignOutRow';
import { SYNC_STATUS_DISPLAY } from './sync/syncStatusDisplay';

export function SettingsScreen(): ReactElement {
  const { navigate } = useNavigation();
  const user = useAppSelector(selectUser);
  const isAppLockEnabled = useAppSelector(selectIsAppLockEnabled);
  const syncDisplay = useAppSelector((state) => SYNC_STATUS_DISPLAY[selectSyncSummary(state).status]);

  return (
    <Screen title="Settings" leading="back">
      {user && <ProfileCard user={user} />}
      <SubscriptionSection />
      <SettingsGroup title="This phone" color="shifts">
        <SettingsRow
          icon="lock-closed"
          title="App lock"
          subtitle={isAppLockEnabled ? 'On' : 'Off'}
          onPress={() => navigate('AppLock')}
        />
        <AppearanceRow />
      </SettingsGroup>
      <SettingsGroup title="Notifications">
        <ShiftReminderSwitch />
        <PushSwitch />
      </SettingsGroup>
      <SettingsGroup title="Your data" color="calls">
        <SettingsRow
          icon={syncDisplay.icon}
          color={syncDisplay.color}
          title="Backup"
          subtitle={syncDisplay.title}
          onPress={() => navigate('SyncStatus')}
        />
        <SettingsRow icon="share" title="Export" onPress={() => navigate('Export')} />
        <SettingsRow icon="download" title="Restore from a file" onPress={() => navigate('Restore')} />
      </SettingsGroup>
      <SettingsGroup title="Account" color="crew">
        <SettingsRow
          icon="mail"
          title="Email"
          subtitle={user?.email}
          numberOfLines={1}
          onPress={() => navigate('EmailChange')}
        />
        <SettingsRow icon="key" title="Password" onPress={() => navigate('PasswordChange')} />
        <SettingsRow icon="phone-portrait" title="Signed-in devices" onPress={() => navigate('Devices')} />
        <SettingsRow icon="ban" title="Blocked users" onPress={() => navigate('BlockedUsers')} />
      </SettingsGroup>
      <SettingsGroup title="About" color="home">
        <SettingsRow
          icon="shield-checkmark"
          title="Privacy statement"
          onPress={() => navigate('PrivacyStatement')}
        />
        <SettingsRow icon="document-text" title="Terms of use" onPress={() => navigate('Terms')} />
        <SettingsRow icon="information-circle" title="Version" value={Constants.expoConfig?.version} />
      </SettingsGroup>
      <SettingsGroup color="textSecondary">
        <SignOutRow />
        <SettingsRow
          icon="trash"
          color="danger"
          title="Delete account"
          titleColor="danger"
          onPress={() => navigate('AccountDeletion')}
        />
      </SettingsGroup>
    </Screen>
  );
}
