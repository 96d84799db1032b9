import { renderAsync, screen, userEvent } from '@testing-library/react-native';

import { SwitchRow } from './SwitchRow';

it.each([true, false])('reports the opposite of value=%s when it is pressed', async (value) => {
  const onChange = jest.fn();
  await renderAsync(<SwitchRow title="Mute" value={value} onChange={onChange} />);

  await userEvent.press(screen.getByRole('switch', { name: 'Mute', checked: value }));

  expect(onChange).toHaveBeenCalledWith(!value);
});
