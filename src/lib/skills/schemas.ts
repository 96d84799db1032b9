import { z } from 'zod';

import type { SkillEntry } from '@/api/generated';
import { MAX_TEXT_LENGTHS } from '@/constants/limits';
import type { SkillEntryDraft } from '@/lib/calls/skillEntryDraft';
import { getFutureTimeError } from '@/lib/calls/validation';

/** Parses the form's values into the record to save. */
export const skillFormSchema = z
  .object({
    draft: z.custom<SkillEntryDraft | null>().pipe(z.custom<SkillEntryDraft>(Boolean, 'Choose a skill.')),
    is_simulated: z.boolean(),
    performed_at: z.string().superRefine((timestamp, context) => {
      const message = getFutureTimeError(timestamp, new Date());
      if (message) {
        context.addIssue({ code: 'custom', message });
      }
    }),
  })
  .transform(({ draft, ...fields }) => ({ ...draft, ...fields }));

export type SkillFormValues = z.input<typeof skillFormSchema>;
export type SkillFormRecord = z.output<typeof skillFormSchema>;

export function toSkillFormValues(entry: SkillEntry): SkillFormValues {
  const { id, skill_code, category, success, attempt_count, is_simulated, performed_at } = entry;
  return { draft: { id, skill_code, category, success, attempt_count }, is_simulated, performed_at };
}

export const reportFormSchema = z.object({
  providerName: z
    .string()
    .trim()
    .min(1, 'Enter the name to show on the report.')
    .max(MAX_TEXT_LENGTHS.label, `Keep the name to ${MAX_TEXT_LENGTHS.label} characters or fewer.`),
});
