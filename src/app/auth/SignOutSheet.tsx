import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Sheet } from '@/components/sheets/Sheet';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useToast } from '@/hooks/useToast';
import { signOut } from '@/store/session/endSession';
import { selectUnsyncedCounts } from '@/store/session/selectors';

import { UnsyncedDataBanners } from './UnsyncedDataBanners';
import { PendingWithdrawalBanner } from '../sharing/PendingWithdrawalBanner';

type SignOutSheetProps = { isVisible: boolean; onClose: () => void };

export function SignOutSheet({ isVisible, onClose }: SignOutSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { recordCount, draftCount } = useAppSelector(selectUnsyncedCounts);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const hasUnsyncedData = recordCount + draftCount > 0;

  async function confirmSignOut(): Promise<void> {
    setIsSigningOut(true);
    try {
      await dispatch(signOut());
    } catch {
      showToast("Signed out, but this phone's encrypted copy couldn't be erased.", 'error');
    } finally {
      setIsSigningOut(false);
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title="Sign out?"
      footer={
        <>
          <Button
            label={hasUnsyncedData ? 'Erase and sign out' : 'Sign out'}
            variant="tonal"
            color="danger"
            isLoading={isSigningOut}
            onPress={confirmSignOut}
          />
          <Button
            label="Stay signed in"
            variant={hasUnsyncedData ? 'primary' : 'secondary'}
            onPress={onClose}
          />
        </>
      }
    >
      <AppText color="textSecondary">
        Signing out erases your logbook from this phone.{' '}
        {hasUnsyncedData
          ? "What isn't backed up will be lost."
          : 'Everything is backed up, and returns when you sign in.'}
      </AppText>
      <UnsyncedDataBanners />
      <PendingWithdrawalBanner />
    </Sheet>
  );
}
