import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';

import { Touchable } from '@/components/controls/Touchable';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Divider } from '@/components/layout/Divider';
import { OptionRow } from '@/components/lists/OptionRow';
import { Sheet } from '@/components/sheets/Sheet';
import { formatTimeZone, searchTimeZones } from '@/lib/dates/timeZones';

import { Field, type FieldProps } from './Field';
import { FieldValue } from './FieldValue';
import { TextField } from './TextField';

type TimeZoneListProps = { value: string | null; onChange: (timeZoneId: string) => void };
type TimeZoneFieldProps = FieldProps & TimeZoneListProps;

export function TimeZoneField({ value, onChange, ...fieldProps }: TimeZoneFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = value === null ? 'Choose a time zone' : formatTimeZone(value);

  function selectTimeZone(timeZoneId: string): void {
    setIsOpen(false);
    onChange(timeZoneId);
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={fieldProps.label}
        accessibilityValue={{ text: valueText }}
        onPress={() => setIsOpen(true)}
      >
        <FieldValue text={valueText} isPlaceholder={value === null} hasError={Boolean(fieldProps.error)} />
      </Touchable>
      <Sheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        isScrollable={false}
      >
        <TimeZoneList value={value} onChange={selectTimeZone} />
      </Sheet>
    </Field>
  );
}

function TimeZoneList({ value, onChange }: TimeZoneListProps): ReactElement {
  const [query, setQuery] = useState('');
  const options = useMemo(() => searchTimeZones(query, value), [query, value]);

  return (
    <>
      <TextField
        label="Search time zones"
        isLabelHidden
        icon="search"
        placeholder="City, country or zone"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
      <FlashList
        data={options}
        keyExtractor={(option) => option.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="globe-outline"
            title="No match"
            message="Try your country or the nearest large city."
          />
        }
        renderItem={({ item }) => (
          <OptionRow
            title={item.title}
            subtitle={item.subtitle}
            isSelected={value !== null && item.aliases.includes(value)}
            onPress={() => onChange(item.id)}
          />
        )}
      />
    </>
  );
}
