import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { checkIn, daysAgo, itemOf, TODAY } from '../../../test/support/records';
import { anyMoment, anyZone, calendarOf } from '../../../test/support/zones';
import { dayOf } from '../src/rules/days';
import { findPatterns } from '../src/rules/patterns';

const SOME_TAGS = ['deadline-pressure', 'overload', 'mistake', 'progress'];

const logged = (ages, tags = [], mood = 3) =>
  ages.map((age) => itemOf(checkIn({ occurredOn: daysAgo(age), tags, mood })));
const range = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);
const find = (...groups) => findPatterns(groups.flat(), 7, TODAY);
const tagsIn = (list) => list.map(({ tag }) => tag);

test('patterns agree with counting by hand, in any time zone', () => {
  const save = fc.record({
    at: fc.noBias(anyMoment(70)),
    tags: fc.array(fc.constantFrom(...SOME_TAGS), { maxLength: 3 }),
  });
  fc.assert(
    fc.property(
      anyZone,
      fc.array(save, { maxLength: 40, size: 'max' }),
      anyMoment(70),
      (zone, saves, now) => {
        vi.stubEnv('TZ', zone);
        const { dateAt, datesBack } = calendarOf(zone);
        const daysEver = new Set(saves.map(({ at }) => dateAt(at))).size;
        const last30 = datesBack(now, 30);
        const expected = SOME_TAGS.map((tag) => [
          tag,
          saves.flatMap(({ at, tags }, id) =>
            tags.includes(tag) && last30.includes(dateAt(at)) ? [id] : [],
          ),
        ]).filter(([, ids]) => daysEver >= 7 && ids.length >= 3);

        const entries = saves.map(({ at, tags }, id) => ({ id, occurredOn: dayOf(at), tags, mood: 3 }));
        const { patterns } = findPatterns(entries, daysEver, dayOf(now));
        expect(new Map(patterns.map(({ tag, entryIds }) => [tag, entryIds]))).toEqual(new Map(expected));
        for (const { count, entryIds } of patterns) expect(count).toBe(entryIds.length);
      },
    ),
    { numRuns: 300 },
  );
});

test('before the seventh day, what has come up is noticed and is no pattern', () => {
  const findings = findPatterns(logged([0, 1, 2, 3], ['overload']), 4, TODAY);
  expect(findings).toMatchObject({ daysToGo: 3, patterns: [], noticed: [{ tag: 'overload', count: 4 }] });
});

test('noticed tags are ordered by count, and then by recency', () => {
  const { noticed } = find(
    logged([9], ['overload']),
    logged([0], ['mistake']),
    logged([8, 8], ['criticism']),
  );
  expect(tagsIn(noticed)).toEqual(['criticism', 'mistake', 'overload']);
});

test('of two patterns as frequent, the one with the lower mood comes first, and then the more recent', () => {
  const quiet = logged(range(10, 15), [], 4);
  expect(
    tagsIn(find(quiet, logged([0, 2, 4], ['overload'], 4), logged([1, 3, 5], ['criticism'], 1)).patterns),
  ).toEqual(['criticism', 'overload']);
  expect(tagsIn(find(logged([25, 26, 27], ['overload']), logged([1, 2, 3], ['criticism'])).patterns)).toEqual(
    ['criticism', 'overload'],
  );
});

test('a pattern that has gone quiet is noted as eased', () => {
  const { eased } = find(logged(range(0, 59)), logged([3, 31, 35, 40, 45, 50], ['overload']));
  expect(eased).toMatchObject([{ tag: 'overload', count: 1, countBefore: 5 }]);
});

test('logging fewer days is not easing, and logging more is not rising', () => {
  expect(
    find(logged(range(0, 2)), logged(range(30, 59)), logged([31, 35, 40, 45], ['overload'])).eased,
  ).toEqual([]);
  const { patterns } = find(logged(range(0, 33)), logged([1, 5, 9, 13, 17, 21, 31], ['overload']));
  expect(patterns).toMatchObject([{ count: 6, countBefore: 1, trend: null }]);
});

test('a pattern that has tripled over as many logged days is rising', () => {
  const { patterns } = find(logged(range(0, 59)), logged([1, 5, 9, 13, 17, 21, 31, 41], ['overload']));
  expect(patterns).toMatchObject([{ count: 6, countBefore: 2, trend: 'rising' }]);
});

test('a tag from a newer app makes no pattern here', () => {
  expect(find(logged([0, 1, 2], ['jet-lag']))).toMatchObject({ patterns: [], noticed: [] });
});
