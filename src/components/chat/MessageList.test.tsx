import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { AppText } from '@/components/AppText';
import { pressButton } from '@test/actions/presses';
import { renderWithStore } from '@test/render/renderWithStore';

import { MessageList } from './MessageList';

function renderList() {
  return renderWithStore(
    <MessageList items={[{ id: 'first' }]} renderItem={({ id }) => <AppText>{id}</AppText>} />,
  );
}

function scrollToOffset(y: number) {
  const nativeEvent = {
    contentOffset: { x: 0, y },
    contentSize: { width: 400, height: 2000 },
    layoutMeasurement: { width: 400, height: 500 },
  };
  return fireEventAsync.scroll(screen.getByText('first'), { nativeEvent });
}

it('scrolls to the newest item when the keyboard has opened', async () => {
  await renderList();
  const [, handleKeyboardDidShow] = KeyboardEvents.addListener.mock.lastCall;
  ScrollView.prototype.scrollToEnd.mockClear();

  await act(async () => handleKeyboardDidShow());

  await waitFor(() => expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalled());
});

it('keeps the newest item visible when the list shrinks', async () => {
  await renderList();
  const list = screen.getByTestId('message-list');
  await fireEventAsync(list, 'layout', { nativeEvent: { layout: { height: 500 } } });
  ScrollView.prototype.scrollToEnd.mockClear();

  await fireEventAsync(list, 'layout', { nativeEvent: { layout: { height: 420 } } });

  await waitFor(() => expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledWith({ animated: false }));
});

it('offers a button that scrolls to the newest item when far from the end', async () => {
  await renderList();
  await scrollToOffset(0);
  ScrollView.prototype.scrollToEnd.mockClear();

  await pressButton('Go to the latest message');

  await waitFor(() => expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalled());
});

it('removes the button near the end', async () => {
  await renderList();
  await scrollToOffset(0);

  await scrollToOffset(1450);

  expect(screen.queryByRole('button')).toBeNull();
});
