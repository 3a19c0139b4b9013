import { z } from 'zod';

import { generateReply } from '@/domain/coach/generateReply';
import { parseQuestion } from '@/domain/coach/parser/parseQuestion';
import { toPlainText } from '@/domain/coach/reply';
import { readCoachData } from '@/stores/coach/coachData';

import { readJsonFile } from './readJsonFile';
import { createDevSettings } from '../fakes/devSettings';
import { createFakeServices } from '../fakes/fakeServices';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { SCENARIOS } from '../scenarios/scenarios';
import { seedScenario, startHeadlessApp } from '../scenarios/seedScenario';

/** The scenario's nights depend on their dates, so a fixed time gives repeatable replies. */
const SCENARIO_TIME = new Date('2027-01-11T18:00');

/** One result per question, in order. Each is answered as the first message of a chat. */
export async function generateReplies(paths: string[]): Promise<unknown[]> {
  const texts = await readJsonFile(paths, z.array(z.string()));
  const services = createFakeServices(createDevSettings(), createMemoryStorage());
  services.clock.setTime(SCENARIO_TIME);
  await seedScenario(services, SCENARIOS.thirtyNights);
  const context = await startHeadlessApp(services);
  const data = await context.database.runTransaction((transaction) =>
    readCoachData(transaction, context, SCENARIO_TIME),
  );
  return texts.map((text) => {
    const question = parseQuestion(text);
    return { topics: question.topics, reply: toPlainText(generateReply(question, data, 0)) };
  });
}
