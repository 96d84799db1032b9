import { joinAlternatives, joinTerms, pattern } from '../../matching/patterns';

// Pattern sources for things that are named after a person.

/** Follows an eponym with or without a possessive: "Todd's paralysis". */
const CONDITION_NOUN = joinTerms(`
  signs?, syndrome, disease, triad, palsy, paralysis, paresis, phenomenon, reflex, law, lymphoma, sarcoma,
  angina, esophagus, criteria, maneuver, anatomy, gangrene, chorea, ataxia, aphasia, dystrophy, contracture,
  neuroma, diverticulum, encephalopathy, thyroiditis, malformation, anomaly, equation, razor, pouch`);

/** Follows an eponym only without a possessive: "Thomas splint", but not "Thomas's splint". */
const DEVICE_NOUN = joinTerms(`
  position, formula, method, technique, procedure, fracture, fx, tear, ulcer, cyst, lesion, deformity, nodes?,
  waves?, respirations, splint, collar, brace, catheter, cath, tube, drain, shunt, pouch, rods?, blade,
  forceps, clamps?, needle, airway, lens, valve, lift, basket, strap, days?, shift, schedule, act, study,
  trial, stage, class, type, grade, acid, virus, infection, effect, principle, mask, holder, pump, tool,
  cutters, spreaders, vent, ventilator, stretcher, tourniquet, dressing, bandage, binder, sling, suction,
  scissors, spots, skin type`);

/** Follows a single name or a full one: "Allen wrench", "Johnny Cash song". */
export const EVERYDAY_NAMESAKE_NOUN = joinTerms(`
  wrench, screwdriver, screws?, jars?, pins?, knot, bush(?:es)?, trees?, hedge, singers?, crackers?, salad,
  sandwich, sauce, tea, ale, whiskey, vodka, movies?, songs?, album, concert, playlist, podcast, novel,
  costume, jersey, stickers?, reruns?, grill, cup, bar, thermos, chainsaw, mower, hoodie, sprinter`);

/** "Yale swallow screen", "Wells score". */
const ASSESSMENT = pattern`(?:${joinTerms(`
  stroke, swallow, coma, ankle, knee, head, c-spine, trauma, falls?, pain, faces, risk, sedation, agitation,
  depression, suicide, severity, burn, syncope`)} ){0,2}${joinTerms(`
  test, score, scale, rules?, protocol, screen, index, classification, inventory, questionnaire`)}`;

export const CLINICAL_NAMESAKE_NOUN = joinAlternatives(
  pattern`(?:'?s|')? ${CONDITION_NOUN}`,
  pattern` ${joinAlternatives(DEVICE_NOUN, ASSESSMENT)}`,
  pattern`'s (?:positive|negative)(?! for)`,
  pattern`(?<=\b(?:positive|negative|pos|neg) [a-z]{3,15})'s`,
  pattern` \d{1,4} ?(?:mg|mcg)`,
);

/** Eponyms of several words, which medics use without a noun and with or without hyphens. */
export const COMPOUND_EPONYM = joinTerms(`
  stevens? johnson, mallory weiss, salter harris, epstein barr, lund browder, lund and browder, le fort,
  lou gehrig, gr[ae]y turner, jackson pratt, swan ganz, wong baker, osgood schlatter, creutzfeldt jakob,
  brown sequard, arnold chiari, budd chiari, dandy walker, prader willi, lennox gastaut, ramsay hunt,
  hunt hess, hunt and hess, miller fisher, marie tooth, charcot marie, stokes adams, adams stokes,
  frank starling, monroe? kellie, dix hallpike, hill sachs, lambert eaton, sturge weber, zollinger ellison,
  jarisch herxheimer, austin flint, argyll robertson, marcus gunn, kubler ross, dunning kruger, myers briggs,
  von willebrand, de winter, de quervain, roux en, passy muir, bair hugger, lewis lead, kerley b\\b,
  weber [abc]\\b, tay sachs, tommy john, miami j\\b, rancho los, wolff? parkinson`).replaceAll(
  ' ',
  pattern`[\s-]`,
);

/** "circle of Willis", and the last name of "Hunt and Hess". */
const TRAILING_EPONYM = pattern`(?<=\b${joinTerms(
  'angle, bundle, circle, foramen, ligament, loop, pouch, sphincter, tetralogy, triangle',
)} of )|(?<=hunt and )hess|(?<=lund and )browder`;

const BRAND_OR_CHARACTER = joinTerms(`
  jack daniel, jim beam, johnnie walker, jose cuervo, (?<=captain )morgan, tito'?s, bud light, miller lite,
  sam adams, arnold palmer, earl grey, (?<=dr\\.? )pepper, jimmy john, jimmy dean, papa john, tim horton,
  (?<=trader )joe, (?<=jersey )mike, (?<=little )(?:debbie|caesar), (?<=slim )jim, bob evans, carl'?s jr,
  (?<=(?:at|from|to|got|ate) )(?:wendy|denny|casey)'s, ben (?:and|&) jerry, sam'?s club, john deere,
  doc marten, johns hopkins, mickey mouse, peppa, harry potter, taylor swift, betty crocker,
  (?<=judge )judy, florence nightingale, (?<=(?:rescue|resusci) )ann`);

const IDIOM = joinTerms(`
  (?:john|jane) doe\\b, charl(?:ey|ie) horse, adam'?s apple, (?<=(?:hail|bloody) )mary, (?<=good )samaritan,
  (?<=poison )ivy, (?<=(?:cup of|sloppy|average) )joe, (?<=lazy )susan, (?<=peeping )tom, (?<=porta[\\s-])john,
  (?<=whom it )may, sally port, jerry[\\s-](?:can|rig), murphy bed, phillips head, billy club, jean jacket,
  roger that, jimmy (?:the|a|it|open)\\b, (?<=for )pete'?s sake, debbie downer, (?<=negative )nancy,
  (?<=nervous )nell, (?<=chatty )cathy, johnny on the spot, patty melt, amber alert, daisy[\\s-]chain`);

const TERRAIN = joinTerms(
  'ground, soil, beach, bank, shore, shoulder, road, trail, slope, hill, field, lot, floor, bottom',
);

/** Given names that are also colors, textures or drinks, before a word that shows this meaning. */
const DESCRIPTION = joinTerms(`
  (?:ruby|heather|scarlett?|violet|jade|sandy|hazel) (?:red|gr[ae]y|green|blond|brown|colou?red|eyes|hair|fever),
  (?:sandy|misty) (?:${TERRAIN}|morning|night|rain|weather|boots|feet),
  (?:brandy|sherry) (?:bottle|glass|on (?:his|her) breath)`);

/** Whole phrases that are spelled like a person. */
export const FIXED_PHRASE = joinAlternatives(
  COMPOUND_EPONYM,
  TRAILING_EPONYM,
  BRAND_OR_CHARACTER,
  IDIOM,
  DESCRIPTION,
);
