import { type ReactElement, useDeferredValue, useMemo, useRef, useState } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';

import type { Call } from '@/api/generated';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { AcuityBadge } from '@/components/calls/AcuityBadge';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { CrisisCard } from '@/components/crisis/CrisisCard';
import { ListRow } from '@/components/ListRow';
import { FlagReviewCard } from '@/components/scanner/FlagReviewCard';
import { ReviewedSaveButtons } from '@/components/scanner/ReviewedSaveButtons';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { CALL_TYPES } from '@/constants/callTypes';
import { MAX_TEXT_LENGTHS } from '@/constants/limits';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useDayAndTime } from '@/hooks/useDayAndTime';
import { useDraftStatus } from '@/hooks/useDraftStatus';
import { useTextEditor } from '@/hooks/useTextEditor';
import { detectCrisisLanguage } from '@/lib/crisis/detectCrisisLanguage';
import { saveRecord } from '@/store/records/thunks';
import { selectEditBase } from '@/store/sync/selectors';

type ReflectionEditorProps = { call: Call; suggestedText?: string };

export function ReflectionEditor({ call, suggestedText }: ReflectionEditorProps): ReactElement {
  const dispatch = useAppDispatch();
  const scrollRef = useRef<ScrollView>(null);
  const dayAndTime = useDayAndTime(call.occurred_at);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const editBase = useAppSelector((state) => selectEditBase(state, 'calls', call));
  const editor = useTextEditor({
    draftKey: `reflection:${call.id}`,
    savedText: call.reflection,
    baseUpdatedAt: editBase,
    appendedText: suggestedText,
    characterLimit: MAX_TEXT_LENGTHS.reflection,
    isScanned: true,
    savedMessage: 'Reflection saved',
    saveText: (reflection, baseUpdatedAt) =>
      dispatch(saveRecord('calls', { ...call, reflection }, { baseUpdatedAt })),
  });
  const draftStatus = useDraftStatus(editor.hasDraft);
  const deferredText = useDeferredValue(editor.text);
  const hasCrisisLanguage = useMemo(() => detectCrisisLanguage(deferredText), [deferredText]);

  async function saveReflection(): Promise<void> {
    if (!(await editor.saveAndClose())) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  return (
    <Screen
      title="Reflection"
      subtitle={draftStatus ?? 'Private to you'}
      leading="close"
      tint="wellness"
      scrollRef={scrollRef}
      footer={
        <ReviewedSaveButtons
          review={editor.review}
          label="Save"
          isLoading={editor.isSaving}
          onPress={saveReflection}
        >
          {editor.hasDraft && (
            <Button label="Discard" variant="secondary" onPress={() => setIsConfirmingDiscard(true)} />
          )}
        </ReviewedSaveButtons>
      }
    >
      <FlagReviewCard review={editor.review} />
      <Card isCompact>
        <ListRow
          title={CALL_TYPES[call.dispatch_type].label}
          subtitle={dayAndTime}
          leading={<AcuityBadge acuity={call.acuity} />}
        />
      </Card>
      {suggestedText !== undefined && (
        <Banner
          icon="sparkles"
          color="accent"
          title="A starting point from your companion"
          message="Change it until it sounds like you, then save."
        />
      )}
      {hasCrisisLanguage && <CrisisCard />}
      <TextField
        label="Your reflection"
        isLabelHidden
        multiline
        autoFocus={editor.text === ''}
        placeholder="What stayed with you from this one?"
        hint="Checked for patient info on this phone before it's backed up."
        characterLimit={MAX_TEXT_LENGTHS.reflection}
        value={editor.text}
        onChangeText={editor.changeText}
        style={styles.input}
      />
      <ConfirmSheet
        isVisible={isConfirmingDiscard}
        title="Discard your changes?"
        message="Everything you wrote in this reflection since it was last saved will be removed."
        confirmLabel="Discard changes"
        cancelLabel="Keep writing"
        onConfirm={editor.discardAndClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 260 },
});
