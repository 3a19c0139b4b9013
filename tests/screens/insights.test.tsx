import { act, fireEvent, screen } from '@testing-library/react-native';

import { ARCHETYPE_CODES } from '@/domain/insights/archetype';
import { deleteNight } from '@/stores/nights/nightActions';
import {
  generateArchetypeNights,
  generateMeasuredNights,
  seedNights,
} from '@dev/scenarios/insightScenarios';
import { SCENARIOS } from '@dev/scenarios/scenarios';
import { startHeadlessApp } from '@dev/scenarios/seedScenario';
import { buildNight, buildNights } from '@tests/support/builders';
import { advanceTime, launchApp, press } from '@tests/support/phoneApp';

const TODAY = '2027-01-11';
const REVEAL_DURATION_MS = 3000;
const HIDDEN = { includeHiddenElements: true };

async function openInsights({ nights, ...options } = {}) {
  const app = await launchApp(options);
  if (nights) {
    await seedNights(app.services, nights);
    await app.restart();
  }
  await press('Insights');
  return app;
}

async function openRow(name, options) {
  const app = await openInsights(options);
  await press(name);
  return app;
}

function fireLayoutEvent(element) {
  return fireEvent(element, 'layout', { nativeEvent: { layout: { width: 308, height: 400 } } });
}

describe('trends', () => {
  test('without nights, offers to log one', async () => {
    await openInsights();

    expect(await screen.findByText('No nights in the past week')).toBeOnTheScreen();
  });

  test('compares average sleep with the week before', async () => {
    await openInsights({
      nights: [buildNight({ date: '2027-01-02', wakeTime: '06:30' }), buildNight()],
    });

    expect(
      await screen.findByLabelText(/7\sh\s32\smin over 1 night, 30\smin more than the week before/),
    ).toBeOnTheScreen();
  });

  test('a missing night is a gap that cannot be opened', async () => {
    await openInsights({ nights: [buildNight()] });

    expect(await screen.findByRole('button', { name: /10 Jan, Nothing logged/ })).toBeDisabled();
  });

  test('tapping a night of the week opens it', async () => {
    await openInsights({ nights: [buildNight()] });

    await press(/11 Jan, 23:00 – 07:00/);

    expect(await screen.findByText('Morning review')).toBeOnTheScreen();
  });

  test.each(['Month', 'Year'])('%s is locked for a free user', async (period) => {
    await openRow(period, { nights: [buildNight()] });

    expect(screen.getByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Bed and wake times/)).toBeNull();
  });

  test('the month steps over gaps to the previous night', async () => {
    await openRow('Month', {
      nights: [buildNight({ date: '2026-12-20' }), buildNight()],
      isPremium: true,
    });

    await press('Previous night');

    expect(screen.getByText(/^Open .*20 Dec/)).toBeOnTheScreen();
  });

  test('the year includes months that start-up did not load', async () => {
    await openRow('Year', { nights: buildNights(3, '2026-03-10'), isPremium: true });

    expect(await screen.findByText(/averaged over 3 nights/)).toBeOnTheScreen();
  });

  test('labels an estimated heart rate', async () => {
    await openRow('Month', { nights: [buildNight()], isPremium: true });

    await press('Heart');

    expect(screen.getByLabelText(/^Heart rate: estimated average 62 bpm/)).toBeOnTheScreen();
  });

  test('says when a wearable measured no oxygen', async () => {
    const nights = generateMeasuredNights(2, TODAY, { spo2Avg: null, spo2Min: null });
    await openRow('Month', { nights, isPremium: true });

    await press('Oxygen');

    expect(screen.getByText(/^Your wearable gave no readings/)).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    const app = await openInsights({ nights: [buildNight()], isPremium: true });
    await screen.findByLabelText('Health signals, None right now');
    app.settings.setState({ storageFault: 'reads' });
    await press('Year');
    await screen.findByText('This didn’t load');
    app.settings.setState({ storageFault: 'none' });

    await press('Try again');

    expect(await screen.findByText(/averaged over 1 night/)).toBeOnTheScreen();
  });

  test('opens History', async () => {
    await openRow(/^History/);

    expect(await screen.findByText('No nights yet')).toBeOnTheScreen();
  });
});

describe('archetype', () => {
  const nights = generateArchetypeNights('nightOwl', TODAY);

  async function openRevealedCard(options) {
    const app = await openRow(/^Your archetype/, { nights, ...options });
    await screen.findByText('Share card');
    await advanceTime(REVEAL_DURATION_MS);
    return app;
  }

  test.each(ARCHETYPE_CODES)('%s has its own constellation', async (code) => {
    await openRevealedCard({ nights: generateArchetypeNights(code, TODAY) });

    expect(screen.getByTestId(`constellation-${code}`, HIDDEN)).toBeOnTheScreen();
  });

  test('the tab omits the name before the reveal', async () => {
    await openInsights({ nights });

    expect(await screen.findByLabelText('Your archetype, Ready to reveal')).toBeOnTheScreen();
  });

  test('the tab shows the name after the reveal and a restart', async () => {
    const app = await openRevealedCard();

    await app.restart();
    await press('Insights');

    expect(await screen.findByLabelText('Your archetype, Night Owl')).toBeOnTheScreen();
  });

  test('sharing is disabled during the reveal', async () => {
    await openRow(/^Your archetype/, { nights });

    expect(await screen.findByRole('button', { name: 'Share card' })).toBeDisabled();
  });

  test('a free card has the name and no figures', async () => {
    await openRevealedCard();

    expect(screen.getByRole('heading', { name: 'Night Owl' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Bedtime: /)).toBeNull();
  });

  test('a card that rests on estimated stages says so', async () => {
    await openRevealedCard({
      nights: buildNights(14, TODAY, { wakeTime: '04:00', restfulness: 5 }),
    });

    expect(screen.getByText('From estimated sleep stages')).toBeOnTheScreen();
  });

  test('traits open the Paywall for a free user', async () => {
    await openRevealedCard();

    await press('Unlock traits and advice');

    expect(await screen.findByRole('heading', { name: 'Duskwell Premium' })).toBeOnTheScreen();
  });

  test('a premium user gets traits, a second trait and advice', async () => {
    await openRevealedCard({ isPremium: true });

    await press('Traits and advice');

    expect(screen.getByText('You usually go to bed around 01:30.')).toBeOnTheScreen();
    expect(screen.getByText(/^Second trait: /)).toBeOnTheScreen();
    expect(screen.getByText(/^If 01:30 suits your life/)).toBeOnTheScreen();
  });

  test('the card has the equipped frame', async () => {
    await openRevealedCard();

    await fireLayoutEvent(screen.getByTestId('sky-card'));

    expect(screen.getByTestId('frame-starlight', HIDDEN)).toBeOnTheScreen();
  });

  test('shares the card as an image', async () => {
    const app = await openRevealedCard();

    await press('Share card');

    expect(app.services.shareSheet.sharedItems).toMatchObject([{ name: 'duskwell-archetype.png' }]);
  });

  test('reports a failed share', async () => {
    await openRevealedCard({ settings: { shareBehavior: 'fail' } });

    await press('Share card');

    expect(await screen.findByText(/^The card couldn’t be shared/)).toBeOnTheScreen();
  });
});

describe('sleep age', () => {
  test('shows the age against the real age, with four factors', async () => {
    await openRow(/^Sleep age/, { nights: [buildNight()], isPremium: true });

    expect(
      await screen.findByLabelText('Sleep age 28, estimated. 7 years younger than your age of 35'),
    ).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/ against .* years?$/)).toHaveLength(4);
  });

  test('says when the clamp applies', async () => {
    const nights = generateMeasuredNights(1, TODAY, { deepMin: 200, remMin: 200, lightMin: 50 });
    await openRow(/^Sleep age/, { nights, isPremium: true });

    expect(await screen.findByText(/^Sleep age stays between 18 and 90/)).toBeOnTheScreen();
  });

  test('without nights, offers to log one', async () => {
    await openRow(/^Sleep age/, { isPremium: true });

    expect(await screen.findByText('No sleep age yet')).toBeOnTheScreen();
  });
});

describe('patterns', () => {
  test('draws a scatter plot for a habit', async () => {
    await openRow(/^Patterns/, { scenario: SCENARIOS.thirtyNights });
    const plot = await screen.findByLabelText(
      /^Scatter plot of score against caffeine.*lower score/,
    );

    await fireLayoutEvent(plot);

    expect(plot.queryAll(({ type }) => type === 'RNSVGCircle')).toHaveLength(29);
  });

  test('says how many nights are missing and which check-in supplies them', async () => {
    await openRow(/^Patterns/, { scenario: { dayCount: 5 } });

    expect(
      await screen.findByText(/^6 more nights to go. Enter your cups in the caffeine check-in/),
    ).toBeOnTheScreen();
  });
});

describe('health signals', () => {
  const lowOxygenNights = generateMeasuredNights(2, '2026-03-01', { spo2Min: 86 });
  const openSignals = (nights) => openRow(/^Health signals/, { nights });

  test('the all-clear state rules nothing out', async () => {
    await openSignals([buildNight()]);

    expect(await screen.findByText(/This does not rule anything out/)).toBeOnTheScreen();
  });

  test('finds measured nights that are months older than the latest nights', async () => {
    await openSignals([...lowOxygenNights, ...buildNights(70, TODAY)]);

    expect(await screen.findByText('Low oxygen readings')).toBeOnTheScreen();
    expect(screen.getByText(/28 Feb/)).toBeOnTheScreen();
  });

  test('falls back to earlier measured nights when the latest one is deleted', async () => {
    const [normalNight] = generateMeasuredNights(1, '2026-08-10');
    const app = await openInsights({
      nights: [...lowOxygenNights, normalNight, ...buildNights(70, TODAY)],
    });
    await screen.findByLabelText('Health signals, None right now');

    await deleteNight(await startHeadlessApp(app.services), normalNight);
    await app.restart();
    await press('Insights');

    expect(
      await screen.findByLabelText('Health signals, 1 to raise with a doctor'),
    ).toBeOnTheScreen();
  });

  test('labels a signal from manual nights as estimated', async () => {
    await openSignals(buildNights(3, TODAY, { snoring: true }));

    expect(await screen.findByText('Estimated')).toBeOnTheScreen();
  });

  test('a dismissal survives a restart', async () => {
    const app = await openSignals(lowOxygenNights);

    await press('Dismiss signal');
    await app.restart();
    await press('Insights');

    expect(await screen.findByLabelText('Health signals, 1 dismissed')).toBeOnTheScreen();
  });

  test('a dismissed signal can be shown again', async () => {
    await openSignals(lowOxygenNights);
    await press('Dismiss signal');

    await press('Show');

    expect(await screen.findByText('Dismiss signal')).toBeOnTheScreen();
  });

  test('a failed dismissal is reported and keeps the signal', async () => {
    const app = await openSignals(lowOxygenNights);
    await act(async () => app.settings.setState({ storageFault: 'writes' }));

    await press('Dismiss signal');

    expect(await screen.findByText('The signal couldn’t be dismissed.')).toBeOnTheScreen();
    expect(screen.getByText('Dismiss signal')).toBeOnTheScreen();
  });

  test('shares the summary for a doctor', async () => {
    const app = await openSignals(lowOxygenNights);

    await press('Summary for your doctor');
    await press('Share summary');

    expect(app.services.shareSheet.sharedItems[0].content).toContain(
      '1 March 2026: lowest oxygen 86%',
    );
  });
});
