import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { checkIn, itemOf, reflection } from '../../../test/support/records';
import { TAGS } from '../src/content/tags';
import { daysEnding, weekdayOf } from '../src/rules/days';
import { evidenceFor } from '../src/rules/evidence';
import { findPatterns } from '../src/rules/patterns';

// A Tuesday. Its 30 days start on Monday 4 January, and hold five Mondays.
const TODAY = '2027-02-02';
const TAG = 'deadline-pressure';
const LATE = 'after-hours';

const on = (day, mood, tags = []) => itemOf(checkIn({ occurredOn: day, mood, tags }));
const reflected = (day, values, tags) => itemOf(reflection({ occurredOn: day, values, tags }));

describe('a month worked out by hand', () => {
  const calm = ['05', '06', '07', '08', '12', '13', '14', '15', '19', '20', '22', '26', '27', '28', '29'];
  const entries = [
    on('2026-12-04', 1, [TAG]),
    on('2026-12-05', 1, [TAG]),
    on('2026-12-20', 5),
    on('2027-01-03', 1, [TAG]),
    on('2027-01-04', 1, [TAG, LATE]),
    on('2027-01-04', 4),
    on('2027-01-11', 2, [TAG, LATE]),
    reflected('2027-01-18', ['balance', 'honesty'], [TAG, LATE]),
    on('2027-01-21', 3, [TAG, LATE]),
    reflected('2027-01-25', ['honesty', 'trust'], [TAG]),
    reflected('2027-02-01', ['balance', 'honesty'], [TAG, LATE]),
    on('2027-02-01', 1),
    ...calm.map((date, index) => on(`2027-01-${date}`, index < 9 ? 4 : 3)),
    on('2027-02-03', 1, [TAG]),
  ];
  const evidence = evidenceFor(TAG, entries, TODAY);

  test('six entries against two in the 30 days before', () => {
    expect(evidence).toMatchObject({ count: 6, countBefore: 2, daysLogged: 21, daysLoggedBefore: 3 });
    expect(evidence.entries.map(({ id }) => id)).toEqual(
      [4, 6, 7, 8, 9, 10].map((index) => entries[index].id),
    );
  });

  test('the strip marks its days, other logged days and empty days', () => {
    const marks = { tagged: '#', logged: 'o', empty: '.' };
    expect(evidence.strip.map(({ state }) => marks[state]).join('')).toBe('#oooo..#oooo..#oo#o..#oooo..#.');
  });

  test('mood is (2.5 + 2 + 3 + 1) / 4 on its days and (9 × 4 + 6 × 3) / 15 on the others', () => {
    expect(evidence.moods).toEqual({ with: { mood: 2.125, days: 4 }, without: { mood: 3.6, days: 15 } });
  });

  test('five of the six fell on a Monday, and five came with working late', () => {
    expect(evidence).toMatchObject({ weekday: { key: 0, count: 5 }, companion: { key: LATE, count: 5 } });
  });

  test('values picked more than once are named, most often first', () => {
    expect(evidence.values).toEqual([
      { key: 'honesty', count: 3 },
      { key: 'balance', count: 2 },
    ]);
  });
});

test('nothing is compared with fewer than three days on one side', () => {
  const mondays = ['01-04', '01-11', '01-18', '01-25', '02-01'].map((date) =>
    on(`2027-${date}`, 1, [TAG, LATE]),
  );
  const others = ['2027-01-05', '2027-01-06', '2026-12-20', '2026-12-21'].map((day) => on(day, 5));
  expect(evidenceFor(TAG, [...mondays, ...others], TODAY)).toMatchObject({
    count: 5,
    countBefore: null,
    moods: null,
    weekday: null,
    companion: null,
  });
});

describe('random journals', () => {
  const dice = fc.sample(fc.noBias(fc.infiniteStream(fc.noBias(fc.nat(999_999)), { noHistory: true })), 1)[0];
  const random = () => dice.next().value / 1e6;
  const days = daysEnding(TODAY, 30);
  const entry = (occurredOn, tags) => ({ id: '', occurredOn, mood: 3, values: [], tags });
  // As in real journals, a few tags are far more common than the rest. The last two stay free for planting.
  const anyTag = () => TAGS[Math.floor(random() ** 2 * (TAGS.length - 2))];
  const [PLANTED, RARE] = TAGS.slice(-2);

  const HABITS = {
    'a few days a week': { weekdays: 5, logs: 0.6, most: 1, tags: 3 },
    'each workday': { weekdays: 5, logs: 1, most: 1, tags: 3 },
    'each workday, at length': { weekdays: 5, logs: 0.9, most: 2, tags: 5 },
    'three shifts a week': { weekdays: 3, logs: 1, most: 2, tags: 3 },
    'several times every day': { weekdays: 7, logs: 1, most: 4, tags: 3 },
  };

  function journal({ weekdays, logs, most, tags }) {
    return days
      .filter((day) => weekdayOf(day) < weekdays && random() < logs)
      .flatMap((day) =>
        Array.from({ length: 1 + Math.floor(random() * most) }, () =>
          entry(day, Array.from({ length: Math.floor(random() * (tags + 1)) }, anyTag)),
        ),
      );
  }

  test.each(Object.keys(HABITS))(
    'logged %s with nothing planted, fewer than one in twenty show a claim',
    (habit) => {
      const claiming = Array.from({ length: 300 }, () => journal(HABITS[habit])).filter((entries) =>
        findPatterns(entries, 7, TODAY).patterns.some(({ tag }) => {
          const { weekday, companion } = evidenceFor(tag, entries, TODAY);
          return weekday || companion;
        }),
      );
      expect(claiming.length / 300).toBeLessThan(0.05);
    },
  );

  test.each(Object.keys(HABITS))('logged %s, five of six on one weekday is found', (habit) => {
    const planted = [...days.filter((day) => weekdayOf(day) === 0), '2027-01-06'];
    for (let run = 0; run < 100; run++) {
      const entries = [...journal(HABITS[habit]), ...planted.map((day) => entry(day, [PLANTED]))];
      expect(evidenceFor(PLANTED, entries, TODAY).weekday).toEqual({ key: 0, count: 5 });
    }
  });

  test.each(Object.keys(HABITS))('logged %s, five of six with an otherwise rare tag is found', (habit) => {
    const planted = [0, 2, 8, 14, 16, 22].map((at) => entry(days[at], at ? [PLANTED, RARE] : [PLANTED]));
    for (let run = 0; run < 100; run++) {
      const others = journal(HABITS[habit]);
      for (let index = 9; index < others.length; index += 10) others[index].tags.push(RARE);
      expect(evidenceFor(PLANTED, [...others, ...planted], TODAY).companion).toEqual({ key: RARE, count: 5 });
    }
  });
});
