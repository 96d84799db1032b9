import { minutesToMilliseconds } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { getAuthenticationError } from '@/app/appLock/getAuthenticationError';
import { FieldError } from '@/components/forms/FieldError';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/layout/Screen';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { formatCount } from '@/lib/text/formatCount';
import type { AuthenticationResult } from '@/services/deviceAuthentication';
import { disableAppLock, enableAppLock } from '@/store/appLock/thunks';
import { preferencesChanged, selectPreferences } from '@/store/preferences/slice';

import { OptionSettingsRow } from './OptionSettingsRow';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

const TIMEOUT_OPTIONS = [0, 1, 5, 15].map((minutes) => ({
  value: minutesToMilliseconds(minutes),
  label: minutes === 0 ? 'Right away' : `After ${formatCount(minutes, 'minute')}`,
}));

export function AppLockScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { isAppLockEnabled, appLockTimeoutMs } = useAppSelector(selectPreferences);
  const [result, setResult] = useState<AuthenticationResult>();

  async function changeAppLock(isEnabled: boolean): Promise<void> {
    setResult(await dispatch(isEnabled ? enableAppLock() : disableAppLock()));
  }

  return (
    <Screen title="App lock" leading="back">
      <SettingsGroup
        footnote={
          isAppLockEnabled && appLockTimeoutMs > 0
            ? 'It can lock sooner if your phone sleeps or its clock changes.'
            : undefined
        }
      >
        <SwitchRow
          leading={<IconTile icon="finger-print" />}
          title="Lock Tailboard"
          subtitle="Face, fingerprint or passcode"
          value={isAppLockEnabled}
          onChange={changeAppLock}
        />
        {isAppLockEnabled && (
          <OptionSettingsRow
            icon="timer"
            title="When I leave"
            options={TIMEOUT_OPTIONS}
            value={appLockTimeoutMs}
            onChange={(timeoutMs) => dispatch(preferencesChanged({ appLockTimeoutMs: timeoutMs }))}
          />
        )}
      </SettingsGroup>
      <FieldError message={getAuthenticationError(result)} />
      <SettingsGroup
        title="With the lock on"
        color="textSecondary"
        footnote="Anyone who can unlock this phone can also unlock Tailboard."
      >
        <SettingsRow
          icon="eye-off"
          title="Hidden in the app switcher"
          subtitle={Platform.OS === 'android' ? 'Screenshots are blocked too' : 'Nothing you wrote shows'}
        />
        <SettingsRow icon="create" title="Nothing is lost" subtitle="Pick up where you left off" />
        <SettingsRow icon="help-buoy" title="Crisis help stays open" subtitle="It never needs unlocking" />
      </SettingsGroup>
    </Screen>
  );
}
