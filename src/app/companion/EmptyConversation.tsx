import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CallRows } from '@/components/calls/CallRows';
import { EmptyState } from '@/components/feedback/EmptyState';
import { FieldLabel } from '@/components/forms/FieldLabel';
import { Heading } from '@/components/Heading';
import { Card } from '@/components/layout/Card';
import { Centered } from '@/components/layout/Centered';
import { SPACING } from '@/constants/spacing';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectHomeCalls } from '@/store/calls/selectors';

type EmptyConversationProps = { callId: string | null };

const MESSAGE = 'Write a line or two, or tap Ask me.';

export function EmptyConversation({ callId }: EmptyConversationProps): ReactElement {
  const navigation = useNavigation();
  const recentCalls = useAppSelector(selectHomeCalls);
  const title = callId === null ? 'Start anywhere' : 'What stayed with you?';

  if (callId !== null || recentCalls.length === 0) {
    return (
      <Centered>
        <EmptyState icon="chatbubbles-outline" title={title} message={MESSAGE} />
      </Centered>
    );
  }
  return (
    <View style={styles.content}>
      <Heading title={title} description={MESSAGE} />
      <FieldLabel>Or start from a recent call</FieldLabel>
      <Card isCompact>
        <CallRows calls={recentCalls} onSelect={(id) => navigation.navigate('Companion', { callId: id })} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
});
