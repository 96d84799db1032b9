import { joinTerms, compilePattern, splitTerms } from '../../matching/patterns';

/**
 * Clinical words that look like names, because they are capitalized or spelled like one.
 * A word listed here is still flagged with a cue ("Mr. Foley") or in a full name ("Lucas Ortiz").
 */
export const CLINICAL_TERMS = [
  // Eponyms
  `achilles, addison, alzheimer, apgar, asperger, babinski, barre, barrett, battle, beck, bell, biot, boerhaave,
  braxton, broca, broselow, brudzinski, brugada, burkitt, charcot, cheyne, chiari, chvostek, colles, cormack,
  crohn, cullen, cushing, danlos, doppler, duchenne, ehlers, epley, epstein, fick, fort, fowler, gehrig,
  glasgow, gleason, pugh, graves, guillain, hashimoto, heimlich, hicks, hodgkin, holter, homan, horner, huntington, kehr,
  kernig, korotkoff, korsakoff, kussmaul, lazarus, lefort, lehane, levine, lewy, lisfranc, ludwig, lund, lyme,
  mallampati, marfan, mcburney, mcroberts, meniere, mobitz, munchausen, osborn, paget, parkinson, parkland,
  prinzmetal, purkinje, raynaud, reye, romberg, rovsing, sellick, sgarbossa, sjogren, starling, stokes,
  takotsubo, torsades, pointes, tourette, trendelenburg, trousseau, valsalva, virchow, wellens, wenckebach,
  wernicke, willebrand, wolff, ashman, bankart, bartholin, behcet, buerger, chagas, coombs, dravet, dressler,
  dupuytren, ebstein, einthoven, eisenmenger, fallot, fontan, fournier, galeazzi, guedel, hirschsprung,
  kaposi, klinefelter, kocher, lachman, lasegue, maisonneuve, meckel, monteggia, moro, nissen, ogilvie,
  peyronie, phalen, pickwickian, quincke, rankin, ranson, rinne, schatzki, seldinger, sengstaken, snellen,
  spurling, tinel, whipple, wilms, zenker`,
  // Equipment and software
  `ace, airtraq, ambu, asherman, aspen, autopulse, bair, bipap, bougie, coban, combitube, dexcom, ducanto, ferno, foley,
  glidescope, gigli, hamilton, hare, hickman, hoyer, huber, hyfin, igel, imagetrend, impella, israeli, kendrick,
  kerlix, king, kling, laerdal, libre, lifepak, littmann, lucas, luer, mac, macintosh, magill, masimo, mcgrath,
  medtronic, miller, omnipod, opticom, pelican, philips, physio, pulsara, pyxis, quikclot, reeves, ringer,
  sager, sam, shiley, stryker, tegaderm, toughbook, venturi, xeroform, yankauer, zoll, corpuls, danner, halligan,
  hurst, leatherman, lifevest, megamover, penrose, purewick, sked, streamlight, trilogy, whelen, zio, alaris, 
  draeger, holmatro, nonin, sapphire`,
  // Brand and street names of drugs
  `abilify, adderall, adenocard, advair, advil, afrin, aleve, allegra, ambien, amidate, ancef, aricept, ativan,
  atrovent, augmentin, bactrim, benadryl, brilinta, bumex, cardene, cardizem, celexa, cialis, cipro, claritin,
  combivent, compazine, contin, cordarone, coreg, coumadin, crestor, cyanokit, cymbalta, decadron, demerol, depakote,
  diastat, dilantin, dilaudid, diprivan, duoneb, effexor, eliquis, entresto, epipen, farxiga, flexeril, flomax,
  geodon, glucagon, haldol, humalog, humira, imodium, januvia, jardiance, keflex, keppra, klonopin, lamictal,
  lantus, lasix, levaquin, levophed, lexapro, lipitor, lopressor, lortab, lovenox, lyrica, medrol, molly,
  motrin, mounjaro, mucinex, narcan, neurontin, nexium, nitrostat, norco, norvasc, novolog, nyquil, ofirmev,
  oxycontin, ozempic, paxil, pepcid, pepto, percocet, phenergan, pitocin, plavix, pradaxa, precedex, prilosec,
  protonix, proventil, prozac, reglan, risperdal, ritalin, rocephin, seroquel, solu, solumedrol, soma, spiriva,
  suboxone, sudafed, symbicort, synthroid, tamiflu, tegretol, topamax, toprol, toradol, trulicity, tums,
  tylenol, valium, ventolin, versed, viagra, vicodin, wegovy, wellbutrin, xanax, xarelto, xopenex, zofran,
  zoloft, zosyn, zyprexa, zyrtec, baqsimi, biktarvy, botox, breo, buspar, chantix, concerta, diovan,
  dramamine, dulcolax, dupixent, enbrel, excedrin, flagyl, flonase, gvoke, imitrex, keytruda, kloxxado, kratom,
  latuda, lunesta, macrobid, miralax, namenda, nayzilam, neosporin, paxlovid, remeron, rexulti, robaxin,
  robitussin, sinemet, sublocade, subutex, tikosyn, tranq, trelegy, tresiba, ultram, unisom, valtoco, vistaril,
  vivitrol, vyvanse, zanaflex, zepbound, zithromax, activase, andexxa, kcentra, praxbind, tnkase`,
  // Shorthand
  `abd, abg, ac, acls, ada, aed, aemt, afib, aflutter, aka, ali, aloc, als, alt, ama, amb, ami, amio, ams, ana,
  ao, aox, asa, ava, avpu, bg, bgl, bicarb, bilat, bls, bp, brady, bvm, cabg, cad, cal, cam, capno, cath, cc,
  chem, chf, cmo, copd, covid, cp, cpap, cpr, cric, crit, ct, cva, dc, defib, dex, dia, diff, dka, dm, dni, dnr,
  doa, dob, doe, dx, ecg, ed, edd, eeg, ekg, ems, emt, ent, epi, er, eta, etoh, ett, eval, fd, fent, fx, gcs,
  geri, gi, gsw, hem, hipaa, htn, hx, icu, ida, ift, ima, io, iv, ivp, jvd, ked, lac, lams, lat, le, les,
  levo, lido, lima, lkw, lle, llq, loc, lr, lue, luq, lvad, lvo, lz, mae, mag, mal, mci, md, med, meds, mi, mia,
  moi, mrn, mva, mvc, nad, nc, neb, neg, neo, nitro, nka, nkda, noi, nok, npa, nrb, nremt, ns, nsr, ntg, ob,
  od, opa, oxy, palp, pcp, pcr, pd, pe, pea, pearl, ped, pedi, peds, peg, peri, perl, perrl, perrla, pet, pmh,
  pms, po, poa, polst, pos, pov, prn, psych, pt, pta, pts, ptsd, ra, resp, rle, rlq, rn, roc, rom, ros, rosc,
  rr, rsi, rue, ruq, rvr, rx, sal, sats, satting, sbp, si, sig, sirs, sl, snf, sob, ssn, stemi, succs, sux, svt,
  sx, sync, sys, sz, tach, tachy, tbi, tele, tia, tib, tko, tod, tq, trach, trop, tx, txa, unk, uri, uti, va,
  vag, vec, vfib, vitals, vt, vtach, wnl`,
  // Latin and other terms that no ending below covers
  `abruptio, agonal, alba, cardia, klebsiella, purpura, spina, aura, aureus, bifida, bigeminy, carina, cava, coli, corona, dura, equina, cauda,
  fentanyl, gravida, gravis, lamina, mellitus, mortis, nare, nares, pectoris, pedis, petechiae, previa, pylori,
  rales, rhonchi, stridor, trismus, vena, vera, ebola, zika, mpox, norovirus, marburg`,
].flatMap(splitTerms);

/** The endings of generic drug names and of medical terms: "metoprolol", "diaphoretic". */
export const CLINICAL_ENDING = compilePattern(
  `...${joinTerms(`
    olol, alol, ilol, pril, sartan, statin, dipine, azole, cillin, mycin, cycline, oxacin, caine, azepam, azolam,
    oxetine, tidine, setron, parin, xaban, formin, gliptin, flozin, glutide, semide, thiazide, [ai]sone, olone,
    codone, phine, oxone, darone, terol, tropium, onium, amine, osine, azine, apine, azem, pentin, profen, ofol,
    adol, idol, idate, racetam, grel, oxin, mab, nib, vir, itis, osis, [ae]sis, emia, emic, pnea, pneic, cardia,
    cardic, cardial, algia, pathy, plegia, ph?asia, phagia, [ao]xia, oxic, uria, otomy, ectomy, ostomy, plasty,
    scopy, graphy, gram, thorax, oma, ictal, [eo]tic, tensive, thermic, lytic, genic, vascular, copal, systole,
    coccus, monas, bacter, idium, ococcal, richia, bacillus, bacterium, virus, myces, monella, gionella`)}$`,
);
