import { expect, test } from 'vitest';
import { addDays, daysBetween, daysOfMonth, monthStart, weekdayOf } from '../src/rules/days';

test('dates carry over months, years and leap days', () => {
  expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
  expect(daysBetween('2027-01-01', '2029-01-01')).toBe(731);
  expect(monthStart('2027-01-31', 1)).toBe('2027-02-01');
  expect(monthStart('2027-01-31', -13)).toBe('2025-12-01');
  expect(daysOfMonth('2028-02-10')).toHaveLength(29);
});

test('a week runs from Monday to Sunday', () => {
  expect(['2027-01-04', '2027-01-10'].map(weekdayOf)).toEqual([0, 6]);
});
