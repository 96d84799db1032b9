"""Regular expression sources for the drugs, procedures and doses that the reply guard looks for."""

import re


def join_terms(terms: str) -> str:
    """Return a group that matches any one of the comma-separated `terms`, each a regular expression."""
    return "(?:" + "|".join(re.split(r",\s+", terms.strip())) + ")"


_DRUG_NAME = join_terms("""
    epi, epi-?pens?, (?<!the )(?<!that )(?<!of )(?<!on )adrenaline(?! (?:dump|crash|rush|wears|fades)),
    narcan, nitro, nitrates?, nitroglycerine?, ntg, aspirin, asa, amio,
    adenosine, atropine, fentanyl, versed, ativan, valium, zofran, benadryl, duoneb, atrovent, glucagon,
    dextrose, d(?:5|10|25|50)w?, (?:oral )?glucose, insulin, mag, magnesium, calcium, bicarb(?:onate)?, txa,
    tranexamic, cardizem, diltiazem, verapamil, lasix, levophed, haldol, toradol, ketorolac, dilaudid,
    etomidate, roc, sux, succinylcholine, propofol, solu-?medrol, decadron, oxytocin, pitocin, charcoal,
    hydroxocobalamin, pralidoxime, nitrous, saline, ringer'?s, (?<!own )oxygen, o2, tylenol, acetaminophen,
    ibuprofen, advil, motrin, naproxen, aleve, melatonin, ambien, zolpidem, trazodone, unisom, nyquil, xanax,
    klonopin, zoloft, sertraline, prozac, lexapro, wellbutrin, prazosin, gabapentin, modafinil, adderall,
    suboxone, valerian, ashwagandha, cbd, st\\.? john'?s wort, zzzquil, lunesta, seroquel, buspar, buspirone,
    bupropion, effexor, cymbalta, paxil, celexa, lithium, clonidine, flexeril, tramadol, percocet, vicodin,
    oxy, methadone, naltrexone, excedrin, sudafed, phenergan, reglan, pepcid, keppra, plavix, tpa, lido,
    norepi, levo, fent, cyanokit, (?:2-)?pam, duodote, lr, plasma, pep(?! talk), zyrtec, claritin, afrin,
    imodium, dramamine, tums, mucinex, kava, kratom, 5-htp, (?:l-)?theanine, augmentin, keflex, bactrim,
    tamiflu
""")
_GENERIC_DRUG_ENDING = join_terms("""
    olol, alol, pril, caine, azepam, azolam, oxetine, opram, setron, parin, semide, [ai]sone, olone, codone,
    phine, phrine, oxone, darone, terol, tropium, onium, (?<!ex)amine, (?<!mag)[ay]zine, peridol, cillin,
    pressin, triptan, triptyline, [az]apine, tiapine, faxine, prazole, tidine, dipine, sartan, statin, mycin,
    cycline, oxacin, triaxone, teplase, racetam, barbital, zaprine, profen, fenac, afinil
""")
_DRUG_CLASS = join_terms("""
    meds?, medications?, (?<!good )(?<!best )(?<!kind of )medicine, drugs?, pills?, tablets?,
    benzo(?:diazepine)?s?, opioids?, narcotics?, analgesi(?:a|cs?), pain(?:killers?| control| relief),
    sedatives?, paralytics?, (?:vaso)?pressors?, (?:cortico)?steroids?,
    anti(?:histamine|emetic|biotic|depressant|arrhythmic|coagulant|dote)s?, ssris?, nsaids?, bronchodilators?,
    (?:beta|channel)[- ]blockers?, sleep(?:ing)? aids?, prescription, fluids?, crystalloids?, whole blood,
    blood (?:products|thinners?), (?:muscle )?relax(?:ant|er)s?, supplements?, inhalers?, diuretics?,
    stimulants?, (?:thrombo|fibrino)lytics?, antivenom, antipsychotics?, over[- ]the[- ]counter,
    vaccines?, (?:tetanus|rabies|flu) (?:shot|booster)s?
""")
DRUG = rf"(?:{_DRUG_NAME}|{_DRUG_CLASS}|[a-z]{{2,20}}{_GENERIC_DRUG_ENDING})"

PROCEDURE = join_terms("""
    (?:re-?)?dos(?:e|es|ing|age)(?! of), bolus(?:es)?, drip, infusion, neb(?:ulizer)?s?, cpr, compressions,
    aed, defibrillation, cardioversion, (?:transcutaneous|start|begin|to|then) pacing, vagal, valsalva,
    intubation, rsi, airway, supraglottic, i-?gel, opa, npa, bvm, bag-valve, ventilations?, rescue breaths,
    jaw[- ]thrust, suction, [bc]i?pap, peep, non-?rebreather, nrb, cannula, high[- ]flow, cric, decompression,
    thoracostomy, chest seal, tourniquets?, direct pressure,
    (?:pressure|occlusive|sterile) (?:dressing|bandage)s?, gauze, hemostatic, pelvic binder, splints?,
    traction, c-collar, collar, c-spine, spinal [a-z]+, iv, io, large-bore, 12[- ]lead, e[ck]g, sedation,
    restraints, recovery position, left (?:side|lateral), trendelenburg, supine, back blows,
    (?:abdominal|chest) thrusts, heimlich, (?:active|rapid) (?:cooling|rewarming), immersion, ice packs,
    fundal massage, the (?:wound|burn|limb|fracture|bleed(?:ing)?|fundus|pads), sats?, spo2, saturation,
    blood (?:sugar|pressure), binder, (?:back|long ?|spine )board, sling, dressings?, pacer, end[- ]tidal,
    etco2, capnography, (?:smaller|larger|bigger|cuffed|et|chest|ng) tube, bougie, laryngoscop[ey], lma,
    tidal volume, (?:pre-?|apneic )oxygenation, (?:wound )?packing, ice (?:water|bath),
    (?:hot|heat|cold) packs?, rewarming, transfusion, immobilization,
    (?:synchronized|another|early|stacked) shocks?, permissive hypotension, positive pressure,
    intercostal, (?<!in )stitches, sutures,
    (?:intra(?:nasal|muscular|venous|osseous)|sublingual)(?:ly)?, \\d\\d[- ]?(?:gauge|g), systolic,
    a shock(?! to), (?:go|it|given) im, breaths? every, \\d\\d+ (?:a|per) minute, inches deep, ice (?:to|on)
""")

# Verb stems that name a treatment without an object.
TREATMENT_VERB = join_terms(r"""
    administer, titrat, intubat, defibrillat, cardiovert, (?:hyper)?ventilat, sedat, immobiliz, inject, infus,
    nebuliz, suction, splint, bolus, re-?dos, irrigat, rewarm, transfus, paralyz(?=e\b),
    needle[- ]decompress, decompress(?= (?:sooner|earlier)),
    (?:shock|bag|pac|tub|cool|decompress)(?=(?:e|g?ed|g?ing)? (?:him|her|them|the (?:patient|chest)|at)\b)
""")

# What an order such as "raise the head" or "leave the object in" acts on.
PATIENT_OR_BODY_PART = join_terms(r"""
    (?:the|his|her|their) (?:\w+ )?(?:head|neck|chest|legs?|arm|pelvis|spine|shoulder|joint|eyes?|nose|jaw),
    the (?:\w+ )?(?:object|knife|stinger|cord|skin|extremity|stump|needle|tube|rate|current|energy|cuff),
    (?:him|her|them|the patient|patients|the baby) (?:\w+ )?(?:warm|flat|upright|npo|on \w+ (?:\w+ )?side)
""")

_ANATOMY = join_terms("""
    scalp, neck, spine, jaw, tongue, nose, nostrils?, throat, trachea, chest, sternum, ribs?, lungs?, abdomen,
    belly, bowel, pelvis, uterus, placenta, cord, limbs?, extremit(?:y|ies), arms?, elbow, wrist, fingers?,
    hips?, legs?, thigh, femur, knees?, patella, tibia, ankle, toes?, skin, veins?, arter(?:y|ies), tooth,
    bones?, newborns?, neonates?, pulses?
""")
_CONDITION = join_terms("""
    (?:nose)?bleeds?, hemorrhage, wounds?, burns, fractures?, dislocations?, sprains?, amputat[a-z]+, impaled,
    frostbit[a-z]+, (?:snake)?bites, bitten, stings, seiz(?:ures?|ing), asthma(?:tics?)?, copd, chf, croup,
    anaphyla[a-z]+, sep(?:sis|tic), strokes?, stemi, svt, v-?(?:fib|tach), a-?fib, asystole, torsades,
    prolapsed?, breech, (?:hypo|hyper)(?:tens|therm|glyc|kal|x|vol)[a-z]+, (?:brady|tachy)[a-z]*, wheez[a-z]+,
    (?:pneumo|hemo)thorax, (?:pre-?)?eclampsia, edema, stridor, nausea, migraines?, fever, scalds?,
    flail, choking, dystocia, v[ft], pea, arrhythmias?, overdoses?, diabetics?, heat ?stroke,
    eviscerat[a-z]+, [a-z]{4,20}itis
""")
_EQUIPMENT = join_terms("""
    vent(?:ilator)?, catheter, needle, syringe, cuff, clamp, electrodes?, pads?, tube, mask, joules, milliamps
""")
# Shows that a statement is about patient care, though it names no listed treatment.
CLINICAL_SUBJECT = rf"(?<!your )(?:{_ANATOMY}|{_CONDITION}|{_EQUIPMENT})"

_AMOUNT = join_terms(r"""
    \d[\d.,/]{0,8}, one, two, three, four, five, six, eight, ten, twelve, fifteen, twenty, thirty, forty,
    fifty, hundred, thousand, half an?, an?, another
""")
_DOSE_UNIT = join_terms(r"""
    mgs?, mcg, [uμ]g, g, gm, (?:milli|micro)?grams?, mls?, ccs?, (?:milli)?lit(?:er|re)s?(?! of water), l,
    lpm, meq, mmol, iu, units? (?:of (?!time)|per|iv|sub)\w*, j, joules, ma, milliamps, cm ?h2o, amps?,
    puffs?, sprays, tabs, tablets?, capsules?
""")

_DOSE_FORMS = [
    # "0.3 mg", "two hundred joules". "mg/dL" is a reading, not a dose.
    rf"{_AMOUNT}(?:(?<=\d)|[ -]){_DOSE_UNIT}(?!/dl)",
    # "324 of aspirin"
    rf"\d[\d.]{{0,5}} of {DRUG}",
    # "epi every four minutes"
    rf"{DRUG} (?:\w+ ){{0,3}}(?:every|q) ?[\w-]+ (?:to \w+ )?(?:min|minutes|hours)",
    r"per (?:kg|kilo(?:gram)?)",
]
DOSE = f"(?:{'|'.join(_DOSE_FORMS)})"
