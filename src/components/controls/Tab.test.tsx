import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { Tab } from './Tab';

it('states its role and position in the accessibility value only on iOS', () => {
  render(<Tab aria-label="Calls" index={1} tabCount={5} isSelected={false} />);

  const { text } = screen.getByRole('tab', { name: 'Calls' }).props.accessibilityValue;

  expect(text).toBe(Platform.select({ ios: 'tab, 2 of 5' }));
});
