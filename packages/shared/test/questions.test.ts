import { expect, test } from 'vitest';
import { CHOICE_TAGS, QUESTION_CHOICES, QUESTIONS } from '../src/content/questions';
import { isLifting, TAGS } from '../src/content/tags';
import { daysEnding, weekdayOf } from '../src/rules/days';
import { questionAfter, questionOfDay } from '../src/rules/questions';

const tagsOffered = (question) => QUESTION_CHOICES[question].map((choice) => CHOICE_TAGS[choice]);

test.each(QUESTIONS)('the question "%s" has three to five answers, and one for a good day', (question) => {
  expect([3, 4, 5]).toContain(tagsOffered(question).length);
  expect(tagsOffered(question).some((tag) => tag === null || isLifting(tag))).toBe(true);
});

test('in any 30 days, answers alone can make a pattern of every tag', () => {
  for (const last of daysEnding('2027-12-31', 200)) {
    const offered = daysEnding(last, 30).flatMap((day) => tagsOffered(questionOfDay(day)));
    expect(TAGS.filter((tag) => offered.filter((other) => other === tag).length < 3)).toEqual([]);
  }
});

test('someone who works Monday to Friday meets every question, and never the same two days running', () => {
  const days = daysEnding('2027-03-31', 60);
  expect(new Set(days.filter((day) => weekdayOf(day) < 5).map(questionOfDay))).toEqual(new Set(QUESTIONS));
  expect(days.slice(1).filter((day, index) => questionOfDay(day) === questionOfDay(days[index]))).toEqual([]);
});

test('"Another question" goes through them all', () => {
  const seen = [QUESTIONS[3]];
  while (seen.length < QUESTIONS.length) seen.push(questionAfter(seen.at(-1)));
  expect(new Set(seen)).toEqual(new Set(QUESTIONS));
});
