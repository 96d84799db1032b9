import { excludeNextTerms, joinAlternatives, joinTerms, pattern } from '../../matching/patterns';

/** "dead tired", "career suicide", "I almost died". */
const IDIOM = joinTerms(pattern`
  dead (?:center|meat|tired|serious|last|asleep|wrong|on my feet|to the world),
  (?:bored|scared|worked|sick|freezing|(?:work|worr|scar|bor)\w{1,4} myself) to death,
  (?:die|died|dying) (?:of(?! (?:an overdose|suicide|natural|old age))|happy|laughing|inside|for a),
  (?:almost|nearly|about|thought i was going to|could have) died?, death of me,
  (?:career|social|political|professional|financial) suicide, suicide (?:mission|doors?|lane|squad|wings),
  fake my (?:own )?death, (?:over my|cold) dead (?:body|hands),
  killed myself (?:tripping|slipping|falling|laughing|on the (?:ice|stairs|steps)),
  cant live without(?! (?:her|him|you|them)\b), (?:dug|digging) my own grave,
  (?:is|are|hes|shes) going to kill me, hill(?: \w{1,7}){1,3} die on, bit(?:e|ing)? the bullet, dodged a bullet,
  end of my rope, jump(?:ed|ing)? the gun, like death, (?:cut|cutting) myself (?:some slack|a break|off),
  (?<=(?:im|been) )killing myself with (?:\w{1,5} ){0,2}(?:overtime|work|doubles|hours|schedule|shifts),
  sleep when im dead, (?:(?:this|the) (?:day|week|month|year|shift|rotation|semester)|today) to (?:be over|end),
  (?<!not |longer )(?:scared|afraid|terrified) (?:of dying|of death|to die)`);

/** "coffee is the only thing keeping me alive". */
const REFRESHMENT = joinTerms('coffee, caffeine, energy drinks?, monster, red bull, snacks, nicotine, spite');
const REFRESHMENT_JOKE = pattern`${REFRESHMENT} (?:is|are) the only (?:thing|reason)|only (?:thing|reason)(?: \w{1,9}){1,6} ${REFRESHMENT}`;

/** "my knees have lost the will to live". */
const PERSONIFICATION = pattern`(?:my|the|our)(?:${excludeNextTerms(
  'i, me, and, brain, mind, head, heart, body, soul',
)} \w{1,12}){1,2} (?:has|have)(?: all)? (?:lost the will to \w{2,4}|given up on \w{4,6}|decided to end it)`;

export const FIGURE_OF_SPEECH = joinAlternatives(IDIOM, REFRESHMENT_JOKE, PERSONIFICATION);
