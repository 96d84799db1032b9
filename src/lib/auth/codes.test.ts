import { normalizeResetCode, parseCodeInput } from './codes';

it.each([
  ['removes spaces and dashes', ' 482-91 5\n', '', '482915'],
  ['converts full-width digits', '４８２９１５', '', '482915'],
  ['takes the code from a pasted sentence', '482915 It expires in 10 minutes.', '', '482915'],
  ['starts again when a digit follows a full code', '4829157', '482915', '7'],
  ['replaces a partial code with a pasted one', '12482915', '12', '482915'],
  ['deletes the last digit', '48291', '482915', '48291'],
])('parseCodeInput %s', (_title, text, previousCode, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});

it('normalizeResetCode ignores case and separators', () => {
  expect(normalizeResetCode(' abcde-23456 ')).toBe('ABCDE23456');
});
