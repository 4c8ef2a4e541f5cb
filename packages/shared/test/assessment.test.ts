import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assessmentBody, lowestDimension, retakeDay } from '../src/rules/assessment';
import { refusalOf } from '../src/schemas/records';

const dimensionAnswers = fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 3, maxLength: 3 });
const answerGroups = fc.array(dimensionAnswers, { minLength: 5, maxLength: 5 });

function buildAttempt(scores: number[], takenAt = 0) {
  const answers = scores.flatMap((score) => [score, score, score]);
  return { id: 'attempt', ...assessmentBody(answers, takenAt) };
}

test('a dimension score is the mean of its three answers', () => {
  fc.assert(
    fc.property(answerGroups, (groups) => {
      const scores = assessmentBody(groups.flat(), 0).dimensionScores.map(({ score }) => score);
      expect(scores).toEqual(groups.map(([a, b, c]) => (a + b + c) / 3));
    }),
  );
});

test('the total is the sum of all answers', () => {
  expect(buildAttempt([1, 2, 3, 5, 5]).total).toBe(48);
});

test('any complete set of answers passes the record schema', () => {
  fc.assert(
    fc.property(answerGroups, (groups) => {
      expect(refusalOf('assessment', assessmentBody(groups.flat(), 0))).toBeNull();
    }),
  );
});

test('a tie for the lowest dimension goes to the first, without a previous attempt', () => {
  expect(lowestDimension({ attempt: buildAttempt([4, 2, 4, 2, 3]), previous: null })).toBe('boundaries');
});

test('a tie for the lowest dimension goes to the one that decreased', () => {
  const previous = buildAttempt([5, 2, 4, 4, 3]);
  expect(lowestDimension({ attempt: buildAttempt([4, 2, 4, 2, 3]), previous })).toBe('growth');
});

test('five equal scores have no lowest dimension', () => {
  expect(lowestDimension({ attempt: buildAttempt([3, 3, 3, 3, 3]), previous: null })).toBeNull();
});

test.each(['00:05', '23:55'])('a retake is suggested 30 calendar days after an attempt at %s', (time) => {
  expect(retakeDay(buildAttempt([3, 3, 3, 3, 3], Date.parse(`2027-01-12T${time}`)))).toBe('2027-02-11');
});
