import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { CheckIn } from '@/api/generated';
import { RecordRow } from '@/components/lists/RecordRow';
import { useDayAndTime } from '@/hooks/dates/useDayAndTime';
import { useAppSelector } from '@/hooks/useAppSelector';
import { joinDetails } from '@/lib/calls/formatting';
import { summarizeCheckIn } from '@/lib/checkIns/summarizeCheckIn';
import { selectRecordSyncStatus } from '@/store/sync/selectors';
import { selectHasTextDraft } from '@/store/textDrafts/slice';

import { CheckInAnswers } from './CheckInAnswers';

type CheckInHistoryRowProps = { checkIn: CheckIn };

export function CheckInHistoryRow({ checkIn }: CheckInHistoryRowProps): ReactElement {
  const navigation = useNavigation();
  const dayAndTime = useDayAndTime(checkIn.created_at);
  const syncStatus = useAppSelector((state) => selectRecordSyncStatus(state, 'check_ins', checkIn.id));
  const hasDraft = useAppSelector((state) => selectHasTextDraft(state, `checkInNote:${checkIn.id}`));

  return (
    <RecordRow
      title={joinDetails([dayAndTime, checkIn.kind === 'post_call' && 'After a call'])}
      summary={{ label: summarizeCheckIn(checkIn), content: <CheckInAnswers checkIn={checkIn} /> }}
      preview={checkIn.note}
      syncStatus={syncStatus}
      hasDraft={hasDraft}
      onPress={() => navigation.navigate('CheckIn', { checkInId: checkIn.id })}
    />
  );
}
