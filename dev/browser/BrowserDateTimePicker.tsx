import { format, isValid, parse } from 'date-fns';
import type { ReactElement } from 'react';

import { RADII, SPACING } from '@/constants/spacing';
import { TYPOGRAPHY } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import type { DateTimeMode, InlinePickerProps } from '@/services/dateTimePicker';

const INPUT_FORMATS: Record<DateTimeMode, { type: string; pattern: string }> = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function BrowserDateTimePicker({ label, mode, value, onChange }: InlinePickerProps): ReactElement {
  const { name: themeName, colors } = useTheme();
  const { type, pattern } = INPUT_FORMATS[mode];

  function handleChange(text: string): void {
    const date = parse(text, pattern, value);
    if (isValid(date)) {
      onChange(date);
    }
  }

  return (
    <input
      type={type}
      aria-label={label}
      defaultValue={format(value, pattern)}
      onChange={(event) => handleChange(event.target.value)}
      style={{
        padding: SPACING.lg,
        border: `1px solid ${colors.outline}`,
        borderRadius: RADII.tile,
        background: colors.surfaceRaised,
        color: colors.text,
        colorScheme: themeName,
        fontFamily: TYPOGRAPHY.subheading.fontFamily,
        fontSize: TYPOGRAPHY.subheading.fontSize,
      }}
    />
  );
}
