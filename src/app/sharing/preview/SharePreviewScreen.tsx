import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MissingCallScreen } from '@/app/calls/MissingCallScreen';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectCallById } from '@/store/records/selectors';

import { SharePreview } from './SharePreview';

export function SharePreviewScreen({ route }: StaticScreenProps<{ callId: string }>): ReactElement {
  const call = useAppSelector((state) => selectCallById(state, route.params.callId));
  return call ? <SharePreview key={call.id} call={call} /> : <MissingCallScreen />;
}
