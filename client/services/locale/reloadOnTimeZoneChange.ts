import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

/**
 * Hermes caches the UTC offset for the life of the runtime, so after travel every `Date` would
 * stay in the old zone. This starts a new runtime when the app comes forward in another zone.
 */
export function reloadOnTimeZoneChange(): void {
  const initialTimeZone = getCalendars()[0].timeZone;
  AppState.addEventListener('change', (state) => {
    if (state === 'active' && getCalendars()[0].timeZone !== initialTimeZone) {
      void reloadAppAsync('The time zone changed.');
    }
  });
}
