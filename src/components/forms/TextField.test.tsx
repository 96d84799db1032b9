import { renderAsync, screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions/presses';

import { TextField } from './TextField';

it('keeps text beyond the limit and states the excess', async () => {
  const value = 'a'.repeat(2003);

  await renderAsync(<TextField label="Note" value={value} characterLimit={2000} />);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue(value);
  expect(screen.getByText("That's 3 over the limit of 2,000 characters.")).toBeOnTheScreen();
});

it('counts a surrogate pair as one character', async () => {
  await renderAsync(<TextField label="Note" value="🚑🚑" characterLimit={2} />);

  expect(screen.queryByRole('alert')).toBeNull();
});

it('masks a password', async () => {
  await renderAsync(<TextField label="Password" value="secret" isPassword />);

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
});

it('reveals a password on request', async () => {
  await renderAsync(<TextField label="Password" value="secret" isPassword />);

  await pressButton('Show characters');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
