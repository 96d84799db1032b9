import { render } from '@testing-library/react-native';

import { pressButton } from '@test/actions/presses';

import { Button } from './Button';

it('calls onPress while it is blocked', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" isBlocked onPress={onPress} />);

  await pressButton('Save');

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('ignores presses while it is loading', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" isLoading onPress={onPress} />);

  await pressButton('Save');

  expect(onPress).not.toHaveBeenCalled();
});
