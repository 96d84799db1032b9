import { useMemo, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { containsContactDetails } from '@/lib/flagReview/containsContactDetails';
import {
  findUnresolvedFlags,
  type Flag,
  formatFlagCount,
  redactUnresolvedFlags,
  type ReviewedText,
} from '@/lib/flagReview/flags';
import { redactSpans } from '@/lib/scanner/redactSpans';
import { playErrorHaptic } from '@/services/haptics';

type FlagReviewOptions = {
  /** For text that other people or the companion receive: dates, clock times and ages can only be redacted. */
  isStrict?: boolean;
  /** Reports flags without a call to checkText. */
  isAlwaysOpen?: boolean;
  /** For private text that is not about a call: it is reviewed only if it contains contact details. */
  isPersonal?: boolean;
};

export type FlagReview = {
  text: string;
  /** Empty until checkText fails, so that typing is neither interrupted nor slowed by a scan. */
  flags: Flag[];
  /** Call before saving or sending. Returns false, and opens the review, while a flag is unresolved. */
  checkText: () => boolean;
  /** Returns the number of flags that would fail checkText, without opening the review. */
  countBlockingFlags: () => number;
  confirmFlag: (flag: Flag) => void;
  redactFlag: (flag: Flag) => void;
  /** Leaves no unresolved flag, including any that a redaction exposes. */
  redactAllFlags: () => void;
};

export function useFlagReview(
  value: ReviewedText,
  onChange: (value: ReviewedText) => void,
  { isStrict = false, isAlwaysOpen = false, isPersonal = false }: FlagReviewOptions = {},
): FlagReview {
  const [hasFailedCheck, setHasFailedCheck] = useState(false);
  const isOpen = isAlwaysOpen || hasFailedCheck;
  const flags = useMemo(
    () => (isOpen ? findUnresolvedFlags(value, isStrict) : []),
    [isOpen, value, isStrict],
  );

  if (hasFailedCheck && flags.length === 0) {
    setHasFailedCheck(false);
  }

  function countBlockingFlags(): number {
    const isExempt = isPersonal && !isOpen && !containsContactDetails(value.text);
    return isExempt ? 0 : findUnresolvedFlags(value, isStrict).length;
  }

  function checkText(): boolean {
    const flagCount = countBlockingFlags();
    if (flagCount > 0) {
      setHasFailedCheck(true);
      Keyboard.dismiss();
      playErrorHaptic();
      AccessibilityInfo.announceForAccessibility(`Possible patient info. ${formatFlagCount(flagCount)}.`);
    }
    return flagCount === 0;
  }

  function confirmFlag(flag: Flag): void {
    onChange({ ...value, confirmedTexts: [...value.confirmedTexts, flag.text] });
  }

  function redactFlag(flag: Flag): void {
    onChange({ ...value, text: redactSpans(value.text, flag.spans) });
  }

  function redactAllFlags(): void {
    onChange({ ...value, text: redactUnresolvedFlags(value, isStrict) });
  }

  return { text: value.text, flags, checkText, countBlockingFlags, confirmFlag, redactFlag, redactAllFlags };
}
