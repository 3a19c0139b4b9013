import type { CalendarDate, MonthKey } from '../time/calendarDate';
import type { ClockTime } from '../time/clockTime';

export interface LocaleSettings {
  languageTag: string;
  uses24HourClock: boolean;
}

/** The examples are for en-GB with a 24-hour clock. */
export interface DateFormatter {
  uses24HourClock: boolean;
  /** "23:00" */
  formatTime: (time: ClockTime) => string;
  /** "Mon 11 Jan" */
  formatDate: (date: CalendarDate) => string;
  /** "11 January 2027" */
  formatLongDate: (date: CalendarDate) => string;
  /** "11 Jan" */
  formatShortDate: (date: CalendarDate) => string;
  /** "Jan" */
  formatShortMonth: (date: CalendarDate) => string;
  /** "Mon" */
  formatWeekday: (date: CalendarDate) => string;
  /** "January 2027" */
  formatMonth: (month: MonthKey) => string;
}

export function createDateFormatter(locale: LocaleSettings): DateFormatter {
  // The inputs are already local, so they are parsed and formatted as UTC, which shifts nothing.
  // Constructing an Intl formatter is slow, so each one is created on first use.
  function createFormat(options: Intl.DateTimeFormatOptions): (isoText: string) => string {
    let format: Intl.DateTimeFormat | undefined;
    return (isoText) => {
      format ??= new Intl.DateTimeFormat(locale.languageTag, { ...options, timeZone: 'UTC' });
      return format.format(new Date(isoText));
    };
  }

  const formatTimeOfDay = createFormat(
    locale.uses24HourClock
      ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
      : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  );

  return {
    uses24HourClock: locale.uses24HourClock,
    formatTime: (time) => formatTimeOfDay(`2000-01-01T${time}:00Z`),
    formatDate: createFormat({ weekday: 'short', day: 'numeric', month: 'short' }),
    formatLongDate: createFormat({ day: 'numeric', month: 'long', year: 'numeric' }),
    formatShortDate: createFormat({ day: 'numeric', month: 'short' }),
    formatShortMonth: createFormat({ month: 'short' }),
    formatWeekday: createFormat({ weekday: 'short' }),
    formatMonth: createFormat({ month: 'long', year: 'numeric' }),
  };
}
