import { type ReactElement, useState } from 'react';

import { SignOutSheet } from '@/app/auth/SignOutSheet';

import { SettingsRow } from './SettingsRow';

export function SignOutRow(): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <SettingsRow icon="log-out" title="Sign out" trailing={null} onPress={() => setIsSheetVisible(true)} />
      <SignOutSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
