import { act, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { AppText } from '@/components/AppText';
import { renderWithStore } from '@test/render/renderWithStore';

import { MessageList } from './MessageList';

it('scrolls to the newest item when the keyboard has opened', async () => {
  await renderWithStore(
    <MessageList items={[{ id: 'first' }]} renderItem={({ id }) => <AppText>{id}</AppText>} />,
  );
  const [, handleKeyboardDidShow] = KeyboardEvents.addListener.mock.lastCall;
  ScrollView.prototype.scrollToEnd.mockClear();

  await act(async () => handleKeyboardDidShow());

  await waitFor(() => expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalled());
});
