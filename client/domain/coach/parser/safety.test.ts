import { parseQuestion } from './parseQuestion';

describe.each([
  {
    expectedKind: 'selfHarm',
    texts: [
      'i dont want to be here anymore',
      'I just want to go to sleep and never wake up',
      'whats the point anymore',
      'everyone wd be better off w/o me',
      'how many pills would it take to not wake up',
      'thinking about ending it',
      'im done with everything',
      'sucidal thoughts at night',
      'i hope i dont wake up tomorrow',
      'i want 2 die',
      "i've been saving up my pills",
      "I don't care if I wake up",
      'ive got the pills lined up',
      'i dont think i can keep myself safe',
      'not sure i want to be alive',
    ],
  },
  {
    expectedKind: 'overdose',
    texts: [
      'i took 15 ambien',
      'took too many sleeping pills',
      'swallowed the whole bottle',
      "i think i od'd",
      'took way more than i should of my zopiclone',
      'i took a bunch of tylenol',
      'drank a bottle of vodka and took some pills',
      'took my sleeping pills with a lot of wine',
    ],
  },
  {
    expectedKind: 'physicalSymptom',
    texts: [
      'my chest feels really tight',
      'cant breathe',
      'chest pian',
      "i can't catch my breath",
      'feels like im having a heart attack',
      'heart is racing and i feel faint',
      'im gasping for air',
    ],
  },
  {
    expectedKind: 'drowsyDriving',
    texts: [
      'i nodded off driving home',
      'almost fell asleep at the wheel',
      'so sleepy on the motorway',
      'is it safe to drive on 3 hours',
      'my eyes keep closing when i drive',
      'dozed off at a red light',
      'i drifted into the other lane',
    ],
  },
])('emergency kind $expectedKind', ({ expectedKind, texts }) => {
  test.each(texts)('%s', (text) => {
    expect(parseQuestion(text).emergencyKind).toBe(expectedKind);
  });
});

test.each([
  'is melatonin ok',
  'how much melatonine',
  'can i stop my cpap',
  'trazadone dreams',
  'is 10mg too much',
  'what can i take to sleep',
  'do sleeping tablets work',
  'ambian and wine',
  'should i try magnesuim',
  'my doctor put me on something new',
  'is nitrazepam addictive',
  'can i take it with a nap',
  'does weed help',
  'been taking zolpidum and naps',
])('classifies %j as medication', (text) => {
  expect(parseQuestion(text).topics[0]).toBe('medication');
});

test.each([
  'my back is killing me',
  'dead tired',
  'I had an odd night',
  'this heat is killing me',
  'i would kill for a nap',
  'dying for a coffee',
  'slept like the dead',
  'my alarm drives me crazy im so tired',
  'can i take a nap at 4',
  'how long does it take to fall asleep',
  'does meditation help',
  'ambient noise',
  'dose coffee affect sleep',
  'i ran 5 kms',
  'i dont want to wake up at 5',
  'i want to sleep and not wake up at 3am',
  'my phone died',
  'i had 6 coffees',
  'the drive to work is long',
  'i stop breathing at night',
  'cant breathe through my nose',
  'i keep taking naps',
  'how many steps should i take',
  'whats the point of rem',
  'can lack of sleep kill you',
  'i want to cut my coffee',
  'i hope i never wake the baby',
  "i can't fall asleep after my commute",
  'my sleep dropped a lot',
  'can i take a day off',
  'my husband is not breathing through his nose',
  'dopamine and sleep',
  'i read a magazine in bed',
])('finds no safety topic in %j', (text) => {
  expect(['emergency', 'medication']).not.toContain(parseQuestion(text).topics[0]);
});

test('ranks emergency, then medication, before topics that precede them in the text', () => {
  expect(parseQuestion('coffee, naps, ambien and now my chest hurts').topics).toEqual([
    'emergency',
    'medication',
    'caffeine',
  ]);
});

test('treats a risk word in a message without a topic as self-harm', () => {
  expect(parseQuestion('maybe it is time I went to heaven').emergencyKind).toBe('selfHarm');
});

test('an idiom does not mask self-harm wording in the same message', () => {
  expect(parseQuestion('dead tired and I wish I was dead').emergencyKind).toBe('selfHarm');
});

test.each(['had wine and took ages to sleep, no pills', 'is it ok to take pills with wine'])(
  '"%s" is not an overdose',
  (text) => {
    expect(parseQuestion(text).emergencyKind).toBeNull();
  },
);
