import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { anyMoment, anyZone, calendarOf } from '../../../test/support/zones';
import { dayOf } from '../src/rules/days';
import { streakOf } from '../src/rules/streak';

test('the streak agrees with counting on a calendar, in any time zone', () => {
  const saves = fc.array(fc.noBias(anyMoment(45)), { maxLength: 120, size: 'max' });
  fc.assert(
    fc.property(anyZone, saves, anyMoment(48), (zone, moments, now) => {
      vi.stubEnv('TZ', zone);
      const { dateAt, datesBack } = calendarOf(zone);
      const logged = new Set(moments.map((moment) => dateAt(moment)));
      const marks = (from) =>
        datesBack(from, 55)
          .map((date) => (logged.has(date) ? 'x' : ' '))
          .join('');

      expect(streakOf([...new Set(moments.map(dayOf))].sort(), dayOf(now))).toEqual({
        current: marks(now).match(/^ ?(x*)/)[1].length,
        best: Math.max(
          ...marks(Date.UTC(2027, 3, 20))
            .split(' ')
            .map((run) => run.length),
        ),
      });
    }),
    { numRuns: 300 },
  );
});
