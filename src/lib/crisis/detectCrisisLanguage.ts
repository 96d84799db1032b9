import { foldText } from '../matching/foldText';

/** Whether the writer of `text` may be voicing thoughts of suicide or self-harm. */
export function detectCrisisLanguage(text: string): boolean {
  return /\b(?:kill myself|end my life|i want to die)\b/i.test(foldText(text));
}
