import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { type ReportInput, useCreateReportMutation } from '@/api/generated';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { FieldError } from '@/components/FieldError';
import { FormTextField } from '@/components/FormTextField';
import { Sheet } from '@/components/Sheet';
import { Tile } from '@/components/Tile';
import { TileGrid } from '@/components/TileGrid';
import { REPORT_REASON_LABELS, REPORT_REASONS, REPORTED_CONTENT_NOUNS } from '@/constants/communities';
import { MAX_TEXT_LENGTHS } from '@/constants/limits';
import { useServerWrite } from '@/hooks/useServerWrite';
import { useToast } from '@/hooks/useToast';
import { reportSchema } from '@/lib/communities/schemas';

export type ReportTarget = Pick<ReportInput, 'channel_id' | 'content_type' | 'content_id'>;

type ReportSheetProps = {
  /** Null hides the sheet. */
  target: ReportTarget | null;
  isSupportThread?: boolean;
  onClose: () => void;
};

type ReportFormSheetProps = ReportSheetProps & { target: ReportTarget; isVisible: boolean };

const COMMUNITY_AUDIENCE =
  "This goes to the community's admin without your name, and to the people who run Tailboard.";
const SUPPORT_AUDIENCE = "This goes only to the people who run Tailboard. The other person isn't told.";

/** Keeps the form of the last target mounted, so that dismissing the sheet by accident loses no text. */
export function ReportSheet({ target, ...sheetProps }: ReportSheetProps): ReactElement | null {
  const [lastTarget, setLastTarget] = useState(target);
  if (target !== null && target.content_id !== lastTarget?.content_id) {
    setLastTarget(target);
  }

  return (
    lastTarget && (
      <ReportFormSheet
        key={lastTarget.content_id}
        {...sheetProps}
        target={lastTarget}
        isVisible={target !== null}
      />
    )
  );
}

function ReportFormSheet({
  target,
  isSupportThread,
  isVisible,
  onClose,
}: ReportFormSheetProps): ReactElement {
  const showToast = useToast();
  const [createReport] = useCreateReportMutation();
  const { isWriting, runWrite } = useServerWrite();
  const form = useForm({ resolver: zodResolver(reportSchema), defaultValues: { details: '' } });
  const reason = useController({ control: form.control, name: 'reason' });

  const submitReport = form.handleSubmit(async (values) => {
    if (await runWrite(() => createReport({ reportInput: { ...target, ...values } }).unwrap())) {
      onClose();
      form.reset();
      showToast('Report sent');
    }
  });

  return (
    <Sheet
      isVisible={isVisible}
      title={`Report this ${REPORTED_CONTENT_NOUNS[target.content_type]}`}
      description={isSupportThread ? SUPPORT_AUDIENCE : COMMUNITY_AUDIENCE}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Cancel" variant="secondary" onPress={onClose} />
          <Button label="Send report" isLoading={isWriting} onPress={submitReport} />
        </ButtonRow>
      }
    >
      <TileGrid label="Reason" columnCount={2}>
        {REPORT_REASONS.map((value) => (
          <Tile
            key={value}
            label={REPORT_REASON_LABELS[value]}
            isSelected={value === reason.field.value}
            onPress={() => reason.field.onChange(value)}
          />
        ))}
      </TileGrid>
      <FieldError message={reason.fieldState.error?.message} />
      <FormTextField
        control={form.control}
        name="details"
        label="Details (optional)"
        hint="Don't repeat patient info here."
        multiline
        characterLimit={MAX_TEXT_LENGTHS.message}
      />
    </Sheet>
  );
}
