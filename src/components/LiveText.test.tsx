import { renderAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { LiveText } from './LiveText';

it('announces changed text but not the initial text', async () => {
  await renderAsync(<LiveText>January</LiveText>);

  await screen.rerenderAsync(<LiveText>February</LiveText>);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['February']]);
});
