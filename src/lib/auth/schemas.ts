import { z } from 'zod';

import { MAX_TEXT_LENGTHS, PASSWORD_LENGTH_LIMITS } from '@/constants/limits';
import { ROLES } from '@/constants/roles';

import { CODE_LENGTH, normalizeResetCode, RESET_CODE_LENGTH } from './codes';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email address.')
  .regex(z.regexes.html5Email, 'Enter an address like name@example.com.');

const passwordSchema = z
  .string()
  .max(PASSWORD_LENGTH_LIMITS.max, `A password has at most ${PASSWORD_LENGTH_LIMITS.max} characters.`);
const currentPasswordSchema = passwordSchema.min(1, 'Enter your password.');
const newPasswordSchema = passwordSchema.min(
  PASSWORD_LENGTH_LIMITS.min,
  `Use at least ${PASSWORD_LENGTH_LIMITS.min} characters.`,
);

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const registrationSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const codeEntrySchema = z.object({
  code: z.string().length(CODE_LENGTH, `Enter all ${CODE_LENGTH} digits.`),
});

export const resetRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeResetCode)
    .length(RESET_CODE_LENGTH, `Enter the ${RESET_CODE_LENGTH} characters from the email.`),
  new_password: newPasswordSchema,
});

export const passwordChangeSchema = z.object({
  password: currentPasswordSchema,
  new_password: newPasswordSchema,
});

export const accountDeletionSchema = z.object({ password: currentPasswordSchema });

export function createEmailChangeSchema(currentEmail: string): typeof signInSchema {
  return signInSchema.extend({
    email: emailSchema.refine((email) => email !== currentEmail, "That's already your address."),
  });
}

export const profileSchema = z.object({
  display_name: z
    .string()
    .trim()
    .min(1, 'Enter a name. A nickname is fine.')
    .max(MAX_TEXT_LENGTHS.label, `Use ${MAX_TEXT_LENGTHS.label} characters or fewer.`),
  role: z.enum(ROLES, 'Choose your role.'),
  tz: z.string('Choose your time zone.'),
});
