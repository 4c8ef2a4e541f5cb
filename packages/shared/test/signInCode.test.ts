import { expect, test } from 'vitest';
import { parseCodeInput } from '../src/rules/signInCode';

test.each([
  ['a typed digit', '20', '204', '204'],
  ['a code with spaces', '', ' 204 816 ', '204816'],
  ['full-width digits', '', '２０４８１６', '204816'],
  ['the whole mail', '', 'Your Desktide sign-in code is 204816\n\nIt works once, for 10 minutes.', '204816'],
  ['a code pasted after a wrong code', '111111', '111111204816', '204816'],
  ['a code pasted after a partial code', '20', '20204816', '204816'],
  ['a digit typed after a wrong code', '111111', '1111112', '2'],
])('parses %s', (_description, previousCode, inputText, expected) => {
  expect(parseCodeInput(inputText, previousCode)).toBe(expected);
});
