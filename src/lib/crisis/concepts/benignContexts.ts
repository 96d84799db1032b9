import { joinTerms } from '../../matching/patterns';

// Words that give a topic in the same sentence an ordinary explanation.

export const CALL = joinTerms(`
  pts?, patients?, caller, bystanders?, dispatch(?:ed)?, transport(?:ed)?, transfer, pd, police, staged,
  psych, hospice, code, cpr, airway, tube, intubation, iv, extrication, mv[ac],
  the (?:wreck|crash|scene|call), that call, notifications?, complaint`);

export const THIRD_PARTY = joinTerms(
  's?hes?, his, her, him, we, us, guy, lady, (?:wo)?man, teen, student, another',
);

export const HUMOR = joinTerms('lol, lmao, haha, jk, apparently');

/** The answer to a screening question: "she asked about self-harm and I could say no". */
export const NEGATIVE_ANSWER = joinTerms(
  '(?:say|said|answer|answered) (?:no|none), nope, negative, denie[sd], im safe',
);

export const WORK = joinTerms(`
  job, career, ems, agency, company, station, schedule, overtime, ot, mandat\\w{1,5}, paperwork,
  chart(?:s|ing)?, reports?, log, supervisor, captain, chief, lieutenant, preceptor, probie, meeting,
  debrief, training, class, school, exam, recert, article, pension, pay, contract, quitting,
  retir(?:e|ed|ing), restock(?:ed)?, stretcher, cot, monitor, radio, pager, tones?`);

export const DAILY_LIFE = joinTerms(`
  coffee, caffeine, breakfast, lunch, food, snacks?, pizza, tacos?, chili, sandwich, cooking, diet, pounds,
  gym, workout, (?<!not (?:like )?a )vacation, wedding, party, trip, beach, cabin, camping, fishing,
  hunting, range, hike, movie, game, playlist, laundry, dishes, fix(?:ed|ing), leak(?:s|ing)?,
  shav(?:e|ed|ing), commute, moving, nap, alarm, knee, allergy, refill, embarrass\\w{0,4}, grateful,
  thankful, glad, happy, lucky to, excited, proud, fun, love (?:being|living|this)`);
