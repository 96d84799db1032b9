import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/controls/IconButton';

import { SignOutSheet } from './SignOutSheet';

export function SignOutButton(): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <IconButton icon="log-out-outline" label="Sign out" onPress={() => setIsSheetVisible(true)} />
      <SignOutSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
