import NativeDatePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import NativeTimePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { App } from '@/App';
import { NativeDateTimePicker } from '@/services/picker/NativeDateTimePicker';

import { createTestPhone } from './headlessApp';

/** Renders the whole app on a test phone. `restart` closes it and opens it again. */
export async function launchApp(options) {
  const phone = await createTestPhone(options);
  const services = { ...phone.services, DateTimePicker: NativeDateTimePicker };
  let launchCount = 0;
  await render(<App key={launchCount} services={services} />);
  await advanceTime(0);

  async function restart() {
    launchCount += 1;
    await screen.rerender(<App key={launchCount} services={services} />);
    await advanceTime(0);
  }

  return { ...phone, restart };
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the topmost button, radio or tab with this accessible name. */
export async function press(name) {
  const controls = await screen.findAllByRole(/^(button|radio|tab)$/, { name });
  await userEvent.press(controls.at(-1));
}

/** Opens the native picker behind the button `name`, and chooses `value`: HH:mm or YYYY-MM-DD. */
export async function pickValue(name, value) {
  const isTime = value.includes(':');
  const timestamp = new Date(isTime ? `2020-01-15T${value}` : `${value}T12:00`).getTime();

  if (Platform.OS === 'android') {
    const picker = isTime ? NativeTimePicker : NativeDatePicker;
    const action = isTime ? 'timeSetAction' : 'dateSetAction';
    picker.open.mockResolvedValueOnce({ action, timestamp, utcOffset: 0 });
    await press(name);
    await advanceTime(0);
  } else {
    await press(name);
    await fireEvent(screen.getByTestId('system-picker'), 'change', { nativeEvent: { timestamp } });
    await press('Done');
  }
}

const appStateListeners = new Set();

AppState.addEventListener = jest.fn((_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

/** `state` is `active`, `inactive` or `background`. */
export async function setAppState(state) {
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}
