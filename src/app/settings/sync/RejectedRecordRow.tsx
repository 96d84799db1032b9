import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { RecordType } from '@/api/generated';
import { RECORD_TYPE_DISPLAY } from '@/constants/recordTypes';
import { useDayAndTime } from '@/hooks/dates/useDayAndTime';
import { useAppSelector } from '@/hooks/useAppSelector';
import { describeRejectedFields } from '@/lib/sync/describeRejectedFields';
import { selectRecordTimestamp } from '@/store/records/selectors';
import type { QueueEntry } from '@/store/sync/queueSlice';

import { SettingsRow } from '../SettingsRow';

export function RejectedRecordRow({ entry }: { entry: QueueEntry }): ReactElement {
  const { recordType, id, updatedAt, errors = {} } = entry;
  const { navigate } = useNavigation();
  const timestamp = useAppSelector((state) => selectRecordTimestamp(state, recordType, id));
  const dayAndTime = useDayAndTime(timestamp ?? updatedAt);
  const { label, icon, color } = RECORD_TYPE_DISPLAY[recordType];

  const openEditorByType: Record<RecordType, () => void> = {
    calls: () => navigate('CallDetail', { callId: id }),
    check_ins: () => navigate('CheckIn', { checkInId: id }),
    journal_entries: () => navigate('JournalEditor', { entryId: id }),
    shifts: () => navigate('ShiftForm', { shiftId: id }),
    skill_entries: () => navigate('SkillForm', { entryId: id }),
  };

  return (
    <SettingsRow
      icon={icon}
      color={color}
      title={`${label} · ${dayAndTime}`}
      subtitle={describeRejectedFields(recordType, Object.keys(errors))}
      onPress={openEditorByType[recordType]}
    />
  );
}
