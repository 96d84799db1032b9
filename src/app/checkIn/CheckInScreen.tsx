import { type NavigationAction, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { FieldError } from '@/components/forms/FieldError';
import { ReviewedSaveButtons } from '@/components/scanner/ReviewedSaveButtons';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { SheetPanel } from '@/components/sheets/SheetPanel';

import { AfterSaveLinks } from './AfterSaveLinks';
import { CheckInFields } from './CheckInFields';
import { DeleteCheckInButton } from './DeleteCheckInButton';
import { useCheckInForm } from './useCheckInForm';

type CheckInScreenProps = StaticScreenProps<
  { callId?: string; checkInId?: string; isAfterSave?: boolean } | undefined
>;

export function CheckInScreen({ route }: CheckInScreenProps): ReactElement {
  const { callId, checkInId, isAfterSave = false } = route.params ?? {};
  const navigation = useNavigation();
  const form = useCheckInForm({ callId, checkInId });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const question = form.isPostCall ? 'How are you after that one?' : 'How are you doing?';

  function discardAndClose(): void {
    form.discardNote();
    navigation.goBack();
  }

  function requestClose(needsConfirmation: boolean): void {
    if (needsConfirmation) {
      setIsConfirmingDiscard(true);
    } else {
      navigation.goBack();
    }
  }

  async function saveAndClose(): Promise<void> {
    if (await form.saveCheckIn()) {
      navigation.goBack();
    }
  }

  async function saveAndOpenLink(action: NavigationAction): Promise<void> {
    if (form.isEmpty || (await form.saveCheckIn())) {
      navigation.dispatch(action);
    }
  }

  return (
    <SheetPanel
      title={form.savedCheckIn ? 'Edit check-in' : question}
      description="Never shared with your crew or agency."
      // A backdrop press or a drag can be accidental, so it asks before discarding any answer.
      onClose={() => requestClose(form.hasChanges)}
      footer={
        <>
          {isAfterSave && form.review.flags.length === 0 && (
            <AfterSaveLinks callId={callId} onOpen={saveAndOpenLink} />
          )}
          <FieldError message={form.saveError} />
          <ReviewedSaveButtons
            review={form.review}
            label="Save check-in"
            isBlocked={form.isEmpty}
            isLoading={form.isSaving}
            onPress={saveAndClose}
          >
            <Button
              label={form.savedCheckIn ? 'Cancel' : 'Not now'}
              variant="secondary"
              onPress={() => requestClose(form.hasUnsavedNote)}
            />
          </ReviewedSaveButtons>
        </>
      }
    >
      <CheckInFields form={form} canBackdate={!isAfterSave} />
      {form.savedCheckIn && <DeleteCheckInButton checkIn={form.savedCheckIn} onDeleted={discardAndClose} />}
      <ConfirmSheet
        isVisible={isConfirmingDiscard}
        title="Discard your answers?"
        message="They haven't been saved yet."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={discardAndClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </SheetPanel>
  );
}
