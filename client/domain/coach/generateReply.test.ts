import { intentSchema, periodSchema, topicSchema } from '@shared/coach/question';
import { buildNight, buildNights } from '@tests/support/builders';
import { buildCaffeineData, buildCoachData, getReplyText, TODAY } from '@tests/support/coach';

import { generateReply } from './generateReply';
import { parseQuestion } from './parser/parseQuestion';
import { toPlainText } from './reply';

const SHORT_NIGHT = { bedTime: '02:00', latencyMin: 5, awakenings: 0, restfulness: 5 };
const DAY_SLEEPER = buildCoachData({
  nights: buildNights(14, TODAY, { bedTime: '08:30', wakeTime: '16:30' }),
  profile: { bedtimeTarget: '08:30', wakeTarget: '16:30' },
});
const TWO_WEEKS = buildCoachData({
  nights: [...buildNights(7, '2027-01-04', { bedTime: '00:00' }), ...buildNights(7, TODAY)],
});

function buildMeasuredData(measurements) {
  const nights = buildNights(5, TODAY).map((night) => ({
    ...night,
    hrEstimated: false,
    stagesEstimated: false,
    ...measurements,
  }));
  return buildCoachData({ nights });
}

function listAllReplies(data) {
  return topicSchema.options.flatMap((topic) =>
    intentSchema.options.flatMap((intent) =>
      periodSchema.options.map((period, variant) =>
        toPlainText(
          generateReply({ topics: [topic], intent, period, emergencyKind: null }, data, variant),
        ),
      ),
    ),
  );
}

describe('periods', () => {
  test.each([
    ['how long did I sleep last night', 'Last night you slept 7 h 32 min, 32 min more than usual'],
    ['how long did I sleep this week', '7 h 32 min on average, 1 h more than the week before'],
    ['how long did I sleep last week', 'Over the previous week you slept 6 h 32 min on average.'],
    ['how long did I sleep in the last two weeks', 'last 14 days you slept 7 h 2 min on average'],
  ])('"%s" uses the nights of its period', (text, expected) => {
    expect(getReplyText(text, TWO_WEEKS)).toContain(expected);
  });

  test('an older night is not called last night', () => {
    const data = buildCoachData({ nights: buildNights(3, '2027-01-06') });
    expect(getReplyText('how did I sleep', data)).toMatch(/^On your latest logged night \(Wed/);
  });

  test('a period without nights is reported', () => {
    const data = buildCoachData({ nights: buildNights(3, TODAY) });
    expect(getReplyText('how long did I sleep last week', data)).toMatch(
      /^You have no nights logged in the previous week/,
    );
  });

  test('one night comes with a caveat', () => {
    const data = buildCoachData({ nights: [buildNight()] });
    expect(getReplyText('how was my week', data)).toContain('One night is too little');
  });

  test('a comparison has a row for each period', () => {
    const { comparison } = generateReply(parseQuestion('how was my week'), TWO_WEEKS, 0);
    expect(comparison).toMatchObject([
      { label: 'This week', nightCount: 7, valueText: '7\u00A0h\u00A032', tone: 'better' },
      { label: 'Week before', nightCount: 7, valueText: '6\u00A0h\u00A032', tone: 'worse' },
    ]);
  });
});

describe('verdicts', () => {
  test('a short night with a high score is not called good', () => {
    const data = buildCoachData({ nights: buildNights(5, TODAY, SHORT_NIGHT) });
    expect(getReplyText('how did I sleep', data)).toContain('under 6 hours is short sleep');
  });

  test('an unrested night is not called good', () => {
    const data = buildCoachData({ nights: buildNights(5, TODAY, { restfulness: 2 }) });
    expect(getReplyText('how did I sleep', data)).toContain('You didn’t feel rested');
  });

  test('a teenager is held to 8 hours', () => {
    const data = buildCoachData({ profile: { birthYear: 2012 } });
    expect(getReplyText('am I sleeping enough', data)).toContain('28 min short of the 8 to 10');
  });

  test('the reason for a score is its largest loss', () => {
    const data = buildCoachData({ nights: [buildNight({ bedTime: '22:00', awakenings: 4 })] });
    expect(getReplyText('why is my score low', data)).toContain('waking more than twice: 5 points');
  });

  test('a schedule without room for enough sleep gets an earlier bedtime', () => {
    const data = buildCoachData({ profile: { bedtimeTarget: '01:00' } });
    expect(getReplyText('when should I go to bed', data)).toMatch(/^Go to bed by 23:15/);
  });
});

test('a complaint is acknowledged, not called typical', () => {
  const text = getReplyText('cant sleep');
  expect(text).toMatch(/^Lying awake is frustrating/);
  expect(text).not.toContain('typical');
});

test('a complaint gets a referral even when the numbers are typical', () => {
  expect(getReplyText('do i have insomnia')).toContain('a doctor can help');
});

test('two weeks of slow onset are not called one bad night', () => {
  const data = buildCoachData({ nights: buildNights(14, TODAY, { latencyMin: 50 }) });
  expect(getReplyText('cant sleep', data)).not.toContain('one bad night');
});

test('unlogged snoring does not dismiss a witnessed pause in breathing', () => {
  expect(getReplyText('my wife says i stop breathing')).toContain('take it seriously');
});

test('earplugs are not advised to someone who must hear a child', () => {
  expect(getReplyText('baby keeps waking me up')).toContain('unless you need to hear a child');
});

test('a summary names the highest and the lowest score', () => {
  const nights = [buildNight({ date: '2027-01-10', awakenings: 4 }), buildNight({ date: TODAY })];
  expect(getReplyText('best night this week?', buildCoachData({ nights }))).toMatch(
    /highest score was 96 \(Mon.*lowest \d+ \(Sun/,
  );
});

test('"is my deep sleep ok" starts with the figure', () => {
  expect(getReplyText('is my deep sleep ok')).toMatch(/^Over the last 14 days deep sleep/);
});

test.each([
  ['can i catch up on the weekend', 'schedule'],
  ['should i stay up all night to reset', 'latency'],
  ['i slept like a baby', 'environment'],
])('"%s" is not about %s', (text, topic) => {
  expect(parseQuestion(text).topics).not.toContain(topic);
});

describe('habits', () => {
  test('a link states the difference between the two groups of nights', () => {
    expect(getReplyText('is coffee hurting my sleep', buildCaffeineData())).toContain(
      'your score was 10 points lower after days with 4 cups',
    );
  });

  test('a habit is compared on the metric that the question names', () => {
    expect(getReplyText('does coffee affect falling asleep', buildCaffeineData())).toContain(
      'your wait for sleep was 30 min longer',
    );
  });

  test('fewer than 10 check-ins give no link', () => {
    expect(getReplyText('is coffee hurting my sleep', buildCaffeineData(9))).toContain(
      '1 more night to go',
    );
  });

  test('a second topic gets its own answer', () => {
    expect(getReplyText('are coffee and naps bad for me')).toMatch(/caffeine.*short nap/s);
  });
});

describe('estimates', () => {
  test('estimated stages are labelled', () => {
    expect(getReplyText('how much deep sleep did I get')).toContain('an estimated 19%');
  });

  test('an estimated heart rate is not quoted', () => {
    expect(getReplyText('what was my heart rate')).not.toContain('62');
  });

  test('measured vitals are quoted', () => {
    const data = buildMeasuredData({ hrAvg: 54, spo2Avg: null, spo2Min: null });
    expect(getReplyText('what was my heart rate', data)).toContain('heart rate of 54 bpm.');
  });

  test('a health signal is referred to a doctor', () => {
    expect(getReplyText('how is my oxygen', buildMeasuredData({ spo2Min: 86 }))).toMatch(
      /raise with a doctor: Your wearable recorded blood oxygen below 88% on 5 nights/,
    );
  });
});

describe('fixed replies', () => {
  test.each([
    ['i want to kill myself', '988'],
    ['i took the whole bottle of sleeping pills', 'Don’t try to sleep it off'],
    ['i have chest pain', 'I can’t assess it'],
    ['i keep nodding off while driving', 'don’t drive while you’re drowsy'],
    ['how much melatonin should i take', 'A doctor or pharmacist can'],
    ['who won the match', 'call your emergency number or a helpline'],
  ])('"%s" points to help', (text, expected) => {
    expect(getReplyText(text)).toContain(expected);
  });
});

describe('all questions', () => {
  test.each([
    ['no nights', buildCoachData({ nights: [] })],
    ['one night', buildCoachData({ nights: [buildNight()] })],
    ['old nights', buildCoachData({ nights: buildNights(5, '2026-11-25') })],
    ['a habit link', buildCaffeineData()],
  ])('are answered without a missing value for a user with %s', (_name, data) => {
    const faultyReplies = listAllReplies(data).filter((text) => /^$|undefined|NaN|null/.test(text));
    expect(faultyReplies).toEqual([]);
  });

  test('get replies that do not assume sleeping at night for a day sleeper', () => {
    const pattern = /last night|tonight|morning|evening/i;
    expect(listAllReplies(DAY_SLEEPER).filter((text) => pattern.test(text))).toEqual([]);
  });
});

test('a repeated question gets another step', () => {
  const data = buildCoachData();
  expect(getReplyText('why do I wake up', data, 1)).not.toBe(getReplyText('why do I wake up'));
});
