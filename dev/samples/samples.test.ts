import { addDays, dayOf, daysEnding } from '@desktide/shared/rules/days';
import { evidenceFor } from '@desktide/shared/rules/evidence';
import { daysOf, findPatterns } from '@desktide/shared/rules/patterns';
import { streakOf } from '@desktide/shared/rules/streak';
import { id as uuid } from '@desktide/shared/schemas/fields';
import { refusalOf } from '@desktide/shared/schemas/records';
import { describe, expect, test } from 'vitest';
import { sampleJournal } from './index';

const WEEK = daysEnding('2027-01-17', 7);

const LIVES = [
  {
    language: 'en',
    weekly: 'meeting-overload',
    weekday: 1,
    pair: ['deadline-pressure', 'after-hours'],
    lifts: ['progress', 'support'],
    eased: 'unclear-direction',
  },
  {
    language: 'vi',
    weekly: 'overload',
    weekday: 0,
    pair: ['client-friction', 'exhaustion'],
    lifts: ['learning', 'recognition'],
    eased: 'colleague-friction',
  },
] as const;

describe.each(LIVES)('the $language sample journal, on each day of the week', (life) => {
  const entriesOn = (today: string) =>
    sampleJournal(life.language, today).flatMap(({ id, type, body }) =>
      type === 'entry' ? { id, ...body } : [],
    );

  test('holds only records that the server accepts, none from today or later', () => {
    for (const today of WEEK) {
      for (const { id, type, updatedAt, body } of sampleJournal(life.language, today)) {
        expect(refusalOf(type, body), JSON.stringify(body)).toBeNull();
        expect(uuid.parse(id)).toBe(id);
        const dates = [dayOf(updatedAt), ...(JSON.stringify(body).match(/\b\d{4}-\d\d-\d\d\b/g) ?? [])];
        expect(dates.filter((day) => day >= today)).toEqual([]);
      }
    }
  });

  test('keeps the same ids, each used once', () => {
    const [first, ...rest] = WEEK.map((today) => sampleJournal(life.language, today).map(({ id }) => id));
    for (const ids of rest) expect([...new Set(ids)]).toEqual(first);
  });

  test('goes back about 90 days and ends on a streak of a few', () => {
    for (const today of WEEK) {
      const days = daysOf(entriesOn(today));
      expect(daysEnding(addDays(today, -85), 5)).toContain(days[0]);
      expect([3, 4, 5, 6]).toContain(streakOf(days, today).current);
    }
  });

  test('shows what weighs, what lifts and what has eased', () => {
    for (const today of WEEK) {
      const entries = entriesOn(today);
      const { patterns, eased } = findPatterns(entries, daysOf(entries).length, today);
      expect(patterns.map(({ tag }) => tag)).toEqual(
        expect.arrayContaining([life.weekly, ...life.pair, ...life.lifts]),
      );
      expect(eased.map(({ tag }) => tag)).toContain(life.eased);
    }
  });

  test('has one pattern with a weekday and one with a companion', () => {
    for (const today of WEEK) {
      const entries = entriesOn(today);
      expect(evidenceFor(life.weekly, entries, today).weekday?.key).toBe(life.weekday);
      expect(evidenceFor(life.pair[0], entries, today).companion?.key).toBe(life.pair[1]);
    }
  });
});
