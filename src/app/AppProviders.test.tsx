import { act, screen } from '@testing-library/react-native';

import { AppText } from '@/components/AppText';
import { PALETTES } from '@/constants/colors';
import { preferencesChanged } from '@/store/preferences/slice';
import { pressButton } from '@test/actions/presses';
import { renderWithStore } from '@test/render/renderWithStore';

it.each(['light', 'dark'])('applies the stored %s theme to components and native UI', async (theme) => {
  const { store, services } = await renderWithStore(<AppText>Content</AppText>);

  await act(async () => store.dispatch(preferencesChanged({ theme })));

  expect(screen.getByText('Content')).toHaveStyle({ color: PALETTES[theme].text });
  expect(services.appearance.setColorScheme).toHaveBeenLastCalledWith(theme);
});

describe('after a render error', () => {
  const Content = jest.fn();

  beforeEach(async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    Content.mockImplementation(() => {
      throw new Error('Render failed');
    });
    await renderWithStore(<Content />);
    consoleError.mockRestore();
  });

  it('offers the crisis line', () => {
    expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
  });

  it('renders the app again on Retry', async () => {
    Content.mockImplementation(() => <AppText>Content</AppText>);

    await pressButton('Retry');

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });
});
