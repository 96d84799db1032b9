import { foldText } from '../matching/foldText';
import { joinTerms, compilePattern, pattern } from '../matching/patterns';

/** Words that add emphasis and can occur anywhere in a phrase. */
const FILLER = joinTerms(`
  just, really, honestly, actually, seriously, literally, genuinely, truly, simply, even, still, kinda, kind of,
  sorta, sort of, lowkey, probably, maybe, finally, already, quietly, fucking, freaking, damn`);

/** Applied in order, to text without apostrophes. */
const REWRITES = [
  // Before "just" is dropped, which would make "could just not" a denial
  ['could just not', 'could never'],
  [`${FILLER} `, ''],
  ['wann?a', 'want to'],
  ['gonna|finna|fixing to', 'going to'],
  ['imm?a', 'im going to'],
  ['i aint', 'im not'],
  ['i am', 'im'],
  ['i would', 'id'],
  ['i will', 'ill'],
  ['can ?not', 'cant'],
  ['will not', 'wont'],
  ['(do|does|did|would|could|should|was|were|is|have) not', '$1nt'],
  ['my self|myslef|mysef|meself', 'myself'],
  ['any more|any longer|no more(?= ?(?:$|[.,!]))', 'anymore'],
  ['no one|noone', 'nobody'],
  ['(every|any|some)body', '$1one'],
  ['w/o', 'without'],
  ['abt', 'about'],
  ['want 2', 'want to'],
  ['to b', 'to be'],
  ['i no longer', 'i dont'],
  ['idk', 'i dont know'],
  ['idc', 'i dont care'],
  ['(think|end|kill|hurt|cutt|liv|be)in', '$1ing'],
  // Misspellings, and the spellings that people use to evade content filters
  ['k[i1!*][l1]{1,3}(ing|ed)?', 'kill$1'],
  ['d[1!*]e', 'die'],
  ['s[u*]{0,2}[i1!*]?[cs]{1,2}[i1!*]d(?:al|le|el)', 'suicidal'],
  ['s[u*][i1!*]?[cs]{1,2}[i1!*]de?|sewer ?slide|self[\\s-]delet(?:e|ion)', 'suicide'],
  ['sewer ?slidal', 'suicidal'],
  ['un-aliv(e|ing)', 'unaliv$1'],
].map(([source, replacement = '']) => ({
  expression: compilePattern(pattern`\b(?:${source})\b`, 'g'),
  replacement,
}));

/** Reduces spelling variants to the one form that the phrases use: "I really do not wanna" is "i dont want to". */
export function normalizeStatement(text: string): string {
  const plainText = foldText(text)
    .toLowerCase()
    .replace(/\b'\b/g, '')
    .replaceAll("'", '"')
    .replaceAll('\n', '. ');
  return REWRITES.reduce(
    (result, { expression, replacement }) => result.replace(expression, replacement),
    plainText,
  );
}
