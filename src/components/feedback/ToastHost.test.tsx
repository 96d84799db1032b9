import { fireEventAsync, screen } from '@testing-library/react-native';

import { AppText } from '@/components/AppText';
import { Screen } from '@/components/layout/Screen';
import { Sheet } from '@/components/sheets/Sheet';
import { renderWithStore } from '@test/render/renderWithStore';

function renderScreen({ isSheetVisible = false } = {}) {
  return renderWithStore(
    <Screen footer={<AppText>Footer</AppText>}>
      <Sheet isVisible={isSheetVisible} title="Options" onClose={jest.fn()} />
    </Screen>,
  );
}

it("positions toasts above the screen's footer", async () => {
  await renderScreen();

  await fireEventAsync(screen.getByText('Footer'), 'layout', { nativeEvent: { layout: { height: 76 } } });

  expect(screen.getByTestId('toast-container')).toHaveStyle({ bottom: 76 });
});

it('positions toasts at the top while a sheet is open', async () => {
  await renderScreen({ isSheetVisible: true });

  expect(screen.getByTestId('toast-container')).toHaveStyle({ top: 0 });
});
