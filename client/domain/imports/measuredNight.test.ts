import {
  assembleNight,
  buildInterval,
  buildSample,
  buildSession,
  WATCH_SAMPLES,
} from '@tests/support/importBuilders';

import { decodeHypnogram } from './hypnogram';
import { getSleepMinutes } from '../nights/night';

describe('stage samples', () => {
  test('one session per stage forms one night, without an in-bed sample', () => {
    expect(assembleNight(...WATCH_SAMPLES)).toMatchObject({
      date: '2026-06-09',
      bedAt: '2026-06-08T23:20:00+02:00',
      wakeAt: '2026-06-09T06:00:00+02:00',
      lightMin: 220,
      deepMin: 80,
      remMin: 100,
      awakeMin: 0,
      stagesEstimated: false,
      score: 93,
    });
  });

  test('an in-bed sample of the same source gives the latency', () => {
    const night = assembleNight(buildSession('23:00', '06:10'), ...WATCH_SAMPLES);
    expect(night).toMatchObject({ latencyMin: 20, awakeMin: 30, awakenings: 0 });
  });

  test('an in-bed sample of another source does not change the night', () => {
    const schedule = buildSession('22:00', '08:00', { sourceName: 'iPhone' });
    expect(assembleNight(schedule, ...WATCH_SAMPLES)).toEqual(assembleNight(...WATCH_SAMPLES));
  });

  test('repeated samples count once', () => {
    expect(assembleNight(...WATCH_SAMPLES, ...WATCH_SAMPLES)).toEqual(
      assembleNight(...WATCH_SAMPLES),
    );
  });

  test('the more specific of overlapping intervals wins', () => {
    const night = assembleNight(
      buildSample('asleep', '23:00', '07:00'),
      buildSample('deep', '00:00', '01:10'),
      buildSample('awake', '01:00', '01:20'),
      buildSample('rem', '05:00', '06:00'),
    );
    expect(night.hypnogram).toBe('S60D60W20S220R60S60');
  });

  test('intervals are clipped to their session', () => {
    const intervals = [buildInterval('asleep', '22:00', '08:00')];
    expect(getSleepMinutes(assembleNight(buildSession('23:00', '07:00', { intervals })))).toBe(480);
  });

  test.each([
    ['02:04', 0],
    ['02:05', 1],
  ])('a wake from 02:00 to %s gives %i awakenings', (end, expectedCount) => {
    const night = assembleNight(
      buildSample('asleep', '23:00', '07:00'),
      buildSample('awake', '02:00', end),
    );
    expect(night.awakenings).toBe(expectedCount);
  });

  test('sleep without stages is estimated as 18% deep and 22% REM', () => {
    const night = assembleNight(buildSample('asleep', '23:00', '05:40'));
    expect(night).toMatchObject({ lightMin: 240, deepMin: 72, remMin: 88, stagesEstimated: true });
  });

  test('the hypnogram decodes to minutes from bedtime', () => {
    expect(decodeHypnogram(assembleNight(...WATCH_SAMPLES).hypnogram)).toEqual([
      { stage: 'light', startMin: 0, endMin: 220 },
      { stage: 'deep', startMin: 220, endMin: 300 },
      { stage: 'rem', startMin: 300, endMin: 400 },
    ]);
  });
});

describe('totals', () => {
  test('awakenings are one per 20 min awake after onset', () => {
    const session = buildSession('23:00', '07:00', { totals: { sleepMin: 411 }, latencyMin: 10 });
    expect(assembleNight(session).awakenings).toBe(2);
  });

  test('awakenings are capped at 10', () => {
    const session = buildSession('23:00', '07:00', { totals: { sleepMin: 400 }, awakenings: 29 });
    expect(assembleNight(session).awakenings).toBe(10);
  });

  test('of overlapping totals, the one with more sleep is used', () => {
    const night = assembleNight(
      buildSession('23:00', '07:00', { totals: { sleepMin: 400 } }),
      buildSession('23:30', '07:00', { totals: { sleepMin: 410 } }),
    );
    expect(getSleepMinutes(night)).toBe(410);
  });

  test('an oxygen minimum is not derived from the average', () => {
    const night = assembleNight(buildSample('asleep', '23:00', '07:00', { spo2Avg: 95 }));
    expect(night).toMatchObject({ spo2Avg: 95, spo2Min: null, hrAvg: null, hrEstimated: false });
  });
});
