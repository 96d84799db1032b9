import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import type { CommunityInput } from '@/api/generated';
import { Tile } from '@/components/controls/Tile';
import { FormTextField } from '@/components/forms/FormTextField';
import { TileGrid } from '@/components/forms/TileGrid';
import { COMMUNITY_KIND_VALUES, COMMUNITY_KINDS } from '@/constants/communities';
import { MAX_TEXT_LENGTHS } from '@/constants/limits';

type CommunityFieldsProps = { control: Control<CommunityInput> };

export function CommunityFields({ control }: CommunityFieldsProps): ReactElement {
  const { field: kindField } = useController({ control, name: 'kind' });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder={COMMUNITY_KINDS[kindField.value].namePlaceholder}
        autoCapitalize="words"
        returnKeyType="done"
        characterLimit={MAX_TEXT_LENGTHS.label}
      />
      <TileGrid label="Who is it for?" columnCount={1}>
        {COMMUNITY_KIND_VALUES.map((kind) => (
          <Tile
            key={kind}
            label={COMMUNITY_KINDS[kind].label}
            caption={COMMUNITY_KINDS[kind].description}
            icon={COMMUNITY_KINDS[kind].icon}
            isSelected={kind === kindField.value}
            onPress={() => kindField.onChange(kind)}
          />
        ))}
      </TileGrid>
    </>
  );
}
