import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { TextLink } from '@/components/controls/TextLink';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useCopyText } from '@/hooks/useCopyText';
import { selectTextDraft, type TextDraftKey, textDraftRemoved } from '@/store/textDrafts/slice';

type UnsentDraftCardProps = { channelId: string };

/** The text that was in the composer when the thread ended. Renders nothing without a draft. */
export function UnsentDraftCard({ channelId }: UnsentDraftCardProps): ReactElement | null {
  const draftKey: TextDraftKey = `message:${channelId}`;
  const dispatch = useAppDispatch();
  const copyText = useCopyText();
  const draft = useAppSelector((state) => selectTextDraft(state, draftKey));
  const [isConfirming, setIsConfirming] = useState(false);

  if (!draft) {
    return null;
  }
  return (
    <Card>
      <AppText variant="label" color="textSecondary">
        {"You hadn't sent this"}
      </AppText>
      <AppText numberOfLines={2}>{draft.text}</AppText>
      <Row gap="xl" isWrapping>
        <TextLink label="Copy text" onPress={() => copyText(draft.text, 'Message copied')} />
        <TextLink label="Discard text" color="danger" onPress={() => setIsConfirming(true)} />
      </Row>
      <ConfirmSheet
        isVisible={isConfirming}
        title="Discard your unsent message?"
        message="It's only on this phone. This can't be undone."
        confirmLabel="Discard"
        onConfirm={() => dispatch(textDraftRemoved(draftKey))}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
