import type { Language } from '@desktide/shared/content/languages';
import type { Day } from '@desktide/shared/rules/days';

const LOCALES: Record<Language, string> = { vi: 'vi-VN', en: 'en-GB' };

/** Months are always named, so that no date can be read two ways. */
const STYLES = {
  short: { day: 'numeric', month: 'short' },
  shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  date: { day: 'numeric', month: 'long', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  longWithYear: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayInitial: { weekday: 'narrow' },
  month: { month: 'long' },
  monthWithYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = keyof typeof STYLES;

export interface Formats {
  day(day: Day, style: DayStyle): string;
  /** The time of day on the device's clock. */
  time(ms: number): string;
  /** With one decimal place. */
  score(value: number): string;
  count(value: number): string;
}

/** Formatters are slow to make, so each is made once. */
const formatters = new Map<string, Intl.DateTimeFormat | Intl.NumberFormat>();

function format(key: string, make: () => Intl.DateTimeFormat | Intl.NumberFormat, value: number): string {
  const formatter = formatters.get(key) ?? make();
  formatters.set(key, formatter);
  return formatter.format(value);
}

export function formatsFor(language: Language): Formats {
  const locale = LOCALES[language];
  const number = (value: number, digits: number): string =>
    format(
      `${locale} ${digits}`,
      () => new Intl.NumberFormat(locale, { minimumFractionDigits: digits, maximumFractionDigits: digits }),
      value,
    );
  return {
    day: (day, style) =>
      format(
        `${locale} ${style}`,
        () => new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone: 'UTC' }),
        Date.parse(day),
      ),
    time: (ms) => new Date(ms).toTimeString().slice(0, 5),
    score: (value) => number(value, 1),
    count: (value) => number(value, 0),
  };
}

/** Vietnamese month names start in lower case, which a heading must not. */
export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Inserts a zero-width space, so that an `email` wider than the line wraps before its @. */
export function formatEmail(email: string): string {
  return email.replace('@', '\u200b@');
}
