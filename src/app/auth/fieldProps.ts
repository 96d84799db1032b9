import type { TextFieldProps } from '@/components/forms/TextField';
import { PASSWORD_LENGTH_LIMITS } from '@/constants/limits';

export const EMAIL_FIELD_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  // iOS offers saved passwords only for a field that it knows as the user name.
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;

export const NEW_EMAIL_FIELD_PROPS = {
  ...EMAIL_FIELD_PROPS,
  hint: 'Use a personal address. An employer can read or close a work one.',
} satisfies Partial<TextFieldProps>;

export const CURRENT_PASSWORD_FIELD_PROPS = {
  isPassword: true,
  autoComplete: 'current-password',
} satisfies Partial<TextFieldProps>;

export const NEW_PASSWORD_FIELD_PROPS = {
  isPassword: true,
  autoComplete: 'new-password',
  passwordRules: `minlength: ${PASSWORD_LENGTH_LIMITS.min};`,
  hint: `At least ${PASSWORD_LENGTH_LIMITS.min} characters. A few unrelated words work well.`,
} satisfies Partial<TextFieldProps>;

/** Keeps the keyboard open while the return key moves focus to the next field. */
export const NEXT_KEY_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
} satisfies Partial<TextFieldProps>;
