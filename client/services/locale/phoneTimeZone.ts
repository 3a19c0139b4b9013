import { getCalendars } from 'expo-localization';

/** An IANA name. It comes from the system, because Hermes reports named zones unreliably. */
export function getPhoneTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
