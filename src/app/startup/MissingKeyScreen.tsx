import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Centered } from '@/components/layout/Centered';
import { Screen } from '@/components/layout/Screen';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useToast } from '@/hooks/useToast';
import { resetLocalData, restoreSession } from '@/store/session/thunks';

export function MissingKeyScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmReset(): Promise<void> {
    setIsConfirming(false);
    try {
      await dispatch(resetLocalData());
    } catch {
      showToast("The copy on this phone couldn't be erased. Try again.", 'error');
    }
  }

  return (
    <Screen
      tint="warning"
      footer={
        <ButtonRow>
          <Button label="Retry" variant="secondary" onPress={() => dispatch(restoreSession())} />
          <Button label="Restore from backup" onPress={() => setIsConfirming(true)} />
        </ButtonRow>
      }
    >
      <Centered>
        <EmptyState
          icon="key-outline"
          title="Your logbook won't unlock"
          message="Its encryption key is missing, which can happen after restoring or replacing a phone. You can download everything that was backed up."
        />
      </Centered>
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Erase the copy on this phone?"
        message="Drafts, and any entries that were never backed up, will be lost. The rest of your logbook downloads when you're online."
        confirmLabel="Erase and restore"
        onConfirm={confirmReset}
      />
    </Screen>
  );
}
