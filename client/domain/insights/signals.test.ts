import fc from 'fast-check';

import { buildNight, buildNights } from '@tests/support/builders';

import { formatDoctorSummary } from './doctorSummary';
import { dismissSignal, isSignalDismissed, signalDismissalsSchema } from './signalDismissal';
import { computeSignals } from './signals';
import { describeAllClear, describeSignal } from './signalText';
import { createDateFormatter } from '../format/dateFormatter';
import { shiftDate } from '../time/calendarDate';

const TODAY = '2027-01-11';
const APNEA_FIELDS = { snoring: true, spo2Min: 89 };

/** One night for each of `dayOffsets`, which count days before `TODAY`. */
function buildManualNights(dayOffsets, input) {
  return dayOffsets.map((offset) => buildNight({ ...input, date: shiftDate(TODAY, -offset) }));
}

function buildMeasuredNights(dayOffsets, fields) {
  return buildManualNights(dayOffsets).map((night) => ({
    ...night,
    source: 'watch',
    hrEstimated: false,
    snoring: null,
    ...fields,
  }));
}

function getKinds(nights) {
  return computeSignals(nights).map((signal) => signal.kind);
}

describe('measured thresholds', () => {
  test.each([
    [[1, 0], { spo2Min: 87 }, ['lowOxygen']],
    [[1, 0], { spo2Min: 88 }, []],
    [[0], { spo2Min: 87 }, []],
    [[29, 0], { spo2Min: 87 }, ['lowOxygen']],
    [[30, 0], { spo2Min: 87 }, []],
    [[2, 1, 0], { hrAvg: 81 }, ['highHr']],
    [[2, 1, 0], { hrAvg: 80 }, []],
    [[1, 0], { hrAvg: 81 }, []],
    [[29, 1, 0], { hrAvg: 81 }, ['highHr']],
    [[30, 1, 0], { hrAvg: 81 }, []],
    [[2, 1, 0], APNEA_FIELDS, ['apnea']],
    [[2, 1, 0], { snoring: true, spo2Min: 90 }, []],
    [[2, 1, 0], { awakenings: 5, spo2Min: 89 }, ['apnea']],
    [[2, 1, 0], { awakenings: 4, spo2Min: 89 }, []],
    [[1, 0], APNEA_FIELDS, []],
    [[13, 1, 0], APNEA_FIELDS, ['apnea']],
    [[14, 1, 0], APNEA_FIELDS, []],
    [[2, 1, 0], { awakenings: 9, hrAvg: null, spo2Min: null }, []],
  ])('nights %j days ago with %j raise %j', (dayOffsets, fields, expected) => {
    expect(getKinds(buildMeasuredNights(dayOffsets, fields))).toEqual(expected);
  });

  test('later manual nights do not move the measured window', () => {
    expect(getKinds([...buildMeasuredNights([61, 60], { spo2Min: 86 }), buildNight()])).toEqual([
      'lowOxygen',
    ]);
  });
});

describe('manual nights', () => {
  test.each([
    [[2, 1, 0], { snoring: true }, ['apnea']],
    [[2, 1, 0], { awakenings: 5 }, ['apnea']],
    [[2, 1, 0], { awakenings: 4 }, []],
    [[1, 0], { snoring: true }, []],
  ])('nights %j days ago with %j raise %j', (dayOffsets, input, expected) => {
    expect(getKinds(buildManualNights(dayOffsets, input))).toEqual(expected);
  });

  test('estimates never raise low oxygen or high heart rate', () => {
    const vitalsArbitrary = fc.record({
      hrAvg: fc.integer({ min: 81, max: 150 }),
      spo2Min: fc.integer({ min: 60, max: 87 }),
    });
    const property = fc.property(fc.array(vitalsArbitrary, { minLength: 3 }), (vitals) => {
      const nights = buildNights(vitals.length, TODAY).map((night, index) => ({
        ...night,
        ...vitals[index],
      }));
      expect(computeSignals(nights)).toEqual([]);
    });
    fc.assert(property, { seed: 1 });
  });

  test('a signal holds no estimated heart rate or oxygen', () => {
    const [signal] = computeSignals(buildNights(3, TODAY, { snoring: true }));
    expect(signal.nights[0]).toMatchObject({ hrAvg: null, spo2Min: null, estimated: true });
  });
});

describe('apnea', () => {
  test.each([
    [[2, 1], true],
    [[3, 2, 1], false],
  ])('measured nights %j days ago and a manual one set estimated to %s', (dayOffsets, expected) => {
    const nights = [
      ...buildMeasuredNights(dayOffsets, APNEA_FIELDS),
      buildNight({ snoring: true }),
    ];
    expect(computeSignals(nights)[0].estimated).toBe(expected);
  });

  test('later manual nights do not remove a measured signal', () => {
    const nights = [...buildMeasuredNights([62, 61, 60], APNEA_FIELDS), buildNight()];
    expect(getKinds(nights)).toEqual(['apnea']);
  });

  test('lists only the dates of a 14-day cluster, oldest first', () => {
    const [signal] = computeSignals(buildManualNights([0, 20, 22, 21], { snoring: true }));
    expect(signal.nights.map((night) => night.date)).toEqual([
      '2026-12-20',
      '2026-12-21',
      '2026-12-22',
    ]);
  });

  test.each([
    [29, ['apnea']],
    [30, []],
  ])('a cluster that starts %d days before the latest night raises %j', (offset, expected) => {
    expect(
      getKinds([...buildManualNights([offset, 28, 27], { snoring: true }), buildNight()]),
    ).toEqual(expected);
  });
});

describe('dismissal', () => {
  const nights = buildMeasuredNights([31, 5, 4], { spo2Min: 86 });
  const dismissals = dismissSignal({}, computeSignals(nights)[0]);
  const isDismissedWith = (addedNights) =>
    isSignalDismissed(dismissals, computeSignals([...nights, ...addedNights])[0]);

  test('hides the signal', () => {
    expect(isDismissedWith([])).toBe(true);
  });

  test('lasts when a normal night moves the window', () => {
    expect(isDismissedWith(buildMeasuredNights([0]))).toBe(true);
  });

  test.each([0, 10])('ends with a new qualifying night dated %d days ago', (offset) => {
    expect(isDismissedWith(buildMeasuredNights([offset], { spo2Min: 86 }))).toBe(false);
  });

  test('applies to one kind only', () => {
    const [signal] = computeSignals(buildMeasuredNights([31, 5, 4], { hrAvg: 90 }));
    expect(isSignalDismissed(dismissals, signal)).toBe(false);
  });

  test('survives serialization', () => {
    expect(signalDismissalsSchema.parse(JSON.parse(JSON.stringify(dismissals)))).toEqual({
      lowOxygen: ['2026-12-11', '2027-01-06', '2027-01-07'],
    });
  });

  test('rejects an invalid stored date', () => {
    expect(signalDismissalsSchema.safeParse({ apnea: ['yesterday'] }).success).toBe(false);
  });
});

describe('wording', () => {
  test('an estimated signal states what the user reported', () => {
    const [signal] = computeSignals(buildNights(3, TODAY, { snoring: true }));
    expect(describeSignal(signal).finding).toBe(
      'You reported snoring or 5 or more awakenings on 3 nights.',
    );
  });

  test.each([
    [[], 'Log a few nights'],
    [[buildNight()], 'oxygen and heart rate could not be checked'],
    [buildMeasuredNights([2, 1, 0], { spo2Min: null }), ', oxygen could not be checked'],
    [buildMeasuredNights([2, 1, 0], { spo2Min: null }), 'Checking breathing takes 3 nights'],
    [buildManualNights([1, 0]), 'Checking breathing takes 3 nights'],
    [buildMeasuredNights([1, 0]), ', heart rate could not be checked'],
    [
      [...buildMeasuredNights([62, 61, 60]), buildNight()],
      'oxygen and heart rate could not be checked',
    ],
    [buildMeasuredNights([2, 1, 0]), 'raise no signal. This'],
  ])('all-clear text %# names its limits', (nights, expected) => {
    const { description } = describeAllClear(nights);
    expect(description).toContain(expected);
    expect(description).toContain('does not rule anything out');
  });
});

describe('doctor summary', () => {
  const formatter = createDateFormatter({ languageTag: 'en-GB', uses24HourClock: true });
  const getSummary = (nights) => formatDoctorSummary(nights, TODAY, formatter);

  test.each([
    '- 9 January 2027: snoring, 1 awakening, lowest oxygen 86% (wearable)',
    '- 10 January 2027: lowest oxygen 86%',
    '- 11 January 2027: average heart rate 84 bpm',
    'This is not a diagnosis.',
  ])('of measured nights includes "%s"', (expected) => {
    expect(
      getSummary(buildMeasuredNights([2, 1, 0], { snoring: true, spo2Min: 86, hrAvg: 84 })),
    ).toContain(expected);
  });

  test('labels an estimated signal and its self-reported nights', () => {
    expect(getSummary(buildNights(3, TODAY, { snoring: true }))).toMatch(
      /\(estimated\)\n.*\n- 9 January 2027: snoring, 1 awakening \(self-reported\)/,
    );
  });

  test('does not depend on estimated heart rate or oxygen', () => {
    const nights = buildNights(3, TODAY, { snoring: true, racingHeart: true, restfulness: 1 });
    const nightsWithoutVitals = nights.map((night) => ({
      ...night,
      hrAvg: null,
      spo2Avg: null,
      spo2Min: null,
    }));
    expect(getSummary(nights)).toBe(getSummary(nightsWithoutVitals));
  });

  test('gives no oxygen figure for an estimated signal that has measured nights', () => {
    const nights = [...buildMeasuredNights([2, 1], APNEA_FIELDS), buildNight({ snoring: true })];
    expect(getSummary(nights)).not.toMatch(/oxygen (below )?\d/);
  });

  test('states how many of the averaged nights are self-reported', () => {
    expect(getSummary([...buildMeasuredNights([2, 1]), buildNight()])).toContain(
      '1 night self-reported, with time asleep and efficiency estimated from my answers. 2 nights from a wearable.',
    );
  });

  test.each([
    ['with signals', buildMeasuredNights([2, 1, 0], { snoring: true, spo2Min: 86, hrAvg: 84 })],
    ['without signals', [buildNight()]],
  ])('%s does not address the doctor as the sleeper', (_, nights) => {
    expect(getSummary(nights)).not.toMatch(/\byour?\b/i);
  });

  test('without signals rules nothing out', () => {
    expect(getSummary([buildNight()])).toContain('does not rule anything out');
  });
});
