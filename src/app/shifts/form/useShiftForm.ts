import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { shallowEqual } from 'react-redux';

import type { Shift, ShiftType } from '@/api/generated';
import { useLocalWrite } from '@/hooks/data/useLocalWrite';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useToast } from '@/hooks/useToast';
import { type DayKey, toDayKey } from '@/lib/dates/dayKeys';
import {
  shiftFormSchema,
  type ShiftFormValues,
  suggestShiftFormValues,
  toShiftFormValues,
} from '@/lib/shifts/shiftForm';
import { applySchedule } from '@/lib/shifts/shiftSchedule';
import { suggestSchedule } from '@/lib/shifts/suggestions';
import { selectShifts } from '@/store/records/selectors';
import { saveShift } from '@/store/shifts/thunks';

type ShiftForm = {
  form: UseFormReturn<ShiftFormValues>;
  isSaved: boolean;
  changeType: (type: ShiftType) => void;
  submitShift: (values: ShiftFormValues) => Promise<void>;
};

/** Edits shift, or creates a shift on initialDay when shift is undefined. */
export function useShiftForm(shift: Shift | undefined, initialDay: DayKey): ShiftForm {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { runWrite } = useLocalWrite();
  const shifts = useAppSelector(selectShifts);
  const [isSaved, setIsSaved] = useState(false);
  const [shiftId] = useState(() => shift?.id ?? randomUUID());
  const [defaultValues] = useState(() =>
    shift ? toShiftFormValues(shift) : suggestShiftFormValues(shifts, initialDay),
  );
  const form = useForm({ resolver: zodResolver(shiftFormSchema), mode: 'onChange', defaultValues });

  /** A new shift's times follow its type until the user picks other times. */
  function changeType(nextType: ShiftType): void {
    const { type, times } = form.getValues();
    const day = toDayKey(times.starts_at);
    if (!shift && shallowEqual(times, applySchedule(day, suggestSchedule(shifts, type)))) {
      form.setValue('times', applySchedule(day, suggestSchedule(shifts, nextType)));
    }
    form.setValue('type', nextType, { shouldDirty: true });
  }

  async function submitShift(values: ShiftFormValues): Promise<void> {
    if (await runWrite(() => dispatch(saveShift(shiftId, values)))) {
      showToast('Shift saved');
      setIsSaved(true);
    }
  }

  return { form, isSaved, changeType, submitShift };
}
