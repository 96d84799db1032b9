import { getInitial } from './avatars';

it.each([
  ['dana', 'D'],
  ['🚑 Medic 4', 'M'],
  ['e\u0301mile', 'É'],
  ['🚑', undefined],
])('gives %j the initial %j', (name, expected) => {
  expect(getInitial(name)).toBe(expected);
});
