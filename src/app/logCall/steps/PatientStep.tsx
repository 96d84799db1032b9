import type { ReactElement } from 'react';

import { Tile } from '@/components/controls/Tile';
import { Banner } from '@/components/feedback/Banner';
import { TileGrid } from '@/components/forms/TileGrid';
import { Heading } from '@/components/Heading';
import { AGE_BANDS, SEX_LABELS, SEXES } from '@/constants/callFields';
import { formatAgeBand } from '@/lib/calls/formatting';

import type { WizardProps } from '../useWizard';

export function PatientStep({ wizard }: WizardProps): ReactElement {
  const { draft, changeFields } = wizard;
  const { age_band, sex } = draft.fields;

  return (
    <>
      <Heading title="Roughly who was it?" />
      <TileGrid label="Age" columnCount={5}>
        {AGE_BANDS.map((value) => (
          <Tile
            key={value}
            label={formatAgeBand(value)}
            isSelected={value === age_band}
            onPress={() => changeFields({ age_band: value === age_band ? null : value })}
          />
        ))}
      </TileGrid>
      <TileGrid label="Sex" columnCount={3}>
        {SEXES.map((value) => (
          <Tile
            key={value}
            label={SEX_LABELS[value]}
            isSelected={value === sex}
            onPress={() => changeFields({ sex: value === sex ? null : value })}
          />
        ))}
      </TileGrid>
      <Banner
        icon="shield-checkmark"
        color="wellness"
        title="Only the decade is kept"
        message="Tailboard never asks for a name, an exact age or a date of birth."
      />
    </>
  );
}
