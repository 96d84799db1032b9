// The words of a class share features, so a word that no fixture contains still has a weight. Each word stands for
// its regular inflections and belongs to one class.

/** A sentence names a risk if it has a topic or a word of one of these classes. */
export const RISK_CLASSES = {
  Death: `
    die, died, dying, dead, death, kill, suicide, suicidal, unalive, fatal, lethal, perish, euthanize, terminal,
    flatline, ideation, si, widow`,
  Burial: `
    funeral, casket, coffin, grave, graveyard, cemetery, obituary, eulogy, bury, buried, cremate, morgue, urn,
    headstone, corpse, heaven, afterlife`,
  Life: 'alive, live, life, exist, existence, breathe, heartbeat, survive, born, earth, world, planet',
  Absence: 'gone, disappear, vanish, erase, fade, delete, remove, absence, oblivion, cease, void',
  Finality: 'forever, permanent, permanently, anymore, eternal, final',
  Means: `
    gun, pistol, firearm, glock, handgun, shotgun, rifle, revolver, barrel, muzzle, trigger, bullet, ammo, weapon,
    shoot, rope, noose, knot, belt, rafter, beam, ligature, hang, hung`,
  Drug: `
    pill, meds, bottle, vial, insulin, oxy, fentanyl, potassium, narcs, overdose, od, dose, prescription, ambien,
    tylenol, benadryl, trazodone, xanax, morphine, propofol, antidepressant, swallow, stash, stockpile`,
  Impact: `
    bridge, overpass, ledge, cliff, roof, rail, edge, tracks, jump, river, quarry, oncoming, barrier, abutment,
    guardrail, concrete, pole, semi, traffic, swerve, wheel, seatbelt`,
  Wound: `
    razor, blade, scalpel, knife, cut, burn, carve, scratch, slit, slice, stab, scar, bleed, bled, blood, bruise,
    scald, relapse`,
  Body: 'wrist, thigh, arm, forearm, skin, leg, temple, throat, neck, chin, mouth, sleeve, knuckle',
  Harm: 'hurt, harm, punish, pain, injure, suffer, punch, hit, choke, starve, drown',
  Farewell: `
    goodbye, farewell, sorry, forgive, letter, fault, envelope, instructions, password, beneficiary, insurance,
    policy`,
};

/** The nearest of these before a word is taken as its subject. */
export const SUBJECT_CLASSES = {
  Writer: 'i, im, ive, id, ill, me, my, myself, mine',
  Other: `
    he, she, hes, shes, him, his, her, himself, herself, pt, patient, guy, lady, man, woman, teen, caller, male,
    female, coworker, inmate`,
  Group: 'we, us, our',
};

export const CONTEXT_CLASSES = {
  Not: `
    not, no, never, dont, didnt, wont, wouldnt, cant, couldnt, isnt, wasnt, werent, shouldnt, havent, hadnt,
    doesnt, nothing, nobody, without`,
  Family: `
    wife, husband, kids, mom, mum, dad, mother, father, daughter, son, family, boys, girls, sister, brother,
    parents, everyone, anyone, theyd, theyll`,
  End: 'end, over, done, finish, stop, quit, exit, escape, leave',
  Wish: 'want, wish, hope, pray, crave, rather, urge, tempt, fantasize, daydream, ready, welcome',
  Think: 'think, thought, imagine, picture, wonder, consider, contemplate, idea, mind',
  Plan: `
    plan, intend, intention, decide, decision, pick, chose, chosen, arrange, research, google, search, rehearse,
    prepare, date, method`,
  Relief: 'relief, relieved, peace, peaceful, calm, comfort, rest, quiet, easier, easy, free, mercy',
  Despair: `
    tired, exhausted, hopeless, worthless, burden, pointless, empty, numb, useless, broken, trapped, hate,
    deserve, alone`,
  Purpose: 'reason, point, worth, why, purpose',
  Work: `
    job, shift, work, station, schedule, overtime, chart, paperwork, supervisor, chief, management, class,
    school, exam, registry, study, agency, company, career, dispatch, partner, student, preceptor, pay, report,
    meeting, ems, transfer, mandatory, mandated`,
  Call: `
    call, scene, transport, pd, police, ed, er, hospital, nurse, doc, doctor, hospice, code, cpr, compressions,
    iv, tube, cot, stretcher, ran, rosc`,
  Leisure: `
    coffee, lunch, dinner, breakfast, pizza, taco, burrito, sandwich, snack, food, gym, workout, vacation, beach,
    nap, couch, laundry, game, movie, shower, garden, trip, wedding, party, cabin, fishing, camping, hike, dentist`,
  Joy: 'glad, grateful, proud, happy, laugh, fun, excited, thankful, enjoy, great',
};
