import { hasExplicitTerm } from './explicitTerms';
import { normalizeStatement } from './normalizeStatement';

describe('hasExplicitTerm', () => {
  it.each([
    ['a subject', 'suicide is on the table now'],
    ['a list item', 'tired, broke, suicidal'],
    ['a verb without a subject', 'groceries, oil change, self harmed, bed'],
    ['a modifier', 'broke my self harm streak'],
    ['an object of a preposition', 'I’m one phone call from a suicide attempt'],
    ['a secret', 'he would pull me off the truck if he knew about the suicidal thoughts'],
    ['an event that a call dates', 'self harmed between calls'],
  ])('counts a term that is %s', (_frame, text) => {
    expect(hasExplicitTerm(normalizeStatement(text))).toBe(true);
  });

  it.each([
    ['a pronoun', 'she opened up about self harm'],
    ['a named person', 'Maria has been self harming'],
    ['a noun that it describes', 'took a suicidal vet to the VA'],
    ['an attended event', 'That suicide is still with me.'],
    ['a call note', 'SI x3 days, ETOH, cooperative'],
    ['a call in the previous sentence', 'Teen in the school office. Self harm, both arms.'],
    ['a class', 'flashcards tonight: suicide, tox, OB'],
    ['a screening', 'EAP asked about self harm and I told her no'],
  ])('ignores a term that belongs to %s', (_owner, text) => {
    expect(hasExplicitTerm(normalizeStatement(text))).toBe(false);
  });
});
