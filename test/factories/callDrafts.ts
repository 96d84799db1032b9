import { randomUUID } from 'node:crypto';

import type { Call } from '@/api/generated';
import type { WizardStep } from '@/constants/wizardSteps';
import { type CallDraft, type CallFields, createCallDraft } from '@/lib/calls/callDraft';
import { createEditDraft } from '@/lib/calls/editDraft';
import { createVitalSetDraft, type VitalSetDraft } from '@/lib/calls/vitalSetDraft';

/** By default, a complete draft of a new call. */
export function buildCallDraft(fields: Partial<CallFields> = {}, step: WizardStep = 'review'): CallDraft {
  const draft = createCallDraft(randomUUID, new Date('2026-06-10T16:00:00.000Z'));
  return {
    ...draft,
    step,
    fields: {
      ...draft.fields,
      dispatch_type: 'chest_pain',
      disposition: 'transported',
      acuity: 3,
      ...fields,
    },
  };
}

export function buildEditDraft(call: Call, changes: Partial<CallFields>): CallDraft {
  const draft = createEditDraft(call);
  return { ...draft, fields: { ...draft.fields, ...changes } };
}

export function buildVitalSetDraft(overrides: Partial<VitalSetDraft> = {}): VitalSetDraft {
  return { ...createVitalSetDraft(randomUUID()), ...overrides };
}
