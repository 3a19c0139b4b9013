import { buildNight, buildNights } from '@tests/support/builders';

import { generateBriefText } from './brief';
import { createDateFormatter } from '../format/dateFormatter';
import { computeBaseline } from '../nights/baseline';

const formatter = createDateFormatter({ languageTag: 'en-GB', uses24HourClock: true });
const schedule = { bedtimeTarget: '23:00', wakeTarget: '07:00' };
const VARIANTS = Array.from({ length: 12 }, (_, index) => index);

function generateText(answers, { recentCount = 14, variant = 0 } = {}) {
  const baseline = computeBaseline(buildNights(recentCount, '2027-01-10'));
  const context = { night: buildNight(answers), baseline, schedule, formatter };
  return generateBriefText(context, variant).replace(/\s/g, ' ');
}

test('a brief compares the night with the recent ones', () => {
  expect(generateText({ wakeTime: '07:40' })).toContain(
    'You slept 8 h 12 min. That is 40 min more than your recent 14-night average.',
  );
});

test('a first night is not compared with anything', () => {
  expect(generateText({}, { recentCount: 0 })).toContain('no recent nights to compare it with');
});

test('the next step follows the most important finding', () => {
  expect(generateText({ latencyMin: 45 })).toContain(
    'Falling asleep took 45 min. Put screens away at 22:30',
  );
});

test.each([0, 1, 14])(
  'with %d recent nights, each variant differs from the one before',
  (recentCount) => {
    const texts = VARIANTS.map((variant) => generateText({}, { recentCount, variant }));

    expect(texts.filter((text, index) => text === texts[index - 1])).toEqual([]);
  },
);

test.each([
  ['a short night', { bedTime: '02:00', latencyMin: 5, restfulness: 5 }],
  ['an unrested night', { restfulness: 2 }],
])('no variant praises %s', (_name, answers) => {
  const texts = VARIANTS.map((variant) => generateText(answers, { variant }));

  expect(texts.join(' ')).not.toMatch(/good|great|excellent|keep it that way/i);
});
