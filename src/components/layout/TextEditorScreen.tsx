import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/controls/Button';
import { CrisisBanner } from '@/components/crisis/CrisisBanner';
import { CrisisCard } from '@/components/crisis/CrisisCard';
import { FieldError } from '@/components/forms/FieldError';
import { FullPageTextField } from '@/components/forms/FullPageTextField';
import { FlagReviewCard } from '@/components/scanner/FlagReviewCard';
import { ReviewedSaveButtons } from '@/components/scanner/ReviewedSaveButtons';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useDraftStatus } from '@/hooks/drafts/useDraftStatus';
import type { TextEditor } from '@/hooks/drafts/useTextEditor';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Screen } from './Screen';

type TextEditorScreenProps = {
  editor: TextEditor;
  title: string;
  /** Names the text in the field's label and in the discard confirmation, such as `reflection`. */
  noun: string;
  placeholder: string;
  /** Shown beside Save while there are no changes to discard. */
  secondaryButton?: ReactNode;
  /** Shown above the text field. */
  children: ReactNode;
};

export function TextEditorScreen({
  editor,
  title,
  noun,
  placeholder,
  secondaryButton,
  children,
}: TextEditorScreenProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const draftStatus = useDraftStatus(editor.hasDraft);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  useAnnouncement(editor.hasCrisisLanguage ? 'Crisis resources are above your text.' : undefined);

  async function saveText(): Promise<void> {
    if (!(await editor.saveAndClose())) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  return (
    <Screen
      title={title}
      subtitle={draftStatus ?? 'Private to you'}
      leading="close"
      tint="wellness"
      scrollRef={scrollRef}
      subheader={editor.hasCrisisLanguage && isKeyboardVisible && <CrisisBanner />}
      footer={
        <>
          <FieldError message={editor.error} />
          <ReviewedSaveButtons
            review={editor.review}
            label="Save"
            isBlocked={!editor.isValid}
            isLoading={editor.isSaving}
            onPress={saveText}
          >
            {editor.hasDraft ? (
              <Button label="Discard" variant="secondary" onPress={() => setIsConfirmingDiscard(true)} />
            ) : (
              secondaryButton
            )}
          </ReviewedSaveButtons>
        </>
      }
    >
      {editor.hasCrisisLanguage && !isKeyboardVisible && <CrisisCard />}
      <FlagReviewCard review={editor.review} />
      {children}
      <FullPageTextField
        label={`Your ${noun}`}
        autoFocus={editor.draft.text === ''}
        placeholder={placeholder}
        hint={
          editor.isPersonal
            ? 'Leave out anything that could identify a patient.'
            : "Checked for patient info on this phone before it's backed up."
        }
        value={editor.draft.text}
        onChangeText={(text) => editor.changeDraft({ text })}
      />
      <ConfirmSheet
        isVisible={isConfirmingDiscard}
        title="Discard your changes?"
        message={`Everything you wrote in this ${noun} since it was last saved will be removed.`}
        confirmLabel="Discard changes"
        cancelLabel="Keep writing"
        onConfirm={editor.discardAndClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Screen>
  );
}
