import type { ReactElement } from 'react';

import type { Call } from '@/api/generated';
import { CallSummaryCard } from '@/components/calls/CallSummaryCard';
import { Banner } from '@/components/feedback/Banner';
import { TextEditorScreen } from '@/components/layout/TextEditorScreen';
import { MAX_TEXT_LENGTHS } from '@/constants/limits';
import { useTextEditor } from '@/hooks/drafts/useTextEditor';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { changeCall } from '@/store/calls/thunks';

type ReflectionEditorProps = { call: Call; suggestedText?: string };

export function ReflectionEditor({ call, suggestedText }: ReflectionEditorProps): ReactElement {
  const dispatch = useAppDispatch();
  const editor = useTextEditor({
    draftKey: `reflection:${call.id}`,
    savedText: call.reflection,
    appendedText: suggestedText,
    characterLimit: MAX_TEXT_LENGTHS.reflection,
    savedMessage: 'Reflection saved',
    saveText: (reflection, baseText) =>
      dispatch(changeCall(call, { reflection }, { field: 'reflection', text: baseText })),
  });

  return (
    <TextEditorScreen
      editor={editor}
      title="Reflection"
      noun="reflection"
      placeholder="What stayed with you from this one?"
    >
      <CallSummaryCard call={call} />
      {suggestedText !== undefined && (
        <Banner
          icon="sparkles"
          color="accent"
          title="A starting point from your companion"
          message="Change it until it sounds like you, then save."
        />
      )}
    </TextEditorScreen>
  );
}
