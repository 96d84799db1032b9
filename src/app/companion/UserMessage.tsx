import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { MessageBubble } from '@/components/chat/MessageBubble';
import { CrisisCard } from '@/components/crisis/CrisisCard';
import { SPACING } from '@/constants/spacing';
import { detectCrisisLanguage } from '@/lib/crisis/detectCrisisLanguage';

type UserMessageProps = { text: string; children?: ReactNode };

/** Crisis language is matched on the device, so the resources precede the reply and do not depend on it. */
export function UserMessage({ text, children }: UserMessageProps): ReactElement {
  const hasCrisisLanguage = useMemo(() => detectCrisisLanguage(text), [text]);

  return (
    <View style={styles.message}>
      <MessageBubble isOwn text={text} />
      {hasCrisisLanguage && <CrisisCard />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: SPACING.md },
});
