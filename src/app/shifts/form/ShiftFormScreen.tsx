import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Controller } from 'react-hook-form';

import { Button } from '@/components/controls/Button';
import { Tile } from '@/components/controls/Tile';
import { Banner } from '@/components/feedback/Banner';
import { FormExitGuard } from '@/components/forms/FormExitGuard';
import { TileGrid } from '@/components/forms/TileGrid';
import { Screen } from '@/components/layout/Screen';
import { SHIFT_TYPE_APPEARANCE, SHIFT_TYPES } from '@/constants/shifts';
import { useToday } from '@/hooks/dates/useNow';
import { useAppSelector } from '@/hooks/useAppSelector';
import type { DayKey } from '@/lib/dates/dayKeys';
import { selectShiftById } from '@/store/records/selectors';

import { AgencyField } from '../AgencyField';
import { DeleteShiftActions } from './DeleteShiftActions';
import { RejectedShiftBanner } from './RejectedShiftBanner';
import { ShiftTimesField } from './ShiftTimesField';
import { useShiftForm } from './useShiftForm';

type ShiftFormScreenProps = StaticScreenProps<{ shiftId?: string; day?: DayKey } | undefined>;

export function ShiftFormScreen({ route }: ShiftFormScreenProps): ReactElement {
  const today = useToday();
  const storedShift = useAppSelector((state) => selectShiftById(state, route.params?.shiftId));
  // A snapshot, so that the form stays intact when the stored shift is deleted.
  const [shift] = useState(storedShift);
  const [isDeleted, setIsDeleted] = useState(false);
  const { form, isSaved, changeType, submitShift } = useShiftForm(shift, route.params?.day ?? today);
  const { control, formState, handleSubmit } = form;

  return (
    <Screen
      title={shift ? 'Edit shift' : 'New shift'}
      leading="close"
      tint="shifts"
      footer={
        <Button label="Save shift" isLoading={formState.isSubmitting} onPress={handleSubmit(submitShift)} />
      }
    >
      {shift && <RejectedShiftBanner shiftId={shift.id} />}
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <TileGrid label="Type" columnCount={2}>
            {SHIFT_TYPES.map((type) => (
              <Tile
                key={type}
                {...SHIFT_TYPE_APPEARANCE[type]}
                isSelected={type === field.value}
                onPress={() => changeType(type)}
              />
            ))}
          </TileGrid>
        )}
      />
      <Controller
        control={control}
        name="times"
        render={({ field, fieldState }) => (
          <ShiftTimesField value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
        )}
      />
      <Controller
        control={control}
        name="agencyLabel"
        render={({ field, fieldState }) => <AgencyField {...field} error={fieldState.error?.message} />}
      />
      {shift?.series_id && (
        <Banner
          icon="swap-horizontal"
          color="shifts"
          title="Traded this shift?"
          message="Move its start to the day you work instead. The rest of the rotation stays as it is."
        />
      )}
      {shift && <DeleteShiftActions shift={shift} onDeleted={() => setIsDeleted(true)} />}
      <FormExitGuard isDirty={formState.isDirty} isComplete={isSaved || isDeleted} />
    </Screen>
  );
}
