import { coachPromptSchema } from '@shared/coach/prompt';
import { buildNights } from '@tests/support/builders';
import { buildCaffeineData, buildCoachData, TODAY } from '@tests/support/coach';

import { createAnswerPrompt, createPromptNights, parseCloudReply } from './cloudPrompt';
import { parseQuestion } from './parser/parseQuestion';
import { createDateFormatter } from '../format/dateFormatter';

test('a prompt has the latest 14 nights, newest first', () => {
  const nights = createPromptNights(buildCoachData({ nights: buildNights(20, TODAY) }), TODAY);
  expect(nights.map(({ daysAgo }) => daysAgo)).toEqual([...Array(14).keys()]);
});

test('a night has the check-in of the day before it', () => {
  expect(createPromptNights(buildCaffeineData(), TODAY)[0].caffeineCups).toBe(4);
});

test('estimated vitals are left out', () => {
  expect(createPromptNights(buildCoachData(), TODAY)[0]).toMatchObject({
    hrAvg: null,
    spo2Min: null,
  });
});

test("a prompt passes the server's strict schema", () => {
  const nights = createPromptNights(buildCaffeineData(), TODAY);
  const prompt = createAnswerPrompt(parseQuestion('is coffee bad'), nights);
  expect(coachPromptSchema.parse(prompt)).toEqual(prompt);
});

test("a cloud reply's times follow a 12-hour clock", () => {
  const formatter = createDateFormatter({ languageTag: 'en-US', uses24HourClock: false });
  expect(parseCloudReply('Be in bed by 22:30.', formatter).paragraphs[0]).toMatch(/10:30\sPM/);
});
