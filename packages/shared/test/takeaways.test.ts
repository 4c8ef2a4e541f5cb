import { expect, test } from 'vitest';
import { checkIn, daysAgo, itemOf, reflection, TODAY } from '../../../test/support/records';
import { returningTakeaway } from '../src/rules/takeaways';

const wrote = (age, tags, answer?, answeredAgo?) =>
  itemOf(
    reflection({
      occurredOn: daysAgo(age),
      tags,
      followUp: answer && { answer, on: daysAgo(answeredAgo), note: null },
    }),
  );
const todayWith = (...tags) => [itemOf(checkIn({ tags }))];

test('the takeaway from the last time a situation came up beats a later one', () => {
  const reflections = [wrote(1, ['progress']), wrote(5, ['overload']), wrote(9, ['overload'])];
  expect(returningTakeaway(reflections, todayWith('progress', 'overload'), TODAY)).toEqual({
    reflection: reflections[1],
    tag: 'overload',
  });
});

test('with no such situation today, the latest takeaway shows', () => {
  const reflections = [wrote(1, ['progress']), wrote(5, ['overload'])];
  expect(returningTakeaway(reflections, todayWith('mistake'), TODAY)).toEqual({
    reflection: reflections[0],
    tag: null,
  });
});

test('a takeaway that was tried or let go stays away, and "Not yet" returns the next day', () => {
  const reflections = [wrote(2, [], 'tried', 1), wrote(3, [], 'let-go', 1), wrote(4, [], 'not-yet', 1)];
  expect(returningTakeaway(reflections, [], TODAY).reflection).toBe(reflections[2]);
  expect(returningTakeaway(reflections.slice(0, 2), [], TODAY)).toBeNull();
});

test('after one answer, no other card takes its place that day', () => {
  expect(returningTakeaway([wrote(2, [], 'not-yet', 0), wrote(3, [])], [], TODAY)).toBeNull();
});
