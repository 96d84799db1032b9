import type { ReactElement } from 'react';

import type { Option } from '@/components/controls/option';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { type Preferences, preferencesChanged, selectPreferences } from '@/store/preferences/slice';

import { OptionSettingsRow } from './OptionSettingsRow';

const THEME_OPTIONS: Option<Preferences['theme']>[] = [
  { value: 'system', label: 'Match phone' },
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
];

export function AppearanceRow(): ReactElement {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);

  return (
    <OptionSettingsRow
      icon="contrast"
      title="Appearance"
      options={THEME_OPTIONS}
      value={preferences.theme}
      onChange={(theme) => dispatch(preferencesChanged({ theme }))}
    />
  );
}
