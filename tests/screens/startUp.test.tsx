import { screen } from '@testing-library/react-native';

import { SCENARIOS } from '@dev/scenarios/scenarios';
import { launchApp } from '@tests/support/phoneApp';

/** Jest calls a mock's factory when the module is first imported. */
function mockForbiddenModule(name) {
  throw new Error(`${name} was evaluated before the Dashboard.`);
}

jest.mock('firebase/app', () => mockForbiddenModule('Firebase'));
jest.mock('firebase/auth', () => mockForbiddenModule('Firebase Authentication'));
jest.mock('firebase/firestore', () => mockForbiddenModule('Firestore'));
jest.mock('react-native-gifted-chat', () => mockForbiddenModule('The chat library'));
jest.mock('react-native-chart-kit/v2', () => mockForbiddenModule('The chart library'));
jest.mock('papaparse', () => mockForbiddenModule('The CSV library'));
jest.mock('porter2', () => mockForbiddenModule('The question parser'));

test('the Dashboard opens without evaluating Firebase, chat, chart or import code', async () => {
  await launchApp({ scenario: SCENARIOS.thirtyNights });

  expect(await screen.findByLabelText(/^Last night: score/)).toBeOnTheScreen();
});
