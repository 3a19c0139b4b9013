import { buildNight } from '@tests/support/builders';
import { readStoredDocument, startTestApp } from '@tests/support/headlessApp';

import { grantCloudConsent } from './coachSettings';
import { saveNight } from '../nights/nightActions';
import { briefCollection } from '../nights/nightDocuments';
import { regenerateBrief, upgradeBrief } from '../nights/regenerateBrief';

async function setUpReview(night = buildNight()) {
  const app = await startTestApp({ scenario: { dayCount: 5, endsDaysAgo: 1 } });
  await grantCloudConsent(app.context);
  await saveNight(app.context, { night, canReplace: true });
  const { formatter } = app.context.environment.getState();
  const schedule = { bedtimeTarget: '23:00', wakeTarget: '07:00' };
  const readBriefs = () => readStoredDocument(app, briefCollection.getMonthDocument('2027-01'));
  return { ...app, readBriefs, briefContext: { night, baseline: null, schedule, formatter } };
}

test('regenerating in cloud mode stores a cloud brief without emphasis marks', async () => {
  const { context, briefContext, readBriefs } = await setUpReview();
  await regenerateBrief(context, briefContext);
  expect(await readBriefs()).toMatchObject([
    { mode: 'cloud', text: expect.stringContaining('scored 96,') },
  ]);
});

test('the brief of an older night sends no later night', async () => {
  const { context, briefContext, services } = await setUpReview(buildNight({ date: '2027-01-07' }));
  await regenerateBrief(context, briefContext);
  expect(services.backend.calls[0].request.prompt.nights).toMatchObject([
    { daysAgo: 0, score: 96 },
    { daysAgo: 1 },
  ]);
});

test('a failed upgrade keeps the first wording', async () => {
  const { context, briefContext, readBriefs, settings } = await setUpReview();
  settings.setState({ network: 'offline' });
  await upgradeBrief(context, briefContext);
  expect(await readBriefs()).toMatchObject([{ variant: 0, fallbackReason: 'offline' }]);
});

test('a brief that arrives after its night was edited is discarded', async () => {
  const { context, briefContext, readBriefs, services } = await setUpReview();
  services.backend.handlers.coachReply = async () => {
    await saveNight(context, { night: buildNight({ awakenings: 5 }), canReplace: true });
    return { data: { text: 'You woke once.', renewalTimes: [] } };
  };
  await regenerateBrief(context, briefContext);
  expect(await readBriefs()).toEqual([]);
});
