import { z } from 'zod';

import { COMMUNITY_KIND_VALUES, REPORT_REASONS } from '@/constants/communities';
import { MAX_TEXT_LENGTHS } from '@/constants/limits';

import { JOIN_CODE_LENGTH, parseJoinCode } from './joinCodes';

export const communitySchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Give it a name that your people will recognize.')
    .max(MAX_TEXT_LENGTHS.label, `Use ${MAX_TEXT_LENGTHS.label} characters or fewer.`),
  kind: z.enum(COMMUNITY_KIND_VALUES),
});

export const joinCodeSchema = z.object({
  join_code: z
    .string()
    .overwrite(parseJoinCode)
    .length(JOIN_CODE_LENGTH, `A join code has ${JOIN_CODE_LENGTH} letters and numbers.`),
});

export const reportSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'Choose a reason.'),
  details: z.string().trim().max(MAX_TEXT_LENGTHS.message, 'Shorten the details to send this report.'),
});
