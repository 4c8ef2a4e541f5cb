import { expect, test } from 'vitest';
import { describeCrash } from '../src/rules/crashes';

const MESSAGE = 'Cannot parse: Họp với Lan\n    at Lan (salary.js:30:40)';

test.each([
  ['Hermes', `TypeError: ${MESSAGE}\n    at save (address at /data/app/index.bundle:1:204)`, 'index.bundle'],
  [
    'V8',
    `TypeError: ${MESSAGE}\n    at async save (https://example.com/index.js?user=lan:1:204)`,
    'index.js',
  ],
  ['Safari', 'save@https://example.com/index.js:1:204', 'index.js'],
])('a %s stack yields its frames and nothing from the message', (_engine, stack, file) => {
  const error = Object.assign(new TypeError(MESSAGE), { stack });

  expect(describeCrash(error)).toEqual({
    errorType: 'TypeError',
    frames: [{ name: 'save', file, line: 1, column: 204 }],
  });
});

test('a thrown string is reported by its type alone', () => {
  expect(describeCrash(MESSAGE)).toEqual({ errorType: 'string', frames: [] });
});
