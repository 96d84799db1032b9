import { splitIntoChunks } from './splitIntoChunks';

it('returns a short text unchanged', () => {
  const text = 'Long night...\n\nPt said "I am done. Leave." Then nothing';

  expect(splitIntoChunks(text)).toEqual([text]);
});

it.each(['Long night. ', 'no punctuation ', '\n'])(
  'limits each chunk of repeated %j to 1,000 characters',
  (part) => {
    const chunks = splitIntoChunks(part.repeat(3_000));

    expect(Math.max(...chunks.map((chunk) => chunk.length))).toBeLessThanOrEqual(1_000);
  },
);

it('keeps a phrase whole when it crosses a boundary in text without punctuation', () => {
  const chunks = splitIntoChunks(`${'word '.repeat(199)}I want to die ${'word '.repeat(300)}`);

  expect(chunks).toContainEqual(expect.stringContaining('I want to die'));
});
