import type { ReactElement } from 'react';

import type { Disposition } from '@/api/generated';
import { Tile } from '@/components/controls/Tile';
import { TileGrid } from '@/components/forms/TileGrid';
import { Heading } from '@/components/Heading';
import { ACUITY_LEVELS, DISPOSITION_ICONS, DISPOSITION_LABELS, DISPOSITIONS } from '@/constants/callFields';
import { hasPatient } from '@/lib/calls/callDraft';

import type { WizardProps } from '../useWizard';
import { AcuityTile } from './AcuityTile';

export function OutcomeStep({ wizard }: WizardProps): ReactElement {
  const { draft, blockedCount, changeFields } = wizard;
  const { disposition, acuity } = draft.fields;
  const errors = blockedCount > 0 ? wizard.errors : {};

  function selectDisposition(value: Disposition): void {
    changeFields({ disposition: value });
    // On a small phone, the acuity tiles are outside the viewport.
    if (hasPatient(value) && acuity === null) {
      wizard.scrollToEnd();
    }
  }

  return (
    <>
      <Heading title="How did it end?" />
      <TileGrid label="Disposition" columnCount={2} error={errors.disposition}>
        {DISPOSITIONS.map((value) => (
          <Tile
            key={value}
            label={DISPOSITION_LABELS[value]}
            icon={DISPOSITION_ICONS[value]}
            isSelected={value === disposition}
            onPress={() => selectDisposition(value)}
          />
        ))}
      </TileGrid>
      {hasPatient(disposition) && (
        <TileGrid label="Acuity" columnCount={3} error={errors.acuity}>
          {ACUITY_LEVELS.map((level) => (
            <AcuityTile
              key={level.value}
              level={level}
              isSelected={level.value === acuity}
              onPress={() => changeFields({ acuity: level.value })}
            />
          ))}
        </TileGrid>
      )}
    </>
  );
}
