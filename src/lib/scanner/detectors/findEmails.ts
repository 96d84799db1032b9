import { SPELLED_NUMBER } from './numberPatterns';
import { joinAlternatives, joinTerms, pattern } from '../../matching/patterns';
import { captureSpan, createDetector, buildLookbehind } from '../createDetector';

const LOCAL_PART = pattern`\b(?<!\w[.+'%-])\w[\w.+'%-]{0,63}`;
const PROVIDER = joinTerms('g ?mail, yahoo, hotmail, outlook, icloud, aol, proton(?:mail)?, comcast, msn');
const TOP_LEVEL_DOMAIN = joinTerms('com, net, org, edu, gov, mil, info, io, co, us, uk, ca');
const DOT = pattern`(?:\.| dot | ?[[(]dot[\])] ?)`;
const AT = pattern`(?: ?@ ?| at (?:sign )?| ?[[(]at[\])] ?)`;

const DOMAIN = pattern`[\w-]{1,63}(?:\.[\w-]{1,63}){0,4}\.[a-z]{2,24}\b`;

/** "j.smith+ems@example.org". Any word can start one, so the pattern finds the domain and reads backwards. */
const STANDARD = `@${DOMAIN}${buildLookbehind(captureSpan(`${LOCAL_PART}@${DOMAIN}`))}`;

/** Leading letters are initials: "k p reyes". */
const DICTATED_LOCAL_PART = pattern`(?:(?<![\w'])[a-z] ){0,12}${LOCAL_PART}(?: (?:dot|underscore|dash|hyphen) \w{1,30}| \d{1,4}| ${SPELLED_NUMBER}){0,4}`;
/** After a cue, every word up to the "at" is part of the address: "email is big al at...". */
const CUED_LEADING_WORDS = pattern`(?<=\b(?:e-?mail(?: address)?(?: is| was|:)|sen[dt] \w{2,9} to) )(?:[a-z]{1,15} ){1,2}`;
const DICTATED_DOMAIN = joinAlternatives(
  pattern`(?:[a-z]{1,20} (?=[a-z]{1,20} dot))?(?:[\w-]{1,63}${DOT}){1,3}${TOP_LEVEL_DOMAIN}`,
  PROVIDER,
);

/** "john dot smith at example dot com", "jsmith [at] example.com", "jsmith @ gmail". Also read backwards. */
const DICTATED = pattern`\b${joinAlternatives(TOP_LEVEL_DOMAIN, PROVIDER)}\b${buildLookbehind(captureSpan(`(?:${CUED_LEADING_WORDS})?${DICTATED_LOCAL_PART}${AT}${DICTATED_DOMAIN}`))}`;

const SOCIAL_NETWORK = joinTerms(
  'facebook, fb, instagram, insta, ig, tiktok, snap(?:chat)?, twitter, linkedin, venmo',
);

/** A social media account reaches a person as an email address does: "insta is @jsmith", "@j_smith". */
const LABELLED_HANDLE = pattern`\b(?:${SOCIAL_NETWORK}|handle)(?: (?:is|was|as))?[\s:]{1,3}${captureSpan(pattern`@[\w.]{1,29}\w`)}`;
const HANDLE = pattern`@(?<!\w@)[a-z]{1,20}_\w{1,20}`;
const PROFILE_URL = pattern`\b${SOCIAL_NETWORK}\.com/[\w@./-]{0,80}\w`;

export const findEmails = createDetector(
  { prefilter: '@', anywhere: [STANDARD, LABELLED_HANDLE, HANDLE] },
  { prefilter: pattern`\.com/`, anywhere: [PROFILE_URL] },
  { prefilter: pattern`(?:\.|dot\W{1,9})${TOP_LEVEL_DOMAIN}\b|${PROVIDER}`, anywhere: [DICTATED] },
);
