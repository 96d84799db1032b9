import { zodResolver } from '@hookform/resolvers/zod';
import { minutesInHour } from 'date-fns/constants';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { ROTATION_PRESETS, type RotationCode } from '@/constants/rotations';
import { useLocalWrite } from '@/hooks/data/useLocalWrite';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useToast } from '@/hooks/useToast';
import type { DayKey } from '@/lib/dates/dayKeys';
import {
  rotationFormSchema,
  type RotationFormValues,
  suggestRotationFormValues,
} from '@/lib/shifts/rotationForm';
import { expandRotation, type PlannedShift, planRotation, type RotationPlan } from '@/lib/shifts/rotations';
import { formatCount } from '@/lib/text/formatCount';
import { selectShifts } from '@/store/records/selectors';
import { applyRotation } from '@/store/shifts/thunks';

import { useDeletedShiftIds } from './useDeletedShiftIds';

type RotationForm = {
  form: UseFormReturn<RotationFormValues>;
  isSaved: boolean;
  rotationCode: RotationCode;
  firstDay: DayKey;
  /** Every shift of the rotation, including those that plan skips, without the agency label. */
  rotationShifts: PlannedShift[];
  plan: RotationPlan;
  changePreset: (rotationCode: RotationCode) => void;
  changeRestoresDeleted: (restoresDeleted: boolean) => void;
  submitRotation: (values: RotationFormValues) => Promise<void>;
};

export function useRotationForm(initialDay: DayKey): RotationForm {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { runWrite } = useLocalWrite();
  const storedShifts = useAppSelector(selectShifts);
  // A snapshot, so that the plan does not report the saved shifts as duplicates while the screen closes.
  const [shifts] = useState(storedShifts);
  const deletedIds = useDeletedShiftIds();
  const [shouldRestoreDeleted, setShouldRestoreDeleted] = useState<boolean>();
  const [isSaved, setIsSaved] = useState(false);
  const [defaultValues] = useState(() => suggestRotationFormValues(shifts, initialDay));
  const form = useForm({ resolver: zodResolver(rotationFormSchema), defaultValues });
  const [rotationCode, dayPattern, firstDay, schedule, monthCount] = useWatch({
    control: form.control,
    name: ['rotationCode', 'dayPattern', 'firstDay', 'schedule', 'monthCount'],
  });
  const agencyLabel = useWatch({ control: form.control, name: 'agencyLabel' });
  // Expanding hashes an id for each shift, so it must not run for each keystroke of agencyLabel.
  const rotationShifts = useMemo(
    () => expandRotation({ dayPattern, firstDay, schedule, monthCount, agencyLabel: '' }),
    [dayPattern, firstDay, schedule, monthCount],
  );
  const labeledShifts = rotationShifts.map((shift) => ({ ...shift, agency_label: agencyLabel }));

  function changePreset(nextCode: RotationCode): void {
    if (nextCode === rotationCode) {
      return;
    }
    const preset = ROTATION_PRESETS[nextCode];
    form.setValue('rotationCode', nextCode);
    form.setValue('dayPattern', preset.dayPattern);
    form.setValue('schedule', { ...schedule, durationMinutes: preset.shiftHours * minutesInHour });
    form.clearErrors('dayPattern');
  }

  async function submitRotation(values: RotationFormValues): Promise<void> {
    await runWrite(async () => {
      const addedCount = await dispatch(applyRotation(values, { shouldRestoreDeleted }));
      showToast(addedCount > 0 ? `${formatCount(addedCount, 'shift')} added` : 'Already on your calendar');
      setIsSaved(true);
    });
  }

  return {
    form,
    isSaved,
    rotationCode,
    firstDay,
    rotationShifts,
    plan: planRotation(shifts, labeledShifts, { deletedIds, shouldRestoreDeleted }),
    changePreset,
    changeRestoresDeleted: setShouldRestoreDeleted,
    submitRotation,
  };
}
