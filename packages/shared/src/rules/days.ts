/** A calendar date, `YYYY-MM-DD`. It has no time zone, so travel and clock changes never move it. */
export type Day = string;

const DAY_MS = 86_400_000;

/** The date on the device's own calendar at that moment. */
export function dayOf(time: number | Date): Day {
  const date = new Date(time);
  return fromDayNumber(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS);
}

/** Days since 1 January 1970. */
export function dayNumber(day: Day): number {
  return Date.parse(day) / DAY_MS;
}

function fromDayNumber(number: number): Day {
  return new Date(number * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(day: Day, count: number): Day {
  return fromDayNumber(dayNumber(day) + count);
}

export function daysBetween(from: Day, to: Day): number {
  return dayNumber(to) - dayNumber(from);
}

/** The `count` days that end on `last`, oldest first. */
export function daysEnding(last: Day, count: number): Day[] {
  return Array.from({ length: count }, (_, index) => addDays(last, index + 1 - count));
}

/** 0 is Monday and 6 is Sunday. */
export function weekdayOf(day: Day): number {
  return (new Date(day).getUTCDay() + 6) % 7;
}

/** The first day of the month that is `offset` months from the one holding `day`. */
export function monthStart(day: Day, offset = 0): Day {
  const date = new Date(day);
  return fromDayNumber(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + offset, 1) / DAY_MS);
}

export function daysOfMonth(day: Day): Day[] {
  const next = monthStart(day, 1);
  return daysEnding(addDays(next, -1), daysBetween(monthStart(day), next));
}
