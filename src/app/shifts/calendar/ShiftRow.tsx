import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Shift } from '@/api/generated';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { SHIFT_TYPE_APPEARANCE } from '@/constants/shifts';
import { useTimeFormat } from '@/hooks/dates/useTimeFormat';
import { useAppSelector } from '@/hooks/useAppSelector';
import { formatShiftDuration, formatShiftRange } from '@/lib/shifts/formatShift';
import { selectRecordSyncStatus } from '@/store/sync/selectors';

type ShiftRowProps = { shift: Shift };

export function ShiftRow({ shift }: ShiftRowProps): ReactElement {
  const navigation = useNavigation();
  const { is24Hour } = useTimeFormat();
  const syncStatus = useAppSelector((state) => selectRecordSyncStatus(state, 'shifts', shift.id));
  const { label, icon, color } = SHIFT_TYPE_APPEARANCE[shift.type];

  return (
    <ListRow
      title={shift.agency_label || `${label} shift`}
      subtitle={`${formatShiftRange(shift, is24Hour)} · ${formatShiftDuration(shift)}`}
      leading={<IconTile icon={icon} color={color} />}
      value={syncStatus === 'rejected' ? 'Not backed up' : undefined}
      onPress={() => navigation.navigate('ShiftForm', { shiftId: shift.id })}
    />
  );
}
