import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Touchable, type TouchableProps } from './Touchable';

export type TabProps = TouchableProps & { index: number; tabCount: number; isSelected: boolean };

/** React Native maps role="tab" to no iOS trait, so VoiceOver gets the role and the position as the value. */
export function Tab({ index, tabCount, isSelected, ...touchableProps }: TabProps): ReactElement {
  return (
    <Touchable
      {...touchableProps}
      role="tab"
      aria-selected={isSelected}
      aria-valuetext={Platform.OS === 'ios' ? `tab, ${index + 1} of ${tabCount}` : undefined}
    />
  );
}
