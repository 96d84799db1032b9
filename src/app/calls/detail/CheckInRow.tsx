import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { useAppSelector } from '@/hooks/useAppSelector';
import { summarizeCheckIn } from '@/lib/checkIns/summarizeCheckIn';
import { selectCallCheckIn } from '@/store/calls/selectors';
import { selectHasTextDraft } from '@/store/textDrafts/slice';

type CheckInRowProps = { callId: string };

export function CheckInRow({ callId }: CheckInRowProps): ReactElement {
  const navigation = useNavigation();
  const checkIn = useAppSelector((state) => selectCallCheckIn(state, callId));
  const hasDraft = useAppSelector((state) =>
    selectHasTextDraft(state, `checkInNote:${checkIn?.id ?? callId}`),
  );

  return (
    <ListRow
      title={checkIn ? 'Your check-in' : 'Check in after this call'}
      subtitle={hasDraft ? "You have a note that isn't saved yet" : checkIn && summarizeCheckIn(checkIn)}
      leading={<IconTile icon="happy-outline" />}
      onPress={() => navigation.navigate('CheckIn', checkIn ? { checkInId: checkIn.id } : { callId })}
    />
  );
}
