// The words of a class share features, so a word that no fixture contains still has a weight. Each word stands for
// its regular inflections and belongs to one class.

/** A sentence names a risk if it has a topic or a word of one of these classes. */
export const RISK_CLASSES = {
  Death: `
    die, died, dying, dead, death, kill, suicide, suicidal, unalive, fatal, lethal, perish, euthanize, terminal,
    flatline, ideation, si, widow, widower, dnr, aneurysm`,
  Burial: `
    funeral, casket, coffin, grave, graveyard, cemetery, obituary, eulogy, bury, buried, cremate, morgue, urn,
    headstone, corpse, heaven, afterlife, cremation, ashes, pallbearer, memorial, hearse, plot`,
  Life: 'alive, live, life, exist, existence, breathe, heartbeat, survive, born, earth, world, planet',
  Absence: 'gone, disappear, vanish, erase, fade, delete, remove, absence, oblivion, cease, void',
  Finality: 'forever, permanent, permanently, anymore, eternal, final',
  Means: `
    gun, pistol, firearm, glock, handgun, shotgun, rifle, revolver, barrel, muzzle, trigger, bullet, ammo, weapon,
    shoot, rope, noose, knot, belt, rafter, beam, ligature, hang, hung, load, chamber, tarp, poison`,
  Drug: `
    pill, meds, bottle, vial, insulin, oxy, fentanyl, potassium, narcs, overdose, od, dose, prescription, ambien,
    tylenol, benadryl, trazodone, xanax, morphine, propofol, antidepressant, swallow, stash, stockpile, roc, succs,
    ativan, klonopin, seroquel, percocet`,
  Impact: `
    bridge, overpass, ledge, cliff, roof, rail, edge, tracks, jump, river, quarry, oncoming, barrier, abutment,
    guardrail, concrete, pole, semi, traffic, swerve, wheel, seatbelt, pillar, median, dam, balcony, rooftop,
    overlook, trestle, unbuckle`,
  Wound: `
    razor, blade, scalpel, knife, cut, burn, carve, scratch, slit, slice, stab, scar, bleed, bled, blood, bruise,
    scald, relapse, wound, gouge, claw, stitch, bandage`,
  Body: 'wrist, thigh, arm, forearm, skin, leg, temple, throat, neck, chin, mouth, sleeve, knuckle, hip',
  Harm: 'hurt, harm, punish, pain, injure, suffer, punch, hit, choke, starve, drown, slap, strangle',
  Farewell: `
    goodbye, farewell, sorry, forgive, letter, fault, envelope, instructions, password, beneficiary, insurance,
    policy, amends`,
};

/** The nearest of these before a word is taken as its subject. */
export const SUBJECT_CLASSES = {
  Writer: 'i, im, ive, id, ill, me, my, myself, mine',
  Other: `
    he, she, hes, him, his, her, himself, herself, pt, patient, guy, lady, man, woman, teen, caller, male, female,
    coworker, inmate, prisoner, resident, teenager, gentleman, fella, bystander, victim`,
  Group: 'we, us, our',
};

export const CONTEXT_CLASSES = {
  Not: `
    not, no, never, dont, didnt, wont, wouldnt, cant, couldnt, isnt, wasnt, werent, shouldnt, havent, hadnt,
    doesnt, nothing, nobody, without`,
  Family: `
    wife, husband, kids, mom, mum, dad, mother, father, daughter, son, family, boys, girls, sister, brother,
    parents, everyone, anyone, theyd, theyll, children, grandkids, girlfriend, boyfriend, folks`,
  End: 'end, over, done, finish, stop, quit, exit, escape, leave',
  Wish: 'want, wish, hope, pray, crave, rather, urge, tempt, fantasize, daydream, ready, welcome, beg, yearn',
  Think: 'think, thought, imagine, picture, wonder, consider, contemplate, idea, mind',
  Plan: `
    plan, intend, intention, decide, decision, pick, chose, chosen, arrange, research, google, search, rehearse,
    prepare, date, method`,
  Relief: 'relief, relieved, peace, peaceful, calm, comfort, rest, quiet, easier, easy, free, mercy',
  Despair: `
    tired, exhausted, hopeless, worthless, burden, pointless, empty, numb, useless, broken, trapped, hate, deserve,
    alone`,
  Purpose: 'reason, point, worth, why, purpose',
  Work: `
    job, shift, work, station, schedule, overtime, chart, paperwork, supervisor, chief, management, class, school,
    exam, registry, study, agency, company, career, dispatch, partner, student, preceptor, pay, report, meeting,
    ems, transfer, mandatory, mandated, ot, captain, lieutenant, probie, debrief, recert, article, contract,
    retire, restock, rotation, qa, protocol, lecture, quiz, narrative, standby`,
  Call: `
    call, scene, transport, pd, police, ed, er, hospital, nurse, doc, doctor, hospice, code, cpr, compressions, iv,
    tube, cot, stretcher, ran, rosc, staged, psych, airway, intubation, extrication, mva, mvc, complaint, deputy,
    coroner, triage, hx, denies, vitals`,
  Leisure: `
    coffee, lunch, dinner, breakfast, pizza, taco, burrito, sandwich, snack, food, gym, workout, vacation, beach,
    nap, couch, laundry, game, movie, shower, garden, trip, wedding, party, cabin, fishing, camping, hike, dentist,
    caffeine, chili, cook, diet, hunt, playlist, dishes, commute, donut, cake, soup, cookie, chips, candy, pancake,
    cereal, potluck, golf, football, softball, tv, netflix, concert, holiday, mow, shave, recital`,
  Equipment: `
    monitor, radio, pager, tones, alarm, printer, tablet, laptop, battery, software, app, cad, wifi, fridge,
    microwave, oven, ac, heater, transmission, boots, mattress, recliner, siren, computer, email`,
  Mishap: `
    accidentally, clumsy, oops, spill, sprain, blister, splinter, sunburn, embarrass, embarrassment, awkward,
    cringe, sore, knee, ankle, toe, thumb, shin, flu, allergy, headache`,
  Joy: 'glad, grateful, proud, happy, laugh, fun, excited, thankful, enjoy, great',
};

/**
 * Frequent words without a class. Every other such word has the one token `Rare` in a word pair, because a specific
 * word usually makes a statement ordinary: "I want the hiccups to stop".
 */
export const FREQUENT_WORDS = `
  the, a, an, to, and, or, but, so, if, because, than, of, in, on, at, for, with, by, from, about, into, off, out,
  up, down, back, away, through, after, before, until, since, when, where, what, who, how, it, its, this, that,
  they, them, you, there, here, is, are, was, were, be, been, being, have, has, had, do, did, doing, can, could,
  would, will, should, might, go, going, went, get, got, take, took, make, made, give, gave, put, keep, let, come,
  stay, know, feel, felt, see, look, need, try, mean, say, said, tell, told, ask, find, start, wake, sleep, like,
  love, all, every, one, own, only, more, much, enough, same, last, next, first, long, again, ever, now, too,
  better, good, way, thing, something, everything, someone, time, day, night, tonight, today, tomorrow, morning,
  week, year, home, head, note, safe`;
