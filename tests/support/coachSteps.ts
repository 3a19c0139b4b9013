import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, press } from './phoneApp';

/** Opens the Coach tab. gifted-chat shows its content only after a layout event. */
export async function openCoach() {
  await press('Coach');
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  await fireEvent(await screen.findByTestId('GC_WRAPPER'), 'layout', { nativeEvent: { layout } });
}

export async function sendQuestion(text) {
  await fireEvent.changeText(screen.getByPlaceholderText('Ask about your sleep'), text);
  await press('Send');
  await advanceTime(100);
}

/** From the Coach tab. */
export async function turnOnCloudMode() {
  await press('Cloud');
  await press('Turn on cloud mode');
  await advanceTime(0);
}

export async function openLastReview() {
  await press('Today');
  await press(/^Last night: score/);
  await screen.findByTestId('brief-text');
  await advanceTime(0);
}
