import { screen } from '@testing-library/react-native';

import { createFakeEntitlement } from '@dev/fakes/fakeBilling';
import { advanceTime, launchApp, press } from '@tests/support/phoneApp';

async function openPaywall(settings) {
  const app = await launchApp({ settings });
  await press('Settings');
  await press(/^Free plan/);
  return app;
}

test('subscribing shows the plan and its end date in Settings', async () => {
  await openPaywall();
  await press(/^Monthly/);
  await press('Subscribe');

  await press('Done');

  expect(await screen.findByText('Monthly plan, until 11 February 2027')).toBeOnTheScreen();
});

test.each([
  ['cancel', /^Purchase cancelled/],
  ['fail', /^The purchase didn’t finish/],
  ['pending', 'Waiting for the store'],
])('a purchase that ends in "%s" says so', async (billingBehavior, expectedText) => {
  await openPaywall({ billingBehavior });

  await press('Subscribe');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['noOffers', 'Premium isn’t available yet'],
  ['offline', 'Prices didn’t load'],
])('a store with the state "%s" is explained', async (billingBehavior, expectedText) => {
  await openPaywall({ billingBehavior });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('restoring finds an earlier purchase', async () => {
  await openPaywall({ restorablePurchase: createFakeEntitlement('year', new Date('2026-06-01')) });

  await press('Restore a purchase');

  expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
});

test('restoring an ended subscription finds nothing', async () => {
  await openPaywall({ restorablePurchase: createFakeEntitlement('month', new Date('2026-06-01')) });

  await press('Restore a purchase');

  expect(await screen.findByText(/has no active subscription/)).toBeOnTheScreen();
});

test('Premium stays while the store is unreachable', async () => {
  const app = await launchApp({ isPremium: true });
  app.settings.setState({ billingBehavior: 'offline' });

  await app.restart();
  await press('Settings');

  expect(await screen.findByText('Duskwell Premium')).toBeOnTheScreen();
});

test('Premium ends on time while the app is open', async () => {
  await launchApp({
    settings: { purchase: createFakeEntitlement('month', new Date('2026-12-11T08:11')) },
  });
  await press('Settings');
  await screen.findByText('Duskwell Premium');

  await advanceTime(120_000);

  expect(screen.getByText('Premium ended on 11 January 2027')).toBeOnTheScreen();
});
