import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/controls/Chip';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectAgencyLabels } from '@/store/analytics/selectors';

type AgencyChipProps = { value: string | null; onChange: (agencyLabel: string | null) => void };

const ALL_AGENCIES_OPTION = { value: null, label: 'All agencies' };

/** Renders nothing while no shift names an agency, unless there is a selection to clear. */
export function AgencyChip({ value, onChange }: AgencyChipProps): ReactElement | null {
  const agencyLabels = useAppSelector(selectAgencyLabels);
  const [isOpen, setIsOpen] = useState(false);
  const valueText = value ?? ALL_AGENCIES_OPTION.label;

  if (agencyLabels.length === 0 && value === null) {
    return null;
  }
  return (
    <>
      <Chip
        label={valueText}
        aria-label={`Agency: ${valueText}`}
        trailingIcon="chevron-down"
        size="small"
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title="Agency"
        options={[ALL_AGENCIES_OPTION, ...agencyLabels.map((label) => ({ value: label, label }))]}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
