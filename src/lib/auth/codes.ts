export const CODE_LENGTH = 6;
export const RESET_CODE_LENGTH = 10;
export const CODE_LIFETIME_MINUTES = 10;

/**
 * Returns the code after an edit changed the input from previousCode to text. Digits that are typed or pasted
 * beyond CODE_LENGTH replace previousCode, so that a wrong code need not be deleted first.
 */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const isReplacement = digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  return (isReplacement ? digits.slice(previousCode.length) : digits).slice(0, CODE_LENGTH);
}

export function normalizeResetCode(text: string): string {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}
