import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useAppSelector } from '@/hooks/useAppSelector';
import { selectCallById } from '@/store/records/selectors';

import { MissingCallScreen } from './MissingCallScreen';
import { ReflectionEditor } from './ReflectionEditor';

/** suggestedText is added below the existing reflection and never replaces it. */
type ReflectionScreenProps = StaticScreenProps<{ callId: string; suggestedText?: string }>;

export function ReflectionScreen({ route }: ReflectionScreenProps): ReactElement {
  const { callId, suggestedText } = route.params;
  const currentCall = useAppSelector((state) => selectCallById(state, callId));
  // If another device deletes the call during the edit, the editor stays open and saving restores the call.
  const [openedCall] = useState(currentCall);
  const call = currentCall ?? openedCall;

  return call ? <ReflectionEditor call={call} suggestedText={suggestedText} /> : <MissingCallScreen />;
}
