import { assembleNight, buildSample, WATCH_SAMPLES } from '@tests/support/importBuilders';

import { computeEditedNight } from './editedNight';
import { createEditInput } from './wizardDefaults';

const NO_FEELINGS = { restfulness: null, snoring: null, racingHeart: null };
const IDENTITY = { id: 'night', createdAt: '2026-06-09T08:00:00+02:00' };
/** 23:20 to 06:00, with 220 min light, 80 deep and 100 REM. */
const NIGHT = { ...assembleNight(...WATCH_SAMPLES), ...IDENTITY, hrAvg: 52, spo2Min: 91 };

function editNight(changes, { originalNight = NIGHT, feelings = NO_FEELINGS } = {}) {
  const input = { ...createEditInput(originalNight), ...changes };
  return computeEditedNight(input, { originalNight, feelings, now: new Date('2026-06-10T12:00') });
}

test('saving without a change leaves the night as it was', () => {
  expect(editNight({})).toEqual({ night: NIGHT });
});

test('adding a feeling keeps every measurement', () => {
  const { night } = editNight({}, { feelings: { ...NO_FEELINGS, restfulness: 2 } });

  expect(night).toEqual({ ...NIGHT, restfulness: 2, edited: true });
});

test('changing a time keeps the measured vitals', () => {
  const { night } = editNight({ wakeTime: '07:40' });

  expect(night).toMatchObject({
    source: 'watch',
    edited: true,
    hrAvg: 52,
    spo2Min: 91,
    hrEstimated: false,
  });
});

test('changing a time drops the hypnogram', () => {
  expect(editNight({ wakeTime: '07:40' }).night.hypnogram).toBeUndefined();
});

test('a longer sleep keeps the stage proportions, as estimates', () => {
  const { night } = editNight({ wakeTime: '07:40' });

  expect(night).toMatchObject({ lightMin: 275, deepMin: 100, remMin: 125, stagesEstimated: true });
});

test('an earlier bedtime spent awake keeps the measured stages', () => {
  const { night } = editNight({ bedTime: '23:00', latencyMin: 20 });

  expect(night).toMatchObject({ awakeMin: 20, deepMin: 80, remMin: 100, stagesEstimated: false });
});

test('an added awakening takes 8 minutes of sleep', () => {
  expect(editNight({ awakenings: 1 }).night).toMatchObject({ awakeMin: 8, efficiency: 392 / 400 });
});

test('a night slept abroad stays in its zone', () => {
  const sample = buildSample('light', '2026-06-08T23:00:00+09:00', '2026-06-09T06:00:00+09:00');
  const originalNight = { ...assembleNight(sample), ...IDENTITY };

  const { night } = editNight({ wakeTime: '07:00' }, { originalNight });

  expect(night).toMatchObject({ bedAt: originalNight.bedAt, wakeAt: '2026-06-09T07:00:00+09:00' });
});

test('another date gives a manual night', () => {
  expect(editNight({ date: '2026-06-07' }).night).toMatchObject({
    source: 'manual',
    hrEstimated: true,
  });
});

test.each([
  [{ wakeTime: '23:50' }, 'timeInBedTooShort'],
  [{ latencyMin: 400 }, 'noSleepTime'],
])('%o is refused as %s', (changes, error) => {
  expect(editNight(changes)).toEqual({ error });
});
