import {
  NO_MEASUREMENT_LABEL_BEHIND,
  NUMBER_END,
  NUMBER_START,
  SPELLED_DIGIT,
  SPELLED_NUMBER,
} from './numberPatterns';
import { joinAlternatives, joinTerms, pattern } from '../../matching/patterns';
import { createDetector, buildLookbehind } from '../createDetector';

const SEPARATOR = pattern`[\s./_·•*-]{0,3}`;
const EXTENSION = pattern`(?:,? ?(?:x|ext\.?|extension) ?\d{1,6}\b)?`;
const AREA_CODE = pattern`(?:\( ?\d{3} ?\)|\d{3}\)?)`;

/** "(555) 201-3344", "+1 555.201.3344 x12", "5552013344". */
const NORTH_AMERICAN = pattern`(?<!\d)(?:(?:\+|00)?1${SEPARATOR})?${AREA_CODE}${SEPARATOR}\d{3}${SEPARATOR}\d\d[\s-]?\d\d(?!\d)${EXTENSION}`;

/** "201-3344", but not round numbers such as "500-1000" or "amio 300 0342". */
const LOCAL = pattern`${NUMBER_START}(?!\d\d0(?:.\d\d[05]0|\s))[2-9]\d\d(?:[.-]|\s(?!\d\d00))\d{4}${NUMBER_END}${EXTENSION}`;

/** "+44 20 7946 0958", "(020) 7946 0958". */
const INTERNATIONAL = pattern`(?:\+(?<!\w\+)|\((?=\d{2,5}\)))\d(?:[\s.()-]{0,2}\d){7,14}${EXTENSION}`;

/** "020 7946 0958", "06 12 34 56 78", but not a list of times such as "0712 0719 0740". */
const WITH_TRUNK_PREFIX = pattern`${NUMBER_START}(?!\d{4}[\s-]\d{4}\b)0\d(?:[\s.-]?\d){8,10}\b`;

const LABEL = joinTerms(`
  (?:tele|cell)?phone, ph, tel, cell, mobile, landline, fax, pager, call ?back, cb, contact, number,
  (?:call|text|reach|reached)(?: (?:her|him|them|me))?(?: (?:at|on))?`);

/** "cell 201 3344", "callback is 555, 201, 3344". */
const LABELLED = pattern`${buildLookbehind(pattern`\b${LABEL}(?: (?:number|no|is|was|at)){0,2}[\s.:#=-]{1,4}`)}${joinAlternatives(pattern`\d{3}, \d{3}, \d{4}`, pattern`(?!\d{4}[\s-]\d{4}\b)\d\d(?:[\s.-]?\d){5,12}`)}${NUMBER_END}`;

const DICTATED_DIGIT = pattern`(?:(?:double|triple) )?${joinAlternatives(SPELLED_DIGIT, pattern`\d`)}\b`;
const DICTATION_PAUSE = pattern`(?:[\s,-]{1,3}| dash )`;

/** "five five five, two oh one, three three four four", "5 5 5 2 0 1 3". */
const DICTATED = pattern`\b${DICTATED_DIGIT}(?:${DICTATION_PAUSE}${DICTATED_DIGIT}){5,40}`;

/** "two oh one thirty-three forty-four". */
const DICTATED_IN_PAIRS = pattern`\b(?:${SPELLED_DIGIT}${DICTATION_PAUSE}){3,12}${SPELLED_NUMBER}(?:${DICTATION_PAUSE}${joinAlternatives(SPELLED_NUMBER, DICTATED_DIGIT)}){1,6}`;

/** A count such as "one two three four five" is how compressions and lifts are called. */
const NOT_COUNTING = pattern`(?!one\W{1,2}two\W{1,2}three\W{1,2}four\W{1,2}five(?!\W{1,2}${SPELLED_DIGIT}))`;

/** "BP 180/110 1420" has the digit groups of a phone number. */
const NOT_BLOOD_PRESSURE = pattern`${NO_MEASUREMENT_LABEL_BEHIND}(?!\d{3}/\d{3}\s|\d{3}\s\d{3}/)`;

export const findPhones = createDetector(
  {
    prefilter: pattern`\d(?:[^a-z\d]{0,5}\d){6}`,
    atNumbers: [LOCAL, WITH_TRUNK_PREFIX, LABELLED],
    anywhere: [{ source: NORTH_AMERICAN, condition: NOT_BLOOD_PRESSURE }, INTERNATIONAL],
  },
  {
    prefilter: pattern`\b${DICTATED_DIGIT}${DICTATION_PAUSE}${DICTATED_DIGIT}`,
    atNumbers: [
      { source: DICTATED, condition: NO_MEASUREMENT_LABEL_BEHIND },
      { source: DICTATED_IN_PAIRS, condition: NOT_COUNTING },
    ],
  },
);
