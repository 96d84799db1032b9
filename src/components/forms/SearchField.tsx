import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from './TextField';

type SearchFieldProps = Pick<TextFieldProps, 'placeholder' | 'autoFocus' | 'value' | 'onChangeText'>;

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <TextField
      label="Search"
      isLabelHidden
      icon="search-outline"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      {...props}
    />
  );
}
