import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { type ReportInput, useCreateReportMutation } from '@/api/generated';
import { Button } from '@/components/controls/Button';
import { Tile } from '@/components/controls/Tile';
import { FormTextField } from '@/components/forms/FormTextField';
import { TileGrid } from '@/components/forms/TileGrid';
import { FlagReviewCard } from '@/components/scanner/FlagReviewCard';
import { ReviewedSaveButtons } from '@/components/scanner/ReviewedSaveButtons';
import { Sheet } from '@/components/sheets/Sheet';
import { REPORT_REASON_LABELS, REPORT_REASONS, REPORTED_CONTENT_NOUNS } from '@/constants/communities';
import { MAX_TEXT_LENGTHS } from '@/constants/limits';
import { useServerWrite } from '@/hooks/data/useServerWrite';
import { useFlagReview } from '@/hooks/drafts/useFlagReview';
import { useToast } from '@/hooks/useToast';
import { reportSchema } from '@/lib/communities/schemas';

type ReportFormSheetProps = {
  target: Omit<ReportInput, 'reason' | 'details'>;
  isSupportThread?: boolean;
  isVisible: boolean;
  onClose: () => void;
};

const COMMUNITY_AUDIENCE =
  "This goes to the community's admin without your name, and to the people who run Tailboard.";
const SUPPORT_AUDIENCE = "This goes only to the people who run Tailboard. The other person isn't told.";

export function ReportFormSheet({
  target,
  isSupportThread,
  ...sheetProps
}: ReportFormSheetProps): ReactElement {
  const showToast = useToast();
  const [createReport] = useCreateReportMutation();
  const { isWriting, runWrite } = useServerWrite();
  const form = useForm({ resolver: zodResolver(reportSchema), defaultValues: { details: '' } });
  const reason = useController({ control: form.control, name: 'reason' });
  const details = useWatch({ control: form.control, name: 'details' });
  const [confirmedTexts, setConfirmedTexts] = useState<string[]>([]);
  const review = useFlagReview({ text: details, confirmedTexts }, (reviewed) => {
    form.setValue('details', reviewed.text);
    setConfirmedTexts(reviewed.confirmedTexts);
  });

  const submitReport = form.handleSubmit(async (values) => {
    const reportInput = { ...target, ...values };
    if (review.checkText() && (await runWrite(() => createReport({ reportInput }).unwrap()))) {
      sheetProps.onClose();
      form.reset();
      showToast('Report sent');
    }
  });

  return (
    <Sheet
      {...sheetProps}
      title={`Report this ${REPORTED_CONTENT_NOUNS[target.content_type]}`}
      description={isSupportThread ? SUPPORT_AUDIENCE : COMMUNITY_AUDIENCE}
      footer={
        <ReviewedSaveButtons review={review} label="Send report" isLoading={isWriting} onPress={submitReport}>
          <Button label="Cancel" variant="secondary" onPress={sheetProps.onClose} />
        </ReviewedSaveButtons>
      }
    >
      <FlagReviewCard review={review} />
      <TileGrid label="Reason" columnCount={2} error={reason.fieldState.error?.message}>
        {REPORT_REASONS.map((value) => (
          <Tile
            key={value}
            label={REPORT_REASON_LABELS[value]}
            isSelected={value === reason.field.value}
            onPress={() => reason.field.onChange(value)}
          />
        ))}
      </TileGrid>
      <FormTextField
        control={form.control}
        name="details"
        label="Details (optional)"
        multiline
        characterLimit={MAX_TEXT_LENGTHS.message}
      />
    </Sheet>
  );
}
