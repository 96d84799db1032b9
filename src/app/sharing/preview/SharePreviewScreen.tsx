import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MissingCallScreen } from '@/app/calls/MissingCallScreen';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectCallById } from '@/store/records/selectors';

import { SharePreview } from './SharePreview';

/** communityId preselects the audience. */
type SharePreviewScreenProps = StaticScreenProps<{ callId: string; communityId?: string }>;

export function SharePreviewScreen({ route }: SharePreviewScreenProps): ReactElement {
  const call = useAppSelector((state) => selectCallById(state, route.params.callId));
  return call ? (
    <SharePreview key={call.id} call={call} initialCommunityId={route.params.communityId} />
  ) : (
    <MissingCallScreen />
  );
}
