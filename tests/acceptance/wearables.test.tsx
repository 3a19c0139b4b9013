import { screen } from '@testing-library/react-native';

import { GARMIN_RECORD } from '@tests/support/importFixtures';
import { launchApp, press } from '@tests/support/phoneApp';

function buildLowOxygenRecord(bedDate, wakeDate) {
  return {
    ...GARMIN_RECORD,
    sleepStartTimestampGMT: `${bedDate}T22:00:00.0`,
    sleepEndTimestampGMT: `${wakeDate}T06:00:00.0`,
    spo2SleepSummary: { averageSPO2: 94, lowestSPO2: 86, averageHR: 56 },
  };
}

test('acceptance check 10: two imported nights with SpO₂ minimum 86 list a low-oxygen signal', async () => {
  const app = await launchApp();
  const records = [
    buildLowOxygenRecord('2027-01-08', '2027-01-09'),
    buildLowOxygenRecord('2027-01-09', '2027-01-10'),
  ];
  app.services.filePicker.selectFiles({
    name: '2027_sleepData.json',
    text: JSON.stringify(records),
  });

  await press('Settings');
  await press(/^Import/);
  await press('Choose files');
  await press('Import 2 nights');
  await press('Done');
  await press('Back');
  await press('Insights');
  await press(/^Health signals/);

  expect(await screen.findByText('Low oxygen readings')).toBeOnTheScreen();
});
