import fc from 'fast-check';

/** Zones far from UTC on both sides, with half-hour offsets and clock changes among them. */
export const anyZone = fc.constantFrom(
  'Asia/Ho_Chi_Minh',
  'America/Los_Angeles',
  'America/New_York',
  'America/Santiago',
  'Europe/London',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

/** A moment within `days` of 1 March 2027, a stretch in which most of those zones change their clocks. */
export const anyMoment = (days) =>
  fc.integer({ min: 0, max: days * 48 }).map((halfHours) => Date.UTC(2027, 2, 1) + halfHours * 1_800_000);

/** Names days through Intl alone, to check the app's own date arithmetic against. */
export function calendarOf(timeZone) {
  const { format: dateAt } = new Intl.DateTimeFormat('sv', { timeZone });
  return {
    dateAt,
    /** The date at `now` and the ones before it, found by walking back six hours at a time. */
    datesBack(now, count) {
      const dates = new Set();
      for (let at = now; dates.size < count; at -= 21_600_000) dates.add(dateAt(at));
      return [...dates];
    },
  };
}
