import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useToast } from '@/hooks/useToast';
import { eraseExpiredAccount } from '@/store/session/endSession';
import type { ExpiredAccount } from '@/store/session/expiredAccounts';

import { LinkPrompt } from './LinkPrompt';

export function EraseLogbookPrompt({ account }: { account: ExpiredAccount }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function eraseLogbook(): Promise<void> {
    setIsConfirming(false);
    try {
      await dispatch(eraseExpiredAccount(account.id));
      showToast('Erased from this phone');
      // A new route discards the form, which holds the account's address.
      navigation.reset({ routes: [{ name: 'SignIn' }] });
    } catch {
      showToast("Couldn't erase everything. Uninstall Tailboard to remove the encrypted copy.", 'error');
    }
  }

  return (
    <>
      <LinkPrompt prompt="Not coming back?" label="Erase this copy" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Erase this phone's copy?"
        message={`This removes the logbook of ${account.email} from this phone. Drafts and anything that wasn't backed up will be lost.`}
        confirmLabel="Erase"
        onConfirm={eraseLogbook}
      />
    </>
  );
}
