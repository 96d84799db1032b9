import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { ShiftReminderSwitch } from '@/components/notifications/ShiftReminderSwitch';
import { Screen } from '@/components/Screen';

import { AppearanceRow } from './AppearanceRow';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen(): ReactElement {
  const { navigate } = useNavigation();

  return (
    <Screen title="Settings" leading="back">
      <SettingsGroup title="This phone" color="shifts">
        <SettingsRow icon="lock-closed" title="App lock" onPress={() => navigate('AppLock')} />
        <AppearanceRow />
      </SettingsGroup>
      <SettingsGroup title="Notifications">
        <ShiftReminderSwitch />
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
      </SettingsGroup>
    </Screen>
  );
}
