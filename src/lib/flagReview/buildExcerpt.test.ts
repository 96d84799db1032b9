import { buildExcerpt } from './buildExcerpt';

/** Flags each `X` in text, and marks it with brackets in the result. */
function formatExcerpt(text) {
  const spans = [...text.matchAll(/X/g)].map(({ index }) => ({ start: index, end: index + 1, kind: 'name' }));
  return buildExcerpt(text, spans)
    .map((segment) => (segment.isFlagged ? `[${segment.text}]` : segment.text))
    .join('');
}

it('keeps a short text whole', () => {
  expect(formatExcerpt('pt X X. Glad we went.')).toBe('pt [X] [X]. Glad we went.');
});

it('keeps only the words near each span of a long text', () => {
  const words = 'a b c d e f g h i j k l m n o p';

  const excerpt = formatExcerpt(`${words} X ${words} X ${words}`);

  expect(excerpt).toBe('… k l m n o p [X] a b c d e f … k l m n o p [X] a b c d e f …');
});
