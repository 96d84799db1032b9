import {
  type NavigationAction,
  StackActions,
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { OPEN_PEER_SUPPORT } from '@/app/navigation/navigationActions';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FieldError } from '@/components/FieldError';
import { Row } from '@/components/Row';
import { ReviewedSaveButtons } from '@/components/scanner/ReviewedSaveButtons';
import { SheetPanel } from '@/components/SheetPanel';
import type { IconName } from '@/constants/icons';
import { AFTER_CALL_PROMPT_ID } from '@/constants/prompts';
import { useIsPro } from '@/hooks/useIsPro';

import { CheckInFields } from './CheckInFields';
import { DeleteCheckInButton } from './DeleteCheckInButton';
import { useCheckInForm } from './useCheckInForm';

type CheckInScreenProps = StaticScreenProps<
  { callId?: string; checkInId?: string; isAfterSave?: boolean } | undefined
>;

export function CheckInScreen({ route }: CheckInScreenProps): ReactElement {
  const { callId, checkInId, isAfterSave = false } = route.params ?? {};
  const navigation = useNavigation();
  const isPro = useIsPro();
  const form = useCheckInForm({ callId, checkInId });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const question = form.isPostCall ? 'How are you after that one?' : 'How are you doing?';

  function discardAndClose(): void {
    form.discardNote();
    navigation.goBack();
  }

  function requestClose(): void {
    if (form.hasUnsavedNote) {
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

  /** A link saves any answers before it leaves the sheet. */
  function renderLink(label: string, icon: IconName, action: NavigationAction): ReactElement {
    async function openLink(): Promise<void> {
      if (form.isEmpty || (await form.saveCheckIn())) {
        navigation.dispatch(action);
      }
    }
    return <Chip label={label} icon={icon} size="small" onPress={openLink} />;
  }

  return (
    <SheetPanel
      title={form.savedCheckIn ? 'Edit check-in' : question}
      description="Never shared with your crew or agency."
      onClose={requestClose}
      footer={
        <>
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
              onPress={requestClose}
            />
          </ReviewedSaveButtons>
        </>
      }
    >
      <CheckInFields form={form} canBackdate={!isAfterSave} />
      {isAfterSave && (
        <Row isWrapping>
          {isPro
            ? renderLink('Talk it through', 'sparkles-outline', StackActions.replace('Companion', { callId }))
            : renderLink(
                'Journal',
                'book-outline',
                StackActions.replace('JournalEditor', { callId, promptId: AFTER_CALL_PROMPT_ID }),
              )}
          {renderLink('Peer support', 'heart-outline', OPEN_PEER_SUPPORT)}
          {renderLink('Log another', 'add', StackActions.replace('LogCall'))}
        </Row>
      )}
      {form.savedCheckIn && <DeleteCheckInButton checkIn={form.savedCheckIn} onDeleted={discardAndClose} />}
      <ConfirmSheet
        isVisible={isConfirmingDiscard}
        title="Discard what you typed?"
        message="Your note hasn't been saved."
        confirmLabel="Discard"
        cancelLabel="Keep writing"
        onConfirm={discardAndClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </SheetPanel>
  );
}
