import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CallSummaryCard } from '@/components/calls/CallSummaryCard';
import { SheetPanel } from '@/components/sheets/SheetPanel';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectCallById } from '@/store/records/selectors';

import { FollowUpOptions } from './FollowUpOptions';

/** The destination of a follow-up notification, which can be tapped after Home's card has expired. */
export function FollowUpScreen({ route }: StaticScreenProps<{ callId: string }>): ReactElement {
  const { callId } = route.params;
  const navigation = useNavigation();
  const call = useAppSelector((state) => selectCallById(state, callId));

  return (
    <SheetPanel
      title="How is that call sitting now?"
      description="You asked to be checked on. Nobody else is told."
      onClose={navigation.goBack}
    >
      {call && <CallSummaryCard call={call} />}
      <FollowUpOptions callId={callId} isInSheet />
    </SheetPanel>
  );
}
