import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { Controller, type FieldErrors } from 'react-hook-form';
import type { ScrollView } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { FieldLabel } from '@/components/forms/FieldLabel';
import { FormExitGuard } from '@/components/forms/FormExitGuard';
import { Card } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { useToday } from '@/hooks/dates/useNow';
import { useTimeFormat } from '@/hooks/dates/useTimeFormat';
import type { DayKey } from '@/lib/dates/dayKeys';
import { describeRotationPlan } from '@/lib/shifts/describeRotationPlan';
import type { RotationFormValues } from '@/lib/shifts/rotationForm';
import { formatCount } from '@/lib/text/formatCount';

import { AgencyField } from '../AgencyField';
import { CycleEditor } from './CycleEditor';
import { MonthCountField } from './MonthCountField';
import { RotationPresetField } from './RotationPresetField';
import { ScheduleField } from './ScheduleField';
import { useRotationForm } from './useRotationForm';
import { MonthCalendar } from '../calendar/MonthCalendar';

export function RotationScreen({ route }: StaticScreenProps<{ day: DayKey } | undefined>): ReactElement {
  const today = useToday();
  const { is24Hour } = useTimeFormat();
  const scrollRef = useRef<ScrollView>(null);
  const {
    form,
    isSaved,
    rotationCode,
    firstDay,
    rotationShifts,
    plan,
    changePreset,
    changeRestoresDeleted,
    submitRotation,
  } = useRotationForm(route.params?.day ?? today);
  const { control, formState } = form;

  function revealPatternError(errors: FieldErrors<RotationFormValues>): void {
    if (errors.dayPattern) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  return (
    <Screen
      title="Add a rotation"
      leading="close"
      tint="shifts"
      scrollRef={scrollRef}
      footer={
        <>
          {plan.deletedCount > 0 && (
            <SwitchRow
              title={`Bring back ${formatCount(plan.deletedCount, 'deleted shift')}`}
              value={plan.restoresDeleted}
              onChange={changeRestoresDeleted}
            />
          )}
          <AppText variant="caption" color="textSecondary" align="center" numberOfLines={3}>
            {describeRotationPlan(plan, is24Hour)}
          </AppText>
          <Button
            label={
              plan.newShifts.length > 0
                ? `Add ${formatCount(plan.newShifts.length, 'shift')}`
                : 'Nothing to add'
            }
            isBlocked={plan.newShifts.length === 0}
            isLoading={formState.isSubmitting}
            onPress={() => form.handleSubmit(submitRotation, revealPatternError)()}
          />
        </>
      }
    >
      <RotationPresetField value={rotationCode} onChange={changePreset} />
      {rotationCode === 'custom' && (
        <Controller
          control={control}
          name="dayPattern"
          render={({ field, fieldState }) => (
            <CycleEditor
              value={field.value}
              firstDay={firstDay}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      <FieldLabel>Tap the day your cycle starts</FieldLabel>
      <Card>
        <Controller
          control={control}
          name="firstDay"
          render={({ field }) => (
            <MonthCalendar shifts={rotationShifts} selectedDay={field.value} onDayPress={field.onChange} />
          )}
        />
      </Card>
      <Controller
        control={control}
        name="schedule"
        render={({ field }) => <ScheduleField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="monthCount"
        render={({ field }) => <MonthCountField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="agencyLabel"
        render={({ field, fieldState }) => <AgencyField {...field} error={fieldState.error?.message} />}
      />
      <FormExitGuard isDirty={formState.isDirty} isComplete={isSaved} />
    </Screen>
  );
}
