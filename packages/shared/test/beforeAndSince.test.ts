import fc from 'fast-check';
import { expect, test } from 'vitest';
import { beforeAndSince, type Share } from '../src/rules/beforeAndSince';
import { addDays } from '../src/rules/days';

const START_DAY = '2027-01-12';

const buildShare = (tagged: number, logged: number): Share => ({ tagged, logged });

const buildEntry = (dayOffset: number, isTagged: boolean) => ({
  id: String(dayOffset),
  occurredOn: addDays(START_DAY, dayOffset),
  mood: 3,
  tags: isTagged ? ['overload'] : [],
});

const buildEntries = (before: Share, since: Share) => [
  ...Array.from({ length: before.logged }, (_, index) => buildEntry(-index, index < before.tagged)),
  ...Array.from({ length: since.logged }, (_, index) => buildEntry(index + 1, index < since.tagged)),
];

const comparePeriods = (entries) => beforeAndSince('overload', entries, START_DAY, addDays(START_DAY, 200));

test.each([
  ['a lower count at the same rate', buildShare(10, 20), buildShare(3, 6), 'unclear'],
  ['a higher count at the same rate', buildShare(5, 10), buildShare(50, 100), 'unclear'],
  ['a higher count at a much lower rate', buildShare(6, 10), buildShare(8, 90), 'less'],
  ['a lower count at a much higher rate', buildShare(6, 28), buildShare(5, 6), 'more'],
  ['five untagged days after a rare pattern', buildShare(3, 22), buildShare(0, 5), 'unclear'],
  ['only four logged days since', buildShare(20, 20), buildShare(0, 4), 'early'],
  ['only four logged days before', buildShare(4, 4), buildShare(0, 40), 'noBaseline'],
])('the verdict for %s', (_, before, since, verdict) => {
  expect(comparePeriods(buildEntries(before, since))).toEqual({ before, since, verdict });
});

test.each([
  ['a second tagged entry on a tagged day', buildEntry(0, true)],
  ['an untagged entry on a tagged day', buildEntry(1, false)],
  ['an entry before the baseline period', buildEntry(-30, true)],
  ['an entry after today', buildEntry(201, true)],
])('%s does not change the result', (_, extraEntry) => {
  const entries = buildEntries(buildShare(6, 20), buildShare(1, 15));
  expect(comparePeriods([...entries, extraEntry])).toEqual(comparePeriods(entries));
});

test('the verdict never contradicts the direction of the rates', () => {
  const share = fc
    .integer({ min: 5, max: 30 })
    .chain((logged) => fc.nat(logged).map((tagged) => buildShare(tagged, logged)));
  fc.assert(
    fc.property(share, share, (before, since) => {
      const rateChange = since.tagged / since.logged - before.tagged / before.logged;
      const { verdict } = comparePeriods(buildEntries(before, since));
      if (rateChange >= 0) expect(verdict).not.toBe('less');
      if (rateChange <= 0) expect(verdict).not.toBe('more');
    }),
  );
});
