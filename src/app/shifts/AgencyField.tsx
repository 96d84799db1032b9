import type { ReactElement, Ref } from 'react';
import type { TextInput } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { TextField } from '@/components/forms/TextField';
import { Row } from '@/components/layout/Row';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectAgencySuggestions } from '@/store/shifts/selectors';

type AgencyFieldProps = {
  value: string;
  onChange: (agencyLabel: string) => void;
  error?: string;
  ref: Ref<TextInput>;
};

export function AgencyField({ value, onChange, error, ref }: AgencyFieldProps): ReactElement {
  const suggestions = useAppSelector(selectAgencySuggestions);

  return (
    <>
      <TextField
        ref={ref}
        label="Agency (optional)"
        placeholder="Any name you will recognize"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        value={value}
        onChangeText={onChange}
        error={error}
      />
      {suggestions.length > 0 && (
        <Row isWrapping>
          {suggestions.map((agencyLabel) => (
            <Chip
              key={agencyLabel}
              label={agencyLabel}
              size="small"
              isSelected={agencyLabel === value}
              onPress={() => onChange(agencyLabel)}
            />
          ))}
        </Row>
      )}
    </>
  );
}
