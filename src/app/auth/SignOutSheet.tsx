import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useToast } from '@/hooks/useToast';
import { formatCount } from '@/lib/text/formatCount';
import { selectUnsyncedCounts } from '@/store/session/selectors';
import { signOut } from '@/store/session/thunks';
import { selectSyncSummary } from '@/store/sync/selectors';
import { syncNow } from '@/store/sync/thunks';

type SignOutSheetProps = { isVisible: boolean; onClose: () => void };
type SyncStatus = ReturnType<typeof selectSyncSummary>['status'];

const UNSYNCED_REASONS: Partial<Record<SyncStatus, string>> = {
  syncing: 'Backing up now…',
  offline: "You're offline. Stay signed in until you have signal to keep everything.",
  failed: "The last backup didn't finish.",
  rejected: 'An entry needs a correction before it can be backed up.',
};

export function SignOutSheet({ isVisible, onClose }: SignOutSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { recordCount, draftCount } = useAppSelector(selectUnsyncedCounts);
  const syncStatus = useAppSelector((state) => selectSyncSummary(state).status);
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
          ? "Anything that isn't backed up will be lost."
          : 'Everything is backed up, and returns when you sign in.'}
      </AppText>
      {recordCount > 0 && (
        <Banner
          icon="cloud-upload-outline"
          color="warning"
          title={`${formatCount(recordCount, 'entry', 'entries')} not backed up`}
          message={UNSYNCED_REASONS[syncStatus]}
          action={{ label: 'Back up now', onPress: () => dispatch(syncNow()) }}
        />
      )}
      {draftCount > 0 && (
        <Banner
          icon="create-outline"
          color="warning"
          title={formatCount(draftCount, 'unfinished draft')}
          message="A draft stays on this phone until you save it."
        />
      )}
    </Sheet>
  );
}
