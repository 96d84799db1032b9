import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { AiMessage } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { MessageBubble } from '@/components/chat/MessageBubble';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectCallById } from '@/store/records/selectors';

import { UserMessage } from './UserMessage';

type StoredMessageRowProps = { message: AiMessage };

export function StoredMessageRow({ message }: StoredMessageRowProps): ReactElement {
  if (message.role === 'user') {
    return <UserMessage text={message.text} />;
  }
  if (message.intent === 'narrative') {
    return <NarrativeCard message={message} />;
  }
  return <MessageBubble isOwn={false} text={message.text} />;
}

function NarrativeCard({ message }: StoredMessageRowProps): ReactElement {
  const navigation = useNavigation();
  const call = useAppSelector((state) => selectCallById(state, message.call_id));

  return (
    <Card>
      <AppText variant="sectionTitle" color="accent">
        A draft to make your own
      </AppText>
      <AppText selectable>{message.text}</AppText>
      {call && (
        <Button
          label="Use in my reflection"
          icon="create-outline"
          variant="tonal"
          size="medium"
          onPress={() => navigation.navigate('Reflection', { callId: call.id, suggestedText: message.text })}
        />
      )}
    </Card>
  );
}
