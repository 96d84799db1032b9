import type { ReactElement } from 'react';

import type { SafetyFlag } from '@/api/generated';
import { Chip } from '@/components/controls/Chip';
import { Tile } from '@/components/controls/Tile';
import { Field } from '@/components/forms/Field';
import { TileGrid } from '@/components/forms/TileGrid';
import { Heading } from '@/components/Heading';
import { Row } from '@/components/layout/Row';
import { SAFETY_FLAG_LABELS, SAFETY_FLAGS, SETTING_VALUES, SETTINGS } from '@/constants/callFields';

import type { WizardProps } from '../useWizard';

export function SceneStep({ wizard }: WizardProps): ReactElement {
  const { draft, changeFields } = wizard;
  const { setting, safety_flags } = draft.fields;

  function toggleSafetyFlag(toggledFlag: SafetyFlag): void {
    const otherFlags = safety_flags.filter((flag) => flag !== toggledFlag);
    changeFields({
      safety_flags: safety_flags.includes(toggledFlag) ? otherFlags : [...otherFlags, toggledFlag],
    });
  }

  return (
    <>
      <Heading title="What kind of scene?" />
      <TileGrid label="Setting" columnCount={3}>
        {SETTING_VALUES.map((value) => (
          <Tile
            key={value}
            {...SETTINGS[value]}
            isStacked
            isSelected={value === setting}
            onPress={() => changeFields({ setting: value === setting ? null : value })}
          />
        ))}
      </TileGrid>
      <Field label="Safety concerns">
        <Row isWrapping>
          {SAFETY_FLAGS.map((flag) => (
            <Chip
              key={flag}
              role="checkbox"
              label={SAFETY_FLAG_LABELS[flag]}
              color="warning"
              isSelected={safety_flags.includes(flag)}
              onPress={() => toggleSafetyFlag(flag)}
            />
          ))}
        </Row>
      </Field>
    </>
  );
}
