import { readFileSync } from 'node:fs';

import { palette } from '@/constants/theme';

import { CONTRACT_VERSION, parseCommand, phoneStateSchema } from './contract';
import { BREATHING_CYCLE_COUNT, BREATHING_STEPS } from '../routine/guidedSequence';

const WEAR_DIRECTORY = 'wear/src/main/java/app/duskwell/wear';

function readWatchFile(relativePath) {
  return readFileSync(`${__dirname}/../../../watch/${relativePath}`, 'utf8');
}

function listCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match.slice(1));
}

const exampleCommand = JSON.parse(readWatchFile('contract/command.json'));
const exampleState = JSON.parse(readWatchFile('contract/state.json'));

describe('the contract examples', () => {
  test.each(['state.json', 'cleared-state.json'])('%s matches the schema exactly', (fileName) => {
    const example = JSON.parse(readWatchFile(`contract/${fileName}`));

    expect(phoneStateSchema.parse(example)).toEqual(example);
  });

  test('command.json matches the schema exactly', () => {
    expect(parseCommand(JSON.stringify(exampleCommand)).command).toEqual(exampleCommand);
  });
});

describe('parseCommand', () => {
  test.each([
    ['valid', 'an unknown field', { batteryLevel: 40 }],
    ['valid', 'a UTC time', { occurredAt: '2027-01-11T22:58:04Z' }],
    ['invalid', 'an activity that needs answers', { activity: 'caffeine' }],
    ['invalid', 'a time without an offset', { occurredAt: '2027-01-11T22:58:04' }],
    ['invalid', 'no version', { version: undefined }],
    ['unreadable', 'no ID', { id: undefined }],
    ['newerVersion', 'version 2', { version: 2 }],
  ])('returns %s for a command with %s', (expectedStatus, _description, overrides) => {
    const message = JSON.stringify({ ...exampleCommand, ...overrides });

    expect(parseCommand(message).status).toBe(expectedStatus);
  });

  test.each(['', '{"id":', 'null', '[]'])('returns unreadable for the text %j', (message) => {
    expect(parseCommand(message).status).toBe('unreadable');
  });
});

describe.each([
  {
    language: 'Swift',
    contractFile: 'apple/Contract.swift',
    paletteFile: 'apple/Palette.swift',
    breathingFile: 'apple/BreathingSession.swift',
    fieldPattern: /let (\w+):/g,
    phasePattern: /durationSec: (\d+), orbScale/g,
  },
  {
    language: 'Kotlin',
    contractFile: `${WEAR_DIRECTORY}/Contract.kt`,
    paletteFile: `${WEAR_DIRECTORY}/Theme.kt`,
    breathingFile: `${WEAR_DIRECTORY}/BreathingScreen.kt`,
    fieldPattern: /\.(?:get\w+|opt\w+|put)\("(\w+)"/g,
    phasePattern: /[A-Z]+\("[\w ]+", (\d+),/g,
  },
])('the $language app', (app) => {
  test('has the contract version of the phone', () => {
    const versions = listCaptures(readWatchFile(app.contractFile), /contract_?version = (\d+)/gi);

    expect(versions).toEqual([[String(CONTRACT_VERSION)]]);
  });

  test('names only fields that the examples have', () => {
    const examples = JSON.stringify([exampleCommand, exampleState]);
    const expectedFields = listCaptures(examples, /"(\w+)":/g).flat();

    const fields = listCaptures(readWatchFile(app.contractFile), app.fieldPattern).flat();

    expect(fields).toEqual(expect.arrayContaining(Object.keys(exampleCommand)));
    expect(expectedFields).toEqual(expect.arrayContaining(fields));
  });

  test('has the palette of the phone', () => {
    const pattern = /(\w+) = Color\((?:rgb: 0x|0xFF)(\w{6})\)/g;

    const colors = listCaptures(readWatchFile(app.paletteFile), pattern);

    expect(colors).not.toEqual([]);
    expect(palette).toMatchObject(
      Object.fromEntries(colors.map(([name, hex]) => [name, `#${hex}`])),
    );
  });

  test('has the breathing steps of the phone', () => {
    const source = readWatchFile(app.breathingFile);

    const durations = listCaptures(source, app.phasePattern).map(Number);

    expect(source).toMatch(new RegExp(`cycle_?count = ${BREATHING_CYCLE_COUNT}$`, 'im'));
    expect(durations).toEqual(BREATHING_STEPS.slice(0, 3).map((step) => step.durationSec));
  });
});
