import type { ReactElement } from 'react';

import { Tile } from '@/components/controls/Tile';
import { TileGrid } from '@/components/forms/TileGrid';
import { ROTATION_CODES, ROTATION_PRESETS, type RotationCode } from '@/constants/rotations';

type RotationPresetFieldProps = { value: RotationCode; onChange: (rotationCode: RotationCode) => void };

export function RotationPresetField({ value, onChange }: RotationPresetFieldProps): ReactElement {
  function renderTile(rotationCode: RotationCode): ReactElement {
    const { label, description } = ROTATION_PRESETS[rotationCode];
    return (
      <Tile
        key={rotationCode}
        label={label}
        caption={description}
        isSelected={rotationCode === value}
        onPress={() => onChange(rotationCode)}
      />
    );
  }

  return (
    <>
      <TileGrid label="Pattern" columnCount={3}>
        {ROTATION_CODES.filter((rotationCode) => rotationCode !== 'custom').map(renderTile)}
      </TileGrid>
      {renderTile('custom')}
    </>
  );
}
