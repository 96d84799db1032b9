import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CallCompanionRow } from '@/app/companion/CallCompanionRow';
import { FollowUpSwitchSection } from '@/app/followUps/FollowUpSwitchSection';
import { CallJournalSection } from '@/app/journal/CallJournalSection';
import { ShareCallSection } from '@/app/sharing/ShareCallSection';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { DividedList } from '@/components/lists/DividedList';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectCallById } from '@/store/records/selectors';

import { CallNotices } from './detail/CallNotices';
import { CallOptionsSection } from './detail/CallOptionsSection';
import { CallOverviewSection } from './detail/CallOverviewSection';
import { CareSections } from './detail/CareSections';
import { CheckInRow } from './detail/CheckInRow';
import { ReflectionSection } from './detail/ReflectionSection';
import { MissingCallScreen } from './MissingCallScreen';

export function CallDetailScreen({ route }: StaticScreenProps<{ callId: string }>): ReactElement {
  const { callId } = route.params;
  const navigation = useNavigation();
  const call = useAppSelector((state) => selectCallById(state, callId));

  if (!call) {
    return <MissingCallScreen />;
  }
  return (
    <Screen
      title="Call"
      leading="back"
      tint="calls"
      layout="sections"
      footer={
        <ButtonRow>
          <Button
            label="Edit"
            icon="create-outline"
            variant="secondary"
            onPress={() => navigation.navigate('LogCall', { draftId: callId })}
          />
          <Button
            label="Reflect"
            icon="book-outline"
            onPress={() => navigation.navigate('Reflection', { callId })}
          />
        </ButtonRow>
      }
    >
      <CallNotices callId={callId} />
      <CallOverviewSection call={call} />
      <CareSections call={call} />
      <ReflectionSection call={call} />
      <Section color="wellness" isCompact>
        <DividedList>
          <CheckInRow callId={callId} />
          <CallCompanionRow callId={callId} />
        </DividedList>
      </Section>
      <CallJournalSection callId={callId} />
      <FollowUpSwitchSection call={call} />
      <ShareCallSection callId={callId} />
      <CallOptionsSection call={call} />
    </Screen>
  );
}
