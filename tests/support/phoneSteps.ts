import { fireEvent, screen } from '@testing-library/react-native';

import { press } from './phoneApp';

/** From the welcome screen to the step that asks for the data source. */
export async function startOnboarding() {
  await press('Get started');
  await fireEvent.changeText(await screen.findByLabelText('Birth year'), '1992');
  await press('Next');
  await press('Next');
}

export async function completeOnboarding() {
  await startOnboarding();
  await press('Next');
  await press('Not now');
}

/** Saves the prefilled night from the Dashboard, and waits for its review. */
export async function logUsualNight() {
  await press('Log last night');
  await press('Same as usual');
  await press('Save night');
  await screen.findByText('Morning review');
}

/** From the Readiness screen. */
export async function completeTwoHygieneActivities() {
  await press(/^Caffeine check-in/);
  await press('Save check-in');
  await press(/^Screens off/);
  await press('I’m putting screens away');
}
