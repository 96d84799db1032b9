import { type ReactElement, useState } from 'react';

import type { ReportInput } from '@/api/generated';

import { ReportFormSheet } from './ReportFormSheet';

export type ReportTarget = Pick<ReportInput, 'channel_id' | 'content_type' | 'content_id'>;

type ReportSheetProps = {
  /** Null hides the sheet. */
  target: ReportTarget | null;
  isSupportThread?: boolean;
  onClose: () => void;
};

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
