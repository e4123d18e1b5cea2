import type { LocalDate, LocalTime } from '@macrocycle/core';
import memoize from 'lodash/memoize';

/** The examples are for en-US. */
const DATE_STYLES = {
  /** March 8, 2027 */
  full: { year: 'numeric', month: 'long', day: 'numeric' },
  /** Monday, March 8 */
  weekdayMonthDay: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Mon, Mar 8 */
  shortWeekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Mar 8 */
  monthDay: { month: 'short', day: 'numeric' },
  /** Monday */
  weekday: { weekday: 'long' },
  /** Mon */
  shortWeekday: { weekday: 'short' },
  /** M */
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface Formatter {
  /** Formats with grouping and exactly `fractionDigits` decimals, 0 by default. */
  formatNumber(value: number, fractionDigits?: number): string;
  formatDate(date: LocalDate, style: DateStyle): string;
  formatTime(time: LocalTime): string;
  locale: string;
}

/** With `uses24HourClock` null, `locale` decides the clock format. */
export function createFormatter(locale: string, uses24HourClock: boolean | null): Formatter {
  // Creating an Intl object is slow on Hermes, so each is created once. It keeps the time zone of
  // its creation, so local dates and times are formatted as UTC to survive a time zone change.
  const getNumberFormat = memoize(
    (fractionDigits: number) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      }),
  );
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
    ...(uses24HourClock !== null && { hourCycle: uses24HourClock ? 'h23' : 'h12' }),
  });

  return {
    locale,
    formatNumber: (value, fractionDigits = 0) => getNumberFormat(fractionDigits).format(value),
    formatDate: (date, style) => getDateFormat(style).format(new Date(`${date}T00:00Z`)),
    formatTime: (time) => timeFormat.format(new Date(`2000-01-01T${time}Z`)),
  };
}
