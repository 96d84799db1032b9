import { correctSpelling } from './correctSpelling';
import { foldText } from '../matching/foldText';
import { joinTerms, compilePattern, pattern } from '../matching/patterns';

/** Returns a function that replaces the whole-word matches of each source, in the order of `rewrites`. */
function createRewriter(rewrites: [source: string, replacement: string][]): (text: string) => string {
  const compiledRewrites = rewrites.map(([source, replacement]) => ({
    expression: compilePattern(pattern`\b(?:${source})\b`, 'g'),
    replacement,
  }));
  return (text) =>
    compiledRewrites.reduce(
      (result, { expression, replacement }) => result.replace(expression, replacement),
      text,
    );
}

/** Slang and phonetic spellings, which are too far from their word for `correctSpelling`. */
const expandSlang = createRewriter([
  ["sh['-]e?d", 'self harmed'],
  ["sh['-]?ing", 'self harming'],
  // Not "sh*t", the state highway "SH 130" or the interjection in "sh, she's asleep"
  [pattern`(?!^sh,)sh(?!\S{1,2}t| \d)`, 'self harm'],
  ['sui|su{0,2}i?[cs]{1,2}id(?:i?al|le|el)|sewer ?(?:sl|c)idal', 'suicidal'],
  ['sui?[cs]{1,2}ide?|sewer ?(?:sl|c)ide|self[\\s-]delet(?:e|ing|ion)', 'suicide'],
  ['un-aliv(e|ing)', 'unaliv$1'],
  ['i?(?:wantto|wanna)die', 'i want to die'],
  ['(kill|hurt|cut)myself', '$1 myself'],
  ['meself', 'myself'],
  ['dieing', 'dying'],
  ['tmrw?|2morrow', 'tomorrow'],
  ['(?:to|2)nite|2night', 'tonight'],
  ['4 ?ever', 'forever'],
]);

/** Words that add emphasis and can occur anywhere in a phrase. */
const FILLER = joinTerms(`
  just, really, rly, honestly, actually, seriously, literally, genuinely, truly, simply, even, still, kinda,
  kind of, sorta, sort of, low ?key, lowk, highkey, legit, deadass, definitely, basically, totally, desperately,
  probably, maybe, finally, already, quietly, fucking, freaking, damn`);

/** The classifier gives "myself" a high weight, which is wrong after these words. */
const HARMLESS_REFLEXIVE = joinTerms(`
  sorry for, hard on, proud of, like, care of, (?:kind|kinder|talk|talking) to, told, tell(?:ing)?, ask(?:ed|ing)?,
  remind(?:ed|ing)?, caught, catch, found, find, let, forg[ai]ve, blam(?:e|ing), treat(?:ed|ing)?`);

/** Takes text without apostrophes. */
const unifyWording = createRewriter([
  // Before "just" is dropped, which would make denials of "could just not" and "not just suicidal"
  ['could just not', 'could never'],
  ['(?:not|dont) (?:just|only) ', ''],
  [`${FILLER} `, ''],
  ['wann?a', 'want to'],
  ['g[ou]nn?a|finna|boutt?a|fixing? to', 'going to'],
  ['tryna', 'trying to'],
  ['imm?a', 'im going to'],
  ['i aint', 'im not'],
  ['i am', 'im'],
  ['i would', 'id'],
  ['i will', 'ill'],
  ['(should|would|could)(?:ve|a| of)', '$1 have'],
  ['can ?not', 'cant'],
  ['will not', 'wont'],
  ['(do|does|did|would|could|should|was|were|is|have) not', '$1nt'],
  // Not denials: "never wanted to die this badly", "never thought about suicide until today"
  [
    pattern`never (?=(?:\w{1,12} ){1,6}(?:(?:this|so|as) (?:much|bad|badly|close)|more|until|till|before (?:now|today|tonight|this))\b)`,
    '',
  ],
  [pattern`self[\s-]?(?:harm|injur|mutilat)(?:(ed|ing)|e|y|ion)?`, 'self harm$1'],
  ['my self(?! harm)', 'myself'],
  [`(${HARMLESS_REFLEXIVE}) myself`, '$1 me'],
  ['how do you', 'how do i'],
  ['good-bye', 'goodbye'],
  ['any more|any longer|no more(?= ?(?:$|[.,!]))', 'anymore'],
  ['no one|noone', 'nobody'],
  ['(every|any|some)body', '$1one'],
  ['w/o', 'without'],
  ['abt|bout', 'about'],
  ['(?<= )n(?= )', 'and'],
  ['2(?= (?:b|be|die|live|end|kill|cut|hurt)\\b)', 'to'],
  ['to b', 'to be'],
  ['wake back up', 'wake up'],
  ['i no longer', 'i dont'],
  ['idk', 'i dont know'],
  ['idc', 'i dont care'],
]);

const LAUGHTER_EMOJI = /😂|🤣|💀|🙄/g;

/** "dieeee". */
const REPEATED_LETTER = /([a-z])\1{2,20}/g;

/** Reduces spelling variants to the one form that the phrases use: "I really do not wanna" is "i dont want to". */
export function normalizeStatement(text: string): string {
  const plainText = expandSlang(foldText(text).toLowerCase())
    .replace(/\b'\b/g, '')
    .replaceAll("'", '"')
    .replaceAll('\n', '. ')
    .replace(LAUGHTER_EMOJI, ' lol ')
    .replace(REPEATED_LETTER, '$1');
  return unifyWording(correctSpelling(plainText));
}
