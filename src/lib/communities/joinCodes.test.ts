import { buildInvitation, parseJoinCode } from './joinCodes';

it.each([
  'ACDE3467',
  'acde-3467',
  ' AcDe 3467\n',
  'ACDE–3467',
  'AC\u200bDE3467',
  'ＡＣＤＥ３４６７',
  'Code: ACDE-3467.',
])('reads the code in %j', (text) => {
  expect(parseJoinCode(text)).toBe('ACDE3467');
});

it.each(['B Shift', 'CREW 4977'])('reads the code in an invitation to %s', (communityName) => {
  expect(parseJoinCode(buildInvitation(communityName, 'ACDE3467'))).toBe('ACDE3467');
});

it('does not truncate a code that is too long', () => {
  expect(parseJoinCode('ACDE-34679')).toBe('ACDE34679');
});
