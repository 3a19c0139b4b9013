import { buildNights } from '@tests/support/builders';
import { buildCaffeineData, buildCoachData, TODAY } from '@tests/support/coach';

import { parseQuestion } from './parser/parseQuestion';
import { SUGGESTED_QUESTIONS, suggestQuestions } from './suggestions';

test.each(Object.entries(SUGGESTED_QUESTIONS))(
  'the %s suggestion has that topic',
  (topic, text) => {
    expect(parseQuestion(text).topics[0]).toBe(topic);
  },
);

test('a habit with a link to the score is suggested', () => {
  expect(suggestQuestions(buildCaffeineData(), [])).toContain('Is coffee hurting my sleep?');
});

test('frequent awakenings are suggested', () => {
  const data = buildCoachData({ nights: buildNights(7, TODAY, { awakenings: 4 }) });
  expect(suggestQuestions(data, [])).toContain('Why do I wake up?');
});

test('a user without nights gets no question about a night', () => {
  expect(suggestQuestions(buildCoachData({ nights: [] }), [])).not.toContain('How did I sleep?');
});

test('a topic that was just asked about is not suggested', () => {
  const history = [{ question: parseQuestion('what was my score') }];
  expect(suggestQuestions(buildCoachData(), history)).not.toContain('How did I sleep?');
});
