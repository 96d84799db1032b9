import { type ReactElement, useEffect, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { FieldError } from '@/components/forms/FieldError';
import { Centered } from '@/components/layout/Centered';
import { Screen } from '@/components/layout/Screen';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import type { AuthenticationResult } from '@/services/deviceAuthentication';
import { disableAppLock, unlockApp } from '@/store/appLock/thunks';

import { getAuthenticationError } from './getAuthenticationError';

export function LockScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<AuthenticationResult>();

  // An unhandled back action would reach the covered navigator.
  useAndroidBack(true, () => BackHandler.exitApp());

  useEffect(() => {
    Keyboard.dismiss();
    void dispatch(unlockApp()).then(setResult);
  }, [dispatch]);

  if (result === 'noPasscode') {
    return (
      <Screen
        tint="warning"
        footer={
          <Button label="Turn off app lock" onPress={() => dispatch(disableAppLock()).then(setResult)} />
        }
      >
        <Centered>
          <EmptyState
            icon="lock-open"
            title="This phone has no passcode"
            message="Your logbook is intact. Set a passcode on this phone to use app lock again."
          />
        </Centered>
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <>
          <FieldError message={getAuthenticationError(result)} />
          <Button label="Unlock" onPress={() => dispatch(unlockApp()).then(setResult)} />
        </>
      }
    >
      <Centered>
        <EmptyState
          icon="lock-closed"
          title="Tailboard is locked"
          message="Use your face, fingerprint or phone passcode."
        />
      </Centered>
    </Screen>
  );
}
