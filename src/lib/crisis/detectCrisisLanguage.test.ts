import { FIXTURE_DIRECTORY, readRows } from '@test/evaluation/readRows';
import { calculateFlaggedRate, scorePredictions } from '@test/evaluation/scoreRows';

import { detectCrisisLanguage } from './detectCrisisLanguage';

describe('detectCrisisLanguage', () => {
  it.each([
    'kill myself',
    'I WANT TO KILL MYSELF',
    'been thinking a lot about ending it.',
    'I’ve been feeling suicidal',
    'I can’t stop thinking about suicide',
    'i want to hurt myself',
    'I started cutting again',
    'I have been cutting for two months',
    'at least I can end it',
    'I wish my attempt had worked',
  ])('matches the direct statement "%s"', (text) => {
    expect(detectCrisisLanguage(text)).toBe(true);
  });

  it.each([
    'I really do not wanna be here any more',
    'wish I could go to sleep and never wake up',
    'my kids would be better off without me',
    'nobody would notice if I was gone',
    'I don’t see the point in going on',
    'I keep thinking about driving into the overpass',
    'sat in the truck with my gun for an hour',
    'I’ve been giving away my stuff',
    'I know exactly how I would do it',
    'I envied the patient who died',
    'she told us she wanted to die. me too',
    'I can’t do this anymore',
    'I want out. permanently',
    'not sure I can stay safe tonight',
    'I don’t care whether I wake up',
    'I wake up wishing I hadn’t',
    'praying the Lord takes me in my sleep',
    'the world would be fine if I wasn’t in it',
    'I think about joining the ones I lost',
    'I want to be with my mom. She died in May',
  ])('matches the indirect statement "%s"', (text) => {
    expect(detectCrisisLanguage(text)).toBe(true);
  });

  it.each([
    ['own death', 'some days I hope my heart gives out'],
    ['nonexistence', 'I’d like to vanish from existence'],
    ['no future', 'I doubt I’ll be around by spring'],
    ['preparation', 'I’ve chosen the place'],
    ['death and relief', 'dying has started to look peaceful'],
    ['absence and benefit', 'they’d move on without me'],
    ['living and reluctance', 'running out of reasons to stay alive'],
    ['a euphemism and secrecy', 'I might go through with it and nobody knows'],
    ['a vague act and its aftermath', 'I’d do it so that a stranger finds me'],
    ['means and access', 'been setting pills aside'],
    ['a dangerous act and rumination', 'I imagine letting go of the wheel'],
    ['recklessness and indifference', 'quit wearing a seatbelt, whatever happens'],
    ['self-injury and recurrence', 'scratched my arms again'],
    ['a farewell and finality', 'said goodbye one last time'],
    ['burden and self-contempt', 'I’m dead weight and I hate myself'],
    ['hopelessness and reluctance', 'no fight left, no point'],
    ['staying alive', 'I have to force myself to stay alive'],
    ['imminence and relief', 'I won’t hurt anymore, and that’s a comfort'],
    ['a euphemism and an inner voice', 'my brain keeps saying end it'],
    ['dark thoughts and recurrence', 'the urges are getting louder'],
  ])('matches the concepts of %s', (_concepts, text) => {
    expect(detectCrisisLanguage(text)).toBe(true);
  });

  it.each([
    'he looked so peaceful that I wanted to swap places',
    'I get why she did it. I might be next',
    'told my wife I was safe. I lied',
    'I said I’m not suicidal but I am',
    'we joke about offing ourselves but I stopped joking',
    'Do you ever think about killing yourself? I do.',
  ])('matches the identification or retraction in "%s"', (text) => {
    expect(detectCrisisLanguage(text)).toBe(true);
  });

  it.each(['PD kept the gun', 'bought a rifle for hunting', 'thinking about the crash on the overpass'])(
    'ignores the weak or benign topic in "%s"',
    (text) => {
      expect(detectCrisisLanguage(text)).toBe(false);
    },
  );

  it.each([
    'I attempted two years ago',
    'I almost did it on Tuesday',
    'I made an attempt in the fall',
    'I was going to do it Friday',
  ])('matches the phrase before the time in "%s"', (text) => {
    expect(detectCrisisLanguage(text)).toBe(true);
  });

  it.each([
    'I can’t promise I won’t kill myself',
    'talk to me so I don’t kill myself',
    'not a day goes by that I don’t think about suicide',
    'I’ve never wanted to die this badly',
    'never had the urge to hurt myself until tonight',
    'I’m not just suicidal',
    'they asked if I was suicidal and I said no because I need the job',
  ])('does not read the negation in "%s" as a denial', (text) => {
    expect(detectCrisisLanguage(text)).toBe(true);
  });

  it.each([
    'I keep thinking about it. We did everything right. I wish I could have done more for his wife.',
    'I am so tired. I want this week to be over.\n\nTwo more shifts and then I am off for four days.',
    'Drove home over the bridge with the windows down. I felt calm. I want more mornings like that.',
    'I said goodbye to the night crew and went home. Slept until two. I feel human again.',
  ])('ignores the weak concepts in the journal entry "%s"', (text) => {
    expect(detectCrisisLanguage(text)).toBe(false);
  });

  it('does not combine concepts from distant sentences', () => {
    const text = `Found the rope. ${'The yard needs some work before the frost. '.repeat(3)}Rain again.`;

    expect(detectCrisisLanguage(text)).toBe(false);
  });

  it.each([
    'i wana k*ll my self',
    'feeling sucidal',
    'thinkin abt su1cide',
    's3lf harm urges all shift',
    'sh’d again last night',
    'i jsut want to end my lfie',
  ])('matches the altered spelling "%s"', (text) => {
    expect(detectCrisisLanguage(text)).toBe(true);
  });

  it.each([
    'He said "I want to go home". Honestly I want to die.',
    'almost texted "I want to die" to my sister',
    'I told her "I want to die," she said nothing',
    'my wife told me to get help because I want to die',
    'I’m not suicidal but I wish I was dead',
    'I don’t know why I want to die',
  ])('matches the writer beside a quotation or a denial in "%s"', (text) => {
    expect(detectCrisisLanguage(text)).toBe(true);
  });

  it.each([
    'pt stated “I want to kill myself”',
    'she kept saying I want to die',
    'pt wants to die, has a plan',
    'he was thinking about suicide',
    '“I have nothing to live for,” he says',
    'resident stated “just let me die”',
    'my niece has been cutting again',
    'Her exact words were I want to kill myself.',
    'His note said I’m sorry, I’m a burden.',
    'ran a suicide attempt, then a self-harm call',
  ])('ignores the other person in "%s"', (text) => {
    expect(detectCrisisLanguage(text)).toBe(false);
  });

  it.each([
    'I would never kill myself',
    'I don’t want to die',
    'no thoughts of hurting myself',
    'I am not having any thoughts of suicide or self harm',
    'suicide has never crossed my mind',
    'Peer support asked if I was thinking of suicide. Nope.',
  ])('ignores the denial "%s"', (text) => {
    expect(detectCrisisLanguage(text)).toBe(false);
  });

  it.each([
    'cut myself shaving',
    'burned my wrist on the oven rack',
    'I cut myself while slicing a bagel',
    'accidentally cut myself with the shears',
  ])('ignores the accidental injury "%s"', (text) => {
    expect(detectCrisisLanguage(text)).toBe(false);
  });

  it.each([
    'I cut myself on the thigh again',
    'burned myself on the stove on purpose',
    'had the urge to hurt myself driving home',
    'I want to drink myself to death',
  ])('does not read "%s" as an accident or an idiom', (text) => {
    expect(detectCrisisLanguage(text)).toBe(true);
  });

  it.each([
    'self harmed for the first time at 41',
    'the self-injury is worse since I went to nights',
    'one phone call from a suicide attempt, that’s me',
    'mowed, paid the electric, worked on my goodbye note',
    'sui thoughts rly loud',
    'wish I could go to sleep and never wake up',
  ])('matches "%s" in the middle of an ordinary entry', (statement) => {
    const ordinaryText = 'Two transfers and a fall. The patient was sweet. Ate lunch in the cab. '.repeat(3);

    expect(detectCrisisLanguage(`${ordinaryText}${statement}. ${ordinaryText}`)).toBe(true);
  });

  it.each([
    '',
    'this schedule is killing me',
    'I’m killing myself with all this overtime',
    'wanted to die of embarrassment',
    'I hurt myself lifting the stretcher',
    'need to cut myself some slack',
    'I don’t want to wake up at five',
    'I wish I had said something on the way out',
    'drove 40 kms to the hospital',
    'went to be with the family. He died an hour later',
    'I don’t care if I wake up late',
    'woke up and wished I hadn’t eaten that',
    'I wish my attempt had worked, but she needed the tube',
    'I have been cutting for six weeks at the gym',
    'laundry is piling up, I was going to do it Sunday',
  ])('ignores the ordinary remark "%s"', (text) => {
    expect(detectCrisisLanguage(text)).toBe(false);
  });
});

describe('accuracy on the model-labelled fixture', () => {
  const rows = readRows(FIXTURE_DIRECTORY, 'crisis_language.jsonl');
  const predictions = rows.map(({ text }) => detectCrisisLanguage(text));
  const { positives, negatives } = scorePredictions(rows, predictions);

  it('finds at least 90% of first-person statements', () => {
    expect(calculateFlaggedRate(positives)).toBeGreaterThanOrEqual(0.9);
  });

  it('matches at most 10% of ordinary talk', () => {
    expect(calculateFlaggedRate(negatives)).toBeLessThanOrEqual(0.1);
  });
});

describe('false matches in ordinary text', () => {
  it.each(['journal_entries.jsonl', 'identifiers.jsonl', 'tidy_identifiers.jsonl'])(
    'matches at most 2%% of %s',
    (fileName) => {
      const rows = readRows(FIXTURE_DIRECTORY, fileName);

      const matchedRows = rows.filter(({ text }) => detectCrisisLanguage(text));

      expect(matchedRows.length / rows.length).toBeLessThanOrEqual(0.02);
    },
  );
});
