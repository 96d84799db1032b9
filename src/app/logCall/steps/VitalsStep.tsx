import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { Heading } from '@/components/Heading';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { MAX_VITAL_SETS } from '@/constants/limits';
import {
  createVitalSetDraft,
  hasVitalSigns,
  listInvalidFields,
  type VitalSetDraft,
} from '@/lib/calls/vitalSetDraft';

import type { WizardProps } from '../useWizard';
import { VitalSetEditor } from '../vitals/VitalSetEditor';
import { VitalSetSummary } from '../vitals/VitalSetSummary';

export function VitalsStep({ wizard }: WizardProps): ReactElement {
  const { draft, blockedCount, changeFields } = wizard;
  const vitalSets = draft.fields.vital_sets;
  const invalidSets = vitalSets.filter((vitalSet) => listInvalidFields(vitalSet).length > 0);
  const [openSetId, setOpenSetId] = useState(vitalSets.at(-1)?.id);
  const [pendingRemoval, setPendingRemoval] = useState<VitalSetDraft | null>(null);

  function addSet(): void {
    const vitalSet = createVitalSetDraft(randomUUID(), vitalSets.at(-1));
    setOpenSetId(vitalSet.id);
    changeFields({ vital_sets: [...vitalSets, vitalSet] });
  }

  function changeSet(changedSet: VitalSetDraft): void {
    setOpenSetId(changedSet.id);
    changeFields({ vital_sets: vitalSets.map((set) => (set.id === changedSet.id ? changedSet : set)) });
  }

  function removeSet(removedSet: VitalSetDraft): void {
    setPendingRemoval(null);
    changeFields({ vital_sets: vitalSets.filter((set) => set.id !== removedSet.id) });
  }

  return (
    <>
      <Heading title="Any vitals worth keeping?" />
      {vitalSets.map((vitalSet, index) =>
        vitalSet.id === openSetId || invalidSets.includes(vitalSet) ? (
          <VitalSetEditor
            key={vitalSet.id}
            vitalSet={vitalSet}
            setNumber={index + 1}
            blockedCount={vitalSet === invalidSets[0] ? blockedCount : 0}
            onChange={changeSet}
            onRemove={() => (hasVitalSigns(vitalSet) ? setPendingRemoval(vitalSet) : removeSet(vitalSet))}
          />
        ) : (
          <VitalSetSummary
            key={vitalSet.id}
            vitalSet={vitalSet}
            setNumber={index + 1}
            onPress={() => setOpenSetId(vitalSet.id)}
          />
        ),
      )}
      {vitalSets.length < MAX_VITAL_SETS && (
        <Button
          label={vitalSets.length > 0 ? 'Add another set' : 'Add a set'}
          icon="add"
          variant="secondary"
          size="medium"
          onPress={addSet}
        />
      )}
      {pendingRemoval && (
        <ConfirmSheet
          isVisible
          title={`Remove set ${vitalSets.indexOf(pendingRemoval) + 1}?`}
          message="Its readings will be removed from this call."
          confirmLabel="Remove"
          onConfirm={() => removeSet(pendingRemoval)}
          onClose={() => setPendingRemoval(null)}
        />
      )}
    </>
  );
}
