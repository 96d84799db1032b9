import { splitTerms } from '../../matching/patterns';

/** Grammar words, with the contractions that people type without an apostrophe. */
export const FUNCTION_WORDS = splitTerms(`
  a, about, above, across, after, again, against, ago, all, along, already, also, am, an, and, another, any,
  are, around, as, at, back, be, because, been, before, behind, being, below, between, both, but, by, can, could, did,
  do, does, down, during, each, en, even, every, for, from, had, has, have, he, her, here, him, his, how, i, if,
  in, inside, into, is, it, its, just, may, me, might, more, most, must, my, near, never, no, nor, not, now, of,
  off, on, once, only, onto, or, our, out, outside, over, past, per, she, should, since, so, some, still, than,
  that, the, their, them, then, there, these, they, this, those, through, till, to, too, toward, under, until,
  up, upon, us, very, via, vs, was, we, were, what, when, where, which, while, who, why, will, with, within,
  without, would, yet, you, your, aint, arent, cant, couldnt, didnt, doesnt, dont, hadnt, hasnt, havent, hes,
  im, isnt, ive, shes, shouldnt, thats, theres, theyre, wasnt, werent, weve, whats, wont, wouldnt, youre`);

/** Words that open a sentence directly before its subject, and are no part of a name: "Later Okafor fell". */
export const SENTENCE_OPENERS = splitTerms(`
  today, tonight, yesterday, tomorrow, overnight, later, earlier, soon, next, first, afterward, afterwards,
  meanwhile, sometimes, twice, anyway, however, though, although, unless, maybe, perhaps, poor, old, little,
  think, thought, heard, guess, glad, nurse, medic, partner`);

/** Capitalized or informal words that are not people, and that the generated lexicon lacks. */
export const EVERYDAY_TERMS = [
  // Calendar
  `monday, tuesday, wednesday, thursday, friday, saturday, sunday, mon, tue, tues, wed, thu, thur, thurs, fri,
  sat, sun, january, february, march, april, june, july, august, september, october, november, december, jan,
  feb, mar, apr, jun, jul, aug, sep, sept, oct, nov, dec, christmas, xmas, thanksgiving, halloween, easter, eve,
  hanukkah, ramadan, diwali, passover, valentine`,
  // Titles and forms of address
  `mr, mrs, ms, mx, miss, dr, doc, sgt, lt, capt, cap, chief, jr, sr, sir, maam, mom, dad, mama, momma, papa,
  ma, pa, nana, nonna, oma, opa, abuela, abuelo, grandma, grandpa, granny, gramps, meemaw, mamaw, papaw, baby,
  buddy, guy, junior, unknown`,
  // Faiths, peoples and regions
  `god, jesus, christ, lord, allah, bible, christian, catholic, baptist, methodist, lutheran, presbyterian,
  adventist, mormon, jehovah, muslim, jewish, hindu, buddhist, sikh, amish, heaven, santa, america, american,
  african, asian, caucasian, hispanic, latino, latina, european, mexican, canadian, british, irish, indian,
  haitian, creole, cuban, filipino, tagalog, cantonese, mandarin, farsi, hmong, navajo, midwest, england,
  london, paris, vegas, angeles, dakota, georgia, virginia, dallas, atlantic, pacific, swiss, mediterranean, sinai`,
  // Shops, products and vehicles
  `walmart, walgreens, costco, kroger, aldi, publix, safeway, lowes, wawa, sheetz, starbucks, dunkin, mcdonald,
  mcdonalds, wendys, arby, arbys, dennys, applebee, chipotle, gatorade, pedialyte, pepsi, redbull, celsius,
  oreo, cheerios, doritos, lego, tupperware, velcro, sharpie, kleenex, lysol, purell, vicks, uber, lyft,
  doordash, google, facebook, facetime, instagram, tiktok, youtube, netflix, spotify, reddit, disney, xbox,
  playstation, nintendo, iphone, ipad, fitbit, garmin, alexa, siri, bluetooth, wifi, chevy, ford, harley,
  davidson, camry, corolla, prius, silverado, tahoe, yamaha, kawasaki, deere, elmo, bluey, spiderman, batman,
  teddy, tailboard, microsoft, meta, benz, mayo, kaiser, carhartt, crocs, hoka, yeti, keurig, folgers, panera,
  popeyes, hardees, culvers, whataburger, wegmans, meijer, menards, peloton, roomba, venmo, kronos, zyn,
  hershey, reeses, twix, funyuns, cheetos, nutella, marlboro, dewalt, stihl, ryobi, makita, kubota, polaris,
  peterbilt, kenworth, freightliner, kevlar, nomex, gerber, pavlov, maslow, freud, darwin`,
  // Languages
  `amharic, arabic, bengali, burmese, dari, gujarati, khmer, nepali, pashto, punjabi, somali, swahili, tamil,
  tigrinya, urdu, yiddish`,
  // Animal breeds
  'akita, angus, doberman, hereford, holstein, labrador, malinois, pomeranian, rottweiler, shih, tzu, yorkie',
  // Loanwords
  'au, lait, deja, vu, faux, pas, carte, bono, vivant, gracias, hola, dolor, ayuda, queso, asada, carne',
  // Radio alphabet
  'alpha, bravo, charlie, delta, echo, omega',
  // Informal spellings
  `ok, lol, lmao, omg, idk, tbh, imo, btw, smh, wtf, fml, ngl, tho, thru, bc, cuz, til, ya, yall, yo, yom, yof,
  nah, meh, ugh, haha, hmm, um, ish, dang, bro, kiddo, gonna, wanna, gotta, kinda, sorta, dunno, prolly, approx,
  appt, avg, etc, est, min, mins, max, sec, hr, hrs, mo, mos, wk, wks, yr, yrs, lb, lbs, ave, blvd, rd, st, hwy,
  dept, info, admin, pre, non, neuro, vape, hazmat, enroute, onscene, rehab, debrief, probie, resus, prehospital`,
].flatMap(splitTerms);

/** Short forms of given names that are also words. Birth records hold the full forms. */
export const NICKNAMES = splitTerms(`
  art, barb, bev, bubba, bud, chip, cliff, deb, dot, jen, jenn, kat, marge, mitch, norm, rich, rob, rod, steph,
  trish, vic, walt`);

/** Lower-case parts of a surname: "de la Cruz", "van der Berg", "bin Rashid". */
export const NAME_PARTICLES = splitTerms(
  'abu, al, bin, bint, da, das, de, del, della, den, der, di, dos, du, el, ibn, la, las, le, los, mac, mc, ni, st, ter, van, von',
);
