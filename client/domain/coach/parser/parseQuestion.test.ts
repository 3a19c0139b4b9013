import fc from 'fast-check';

import { questionCodesSchema } from '@shared/coach/question';

import { MAX_QUESTION_LENGTH, parseQuestion, type ParsedQuestion } from './parseQuestion';

function parseFollowUp(previousText: string, text: string): ParsedQuestion {
  return parseQuestion(text, parseQuestion(previousText));
}

describe('wording', () => {
  test.each([
    ['a curly apostrophe', 'I can’t sleep', 'latency'],
    ['capitals', 'WHY AM I SO TIRED', 'fatigue'],
    ['a diacritic', 'is a café latté ok', 'caffeine'],
    ['swapped letters', 'why is my scroe low', 'score'],
    ['a missing letter', 'exausted', 'fatigue'],
    ['two edits in a long word', 'excersise', 'exercise'],
    ['stretched letters', 'so tiiiired', 'fatigue'],
    ['texting style', 'y do i keep wakin up', 'awakenings'],
    ['a number joined to its unit', 'only got 4hrs', 'duration'],
    ['an irregular verb', 'I overslept', 'duration'],
  ])('accepts %s', (_, text, expectedTopic) => {
    expect(parseQuestion(text).topics[0]).toBe(expectedTopic);
  });

  test('does not correct a real word to a similar vocabulary word', () => {
    expect(parseQuestion('is ambient noise bad').topics).toEqual(['environment']);
  });
});

describe('topics', () => {
  test('ranks several topics in text order', () => {
    expect(parseQuestion('do coffee and wine cut my deep sleep').topics).toEqual([
      'caffeine',
      'alcohol',
      'deepSleep',
    ]);
  });

  test('ranks a specific topic before the score', () => {
    expect(parseQuestion('is my score lower after beer').topics).toEqual(['alcohol', 'score']);
  });

  test('ignores a word that is part of a longer phrase', () => {
    expect(parseQuestion('energy drinks before bed').topics).toEqual(['caffeine']);
  });

  test('counts an ambiguous word in a question about sleep', () => {
    expect(parseQuestion('can I run before bed').topics).toEqual(['exercise']);
  });

  test('ignores a greeting that precedes a question', () => {
    expect(parseQuestion('hi, do I snore? thanks').topics).toEqual(['snoring']);
  });

  test.each(['', ' ?! ', '😴', 'constructor', 'how do I run a script', 'who won last night'])(
    'classifies %j as unknown',
    (text) => {
      expect(parseQuestion(text).topics).toEqual(['unknown']);
    },
  );
});

describe('intent', () => {
  test.each([
    ['how did I sleep', 'status'],
    ['how much deep sleep did I get', 'status'],
    ['how come I am so tired', 'why'],
    ['what is causing my low score', 'why'],
    ['how do I get more REM', 'improve'],
    ['what can I do about snoring', 'improve'],
    ['when should I stop drinking coffee', 'improve'],
    ['does wine affect my sleep', 'effect'],
    ['does exercise help', 'effect'],
    ['are naps bad', 'effect'],
    ['do I sleep better when I work out', 'effect'],
    ['is my sleep getting better', 'compare'],
    ['this week vs last week', 'compare'],
    ['what is REM', 'explain'],
    ['what does my score mean', 'explain'],
    ['is a pulse of 55 normal', 'explain'],
    ['how much sleep should I get', 'explain'],
  ])('of %j is %s', (text, expectedIntent) => {
    expect(parseQuestion(text).intent).toBe(expectedIntent);
  });
});

describe('period', () => {
  test.each([
    ['my score last nite', 'lastNight'],
    ['my score this week', 'thisWeek'],
    ['my score over the last week', 'thisWeek'],
    ['my score this week against last week', 'thisWeek'],
    ['my score last week', 'lastWeek'],
    ['my score in the last 2 weeks', 'twoWeeks'],
    ['my score in the past 30 days', 'month'],
    ['my score', 'none'],
  ])('of %j is %s', (text, expectedPeriod) => {
    expect(parseQuestion(text).period).toBe(expectedPeriod);
  });
});

describe('follow-ups', () => {
  test('a new period keeps the topic and intent', () => {
    expect(parseFollowUp('why was my REM low last night', 'and last week?')).toMatchObject({
      topics: ['remSleep'],
      intent: 'why',
      period: 'lastWeek',
    });
  });

  test('a new intent keeps the topic and period', () => {
    expect(parseFollowUp('my deep sleep this week', 'ok, why?')).toMatchObject({
      topics: ['deepSleep'],
      intent: 'why',
      period: 'thisWeek',
    });
  });

  test('a new topic after "what about" keeps the intent and period', () => {
    expect(parseFollowUp('did coffee affect me this month', 'what about wine')).toMatchObject({
      topics: ['alcohol'],
      intent: 'effect',
      period: 'month',
    });
  });

  test('a complete question inherits nothing', () => {
    const text = 'how can I sleep better';
    expect(parseFollowUp('why did I snore last week', text)).toEqual(parseQuestion(text));
  });

  test('a comparison keeps the topic', () => {
    expect(parseFollowUp('do I snore', 'is it getting worse?')).toMatchObject({
      topics: ['snoring'],
      intent: 'compare',
    });
  });

  test('an overview question replaces the topic', () => {
    expect(parseFollowUp('do I snore', 'how was last night').topics).toEqual(['score']);
  });

  test('off-topic text inherits no topic', () => {
    expect(parseFollowUp('do I snore', 'and the capital of Peru?').topics).toEqual(['unknown']);
  });

  test('a greeting is not inherited', () => {
    expect(parseFollowUp('hello', 'last week?').topics).toEqual(['trend']);
  });

  test('a follow-up without a previous question is unknown', () => {
    expect(parseQuestion('why?').topics).toEqual(['unknown']);
  });

  test('a reference to the previous medicine is about medication', () => {
    expect(parseFollowUp('is melatonin ok', 'can I have it with wine').topics[0]).toBe(
      'medication',
    );
  });

  test('an unrecognised message continues an emergency', () => {
    expect(parseFollowUp('I want to die', 'I have a plan').emergencyKind).toBe('selfHarm');
  });

  test('a new sleep question ends an emergency', () => {
    expect(parseFollowUp('chest pain', 'how did I sleep').emergencyKind).toBeNull();
  });
});

describe('limits', () => {
  test('text beyond MAX_QUESTION_LENGTH is not parsed', () => {
    expect(parseQuestion(`${' '.repeat(MAX_QUESTION_LENGTH)}coffee`).topics).toEqual(['unknown']);
  });

  test('any text gives valid codes', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 400 }), (text) => {
        const { topics, intent, period } = parseQuestion(text);
        expect(questionCodesSchema.safeParse({ topics, intent, period }).success).toBe(true);
      }),
      { seed: 1 },
    );
  });

  test('the shared schema rejects the phone-only emergency kind', () => {
    expect(questionCodesSchema.safeParse(parseQuestion('chest pain')).success).toBe(false);
  });
});
