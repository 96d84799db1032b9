import { CALL_TYPES } from '@/constants/callTypes';
import { SKILLS } from '@/constants/skills';
import type { WizardStep } from '@/constants/wizardSteps';
import { formatCount } from '@/lib/text/formatCount';

import { type CallDraft, type CallFields, isEditDraft } from './callDraft';
import { formatOutcome, formatPatient, formatPriority, formatScene, joinDetails } from './formatting';
import { hasVitalSigns } from './vitalSetDraft';

type StepSummary = { step: WizardStep; label: string; summary: string };

/** Returns the rows of the Review step. The summary of a step without input is an empty string. */
export function summarizeSteps(fields: CallFields): StepSummary[] {
  const { dispatch_type } = fields;
  const vitalSetCount = fields.vital_sets.filter(hasVitalSigns).length;
  const skillLabels = fields.skill_entries.map((entry) => SKILLS[entry.skill_code].label);
  const dispatchDetails = [dispatch_type && CALL_TYPES[dispatch_type].label, formatPriority(fields.priority)];
  return [
    { step: 'dispatch', label: 'Dispatch', summary: joinDetails(dispatchDetails) },
    { step: 'scene', label: 'Scene', summary: formatScene(fields) },
    { step: 'patient', label: 'Patient', summary: formatPatient(fields) },
    { step: 'vitals', label: 'Vitals', summary: vitalSetCount > 0 ? formatCount(vitalSetCount, 'set') : '' },
    { step: 'interventions', label: 'Skills', summary: skillLabels.join(', ') },
    { step: 'outcome', label: 'Outcome', summary: formatOutcome(fields) },
    { step: 'notes', label: 'Notes', summary: fields.notes.text.trim() },
  ];
}

/** `Draft: Seizure`, or `Unsaved edit: Seizure` for a copy of a saved call. */
export function formatDraftTitle(draft: CallDraft): string {
  const { dispatch_type } = draft.fields;
  const subject = dispatch_type ? CALL_TYPES[dispatch_type].label : 'New call';
  return `${isEditDraft(draft) ? 'Unsaved edit' : 'Draft'}: ${subject}`;
}
