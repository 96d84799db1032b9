import { type ReactElement, useState } from 'react';

import { Tile } from '@/components/controls/Tile';
import { PastTimeField } from '@/components/forms/PastTimeField';
import { PickerField } from '@/components/forms/PickerField';
import { TileGrid } from '@/components/forms/TileGrid';
import { Heading } from '@/components/Heading';
import { PRIORITY_LEVELS } from '@/constants/callFields';
import { CALL_TYPES, DISPATCH_TYPES } from '@/constants/callTypes';
import { useAppSelector } from '@/hooks/useAppSelector';
import { listRecentDispatchTypes } from '@/lib/calls/shortcuts';
import { selectCalls } from '@/store/records/selectors';

import type { WizardProps } from '../useWizard';

const TYPE_OPTIONS = DISPATCH_TYPES.map((type) => ({ value: type, label: CALL_TYPES[type].label }));

export function DispatchStep({ wizard }: WizardProps): ReactElement {
  const { draft, errors, blockedCount, changeFields } = wizard;
  const { dispatch_type, priority, occurred_at } = draft.fields;
  const calls = useAppSelector(selectCalls);
  // Computed once, so that a sync does not move a tile during a tap.
  const [shortcutTypes] = useState(() => listRecentDispatchTypes(calls));

  return (
    <>
      <Heading title="What did it go out as?" />
      <TileGrid label={calls.length > 0 ? 'Your recent types' : 'Common types'} columnCount={2}>
        {shortcutTypes.map((type) => (
          <Tile
            key={type}
            {...CALL_TYPES[type]}
            isSelected={type === dispatch_type}
            onPress={() => changeFields({ dispatch_type: type })}
          />
        ))}
      </TileGrid>
      <PickerField
        label="All call types"
        isLabelHidden
        placeholder="All call types"
        options={TYPE_OPTIONS}
        value={shortcutTypes.some((type) => type === dispatch_type) ? null : dispatch_type}
        error={blockedCount > 0 ? errors.dispatch_type : undefined}
        onChange={(type) => changeFields({ dispatch_type: type })}
      />
      <TileGrid label="Priority" columnCount={4}>
        {PRIORITY_LEVELS.map(({ value, label, shortLabel }) => (
          <Tile
            key={value}
            label={String(value)}
            caption={shortLabel ?? label}
            aria-label={`Priority ${value}, ${label}`}
            isSelected={value === priority}
            onPress={() => changeFields({ priority: value === priority ? null : value })}
          />
        ))}
      </TileGrid>
      <PastTimeField
        value={occurred_at}
        error={errors.occurred_at}
        onChange={(timestamp) => changeFields({ occurred_at: timestamp })}
      />
    </>
  );
}
