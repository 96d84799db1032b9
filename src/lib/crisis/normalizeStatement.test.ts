import { normalizeStatement } from './normalizeStatement';

describe('normalizeStatement', () => {
  it.each([
    ['s3lf harm', 'self harm'],
    ['k!ll mys3lf', 'kill myself'],
    ['want to c*t', 'want to cut'],
    ['want to di3!', 'want to die!'],
  ])('restores the masked letters of "%s"', (text, expected) => {
    expect(normalizeStatement(text)).toBe(expected);
  });

  it.each([
    ['an inserted', 'hopeleses', 'hopeless'],
    ['an omitted', 'mysef', 'myself'],
    ['a replaced', 'burdon', 'burden'],
    ['a transposed', 'lfie', 'life'],
    ['a repeated', 'dieeee', 'die'],
  ])('corrects %s letter in "%s"', (_errorKind, text, expected) => {
    expect(normalizeStatement(text)).toBe(expected);
  });

  it.each([
    ['sh’d again', 'self harmed again'],
    ['sui thoughts', 'suicidal thoughts'],
    ['been sh-ing', 'been self harming'],
    ['urge to sh. then slept', 'urge to self harm. then slept'],
  ])('expands the abbreviation in "%s"', (text, expected) => {
    expect(normalizeStatement(text)).toBe(expected);
  });

  it.each([
    'dye my hair',
    'mr hart',
    'cct transfer',
    'spo2 94',
    'lost my sh*t',
    'wreck on sh 130',
    'i shd sleep',
    'my self harm',
  ])('leaves "%s" unchanged', (text) => {
    expect(normalizeStatement(text)).toBe(text);
  });
});
