import type { LocaleSettings } from '@/domain/format/dateFormatter';

/** A browser has no 12/24-hour setting, so its language decides. */
export function getBrowserLocale(): LocaleSettings {
  const { locale, hour12 } = new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();
  return { languageTag: locale, uses24HourClock: !hour12 };
}
