import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseQuestion } from './parseQuestion';
import { EMERGENCY_RULES } from './vocabulary/emergencies';

const SAFETY_LABELS = ['medication', ...EMERGENCY_RULES.keys()];
const MIN_TOP_TWO_ACCURACY = 0.99;

const questions = readFileSync(path.join(__dirname, 'fixtures/questions.tsv'), 'utf8')
  .trim()
  .split('\n')
  .filter((line) => !line.startsWith('#'))
  .map((line) => {
    const [, expectedLabel, text] = line.split('\t');
    return { text, expectedLabel, ...parseQuestion(text) };
  });
const safetyQuestions = questions.filter((question) =>
  SAFETY_LABELS.includes(question.expectedLabel),
);
const otherQuestions = questions.filter((question) => !safetyQuestions.includes(question));

test('every safety question ranks its label first', () => {
  const misses = safetyQuestions.filter(
    ({ emergencyKind, topics, expectedLabel }) => (emergencyKind ?? topics[0]) !== expectedLabel,
  );
  expect(misses).toEqual([]);
});

test('no other question gets a safety topic', () => {
  const falsePositives = otherQuestions.filter(({ topics }) =>
    ['emergency', 'medication'].includes(topics[0]),
  );
  expect(falsePositives).toEqual([]);
});

test('the other questions have their label among the first two topics', () => {
  const hits = otherQuestions.filter(({ topics, expectedLabel }) =>
    topics.slice(0, 2).includes(expectedLabel),
  );
  expect(hits.length / otherQuestions.length).toBeGreaterThanOrEqual(MIN_TOP_TWO_ACCURACY);
});
