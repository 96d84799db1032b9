import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/controls/Button';
import { Touchable } from '@/components/controls/Touchable';
import { Field } from '@/components/forms/Field';
import { FieldValue } from '@/components/forms/FieldValue';
import { FormTextField } from '@/components/forms/FormTextField';
import { Heading } from '@/components/Heading';
import { Card } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { DayRangeSheet } from '@/components/sheets/DayRangeSheet';
import { usePaidFeature } from '@/hooks/billing/usePaidFeature';
import { useLocalWrite } from '@/hooks/data/useLocalWrite';
import { useDayRange } from '@/hooks/dates/useDayRange';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { reportFormSchema } from '@/lib/skills/schemas';
import { calculateSkillTotals } from '@/lib/skills/skillSummaries';
import { selectPreferences } from '@/store/preferences/slice';
import { selectUser } from '@/store/session/selectors';
import { selectSkillSummaries } from '@/store/skills/selectors';
import { shareSkillsReport } from '@/store/skills/thunks';

import { ReportNotices } from './ReportNotices';
import { SkillTotalsRow } from '../SkillTotalsRow';

export function SkillsReportScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const openPaidFeature = usePaidFeature();
  const user = useAppSelector(selectUser);
  const { reportName } = useAppSelector(selectPreferences);
  const { isWriting, runWrite } = useLocalWrite();
  const { range, rangeLabel, setRange } = useDayRange('Last 12 months');
  const [isChoosingRange, setIsChoosingRange] = useState(false);
  const summaries = useAppSelector((state) => selectSkillSummaries(state, range));
  const { patientCount, labCount } = calculateSkillTotals(summaries);
  const isEmpty = patientCount + labCount === 0;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { providerName: reportName ?? user?.display_name ?? '' },
  });

  const shareReport = handleSubmit(({ providerName }) =>
    runWrite(
      () => dispatch(shareSkillsReport(providerName, range)),
      "Couldn't create the report. Try again.",
    ),
  );

  return (
    <Screen
      title="Skills report"
      leading="close"
      tint="calls"
      footer={
        <Button
          label="Share PDF"
          icon="share-outline"
          isBlocked={isEmpty}
          isLoading={isWriting}
          onPress={() => (isEmpty ? setIsChoosingRange(true) : openPaidFeature(shareReport))}
        />
      }
    >
      <Heading
        title="Show your experience"
        description="Self-reported counts and success rates, for a preceptor or a new employer."
      />
      <FormTextField
        control={control}
        name="providerName"
        label="Name on the report"
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
      />
      <Field
        label="Period"
        error={isEmpty ? 'No skills in this period. Choose other dates or log a skill.' : undefined}
      >
        <Touchable aria-label={`Period: ${rangeLabel}`} onPress={() => setIsChoosingRange(true)}>
          <FieldValue text={rangeLabel} icon="calendar-outline" hasError={isEmpty} />
        </Touchable>
      </Field>
      <ReportNotices range={range} hasPatientSkills={patientCount > 0} />
      <Card>
        <SkillTotalsRow summaries={summaries} />
      </Card>
      {isChoosingRange && (
        <DayRangeSheet value={range} onChange={setRange} onClose={() => setIsChoosingRange(false)} />
      )}
    </Screen>
  );
}
