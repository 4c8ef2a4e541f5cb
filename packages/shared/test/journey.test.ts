import fc from 'fast-check';
import { expect, test } from 'vitest';
import { reflection } from '../../../test/support/records';
import { bestPassage, searchFor, searchKeys } from '../src/rules/search';
import { repeatedSkill } from '../src/rules/skills';
import { foldAccents } from '../src/rules/text';
import { periodStart } from '../src/rules/timeline';

const written = (fields) => ({ type: 'entry', record: reflection({ ...fields, tags: [] }).body });
const finds = (query, item) =>
  searchFor(query, () => []).every((keys) => keys.some((key) => searchKeys(item).includes(key)));

test('any text is found by its own words, in capitals, decomposed or without accents', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aàắệđĐhoòqúuýyn5%"\'🎯 \n'), maxLength: 30 });
  fc.assert(
    fc.property(text, (moment) =>
      [moment, moment.toUpperCase(), moment.normalize('NFD'), foldAccents(moment)].every((query) =>
        finds(query, written({ moment })),
      ),
    ),
  );
});

test('a result shows the passage with most of the words, marked as they were typed', () => {
  const moment = 'Khách muốn bàn lại giá'.normalize('NFD');
  const { text, spans } = bestPassage(written({ takeaway: 'Hỏi giá trước', moment }), 'ban giá');
  expect(spans.map(({ start, end }) => text.slice(start, end).normalize())).toEqual(['bàn', 'giá']);
});

test.each([
  [' ĐÀM   phán ', 'Đàm phán'],
  ['Đàm phán'.normalize('NFD'), 'Đàm phán'],
  ['dam phan', 'Đàm phán'],
  ['Hoà giải', 'Hòa giải'],
  ['Viết', 'viet'],
  ['Đàm phàn', undefined],
  ['C#', undefined],
])('a new skill named %j repeats %j', (name, repeated) => {
  const skills = ['Đàm phán', 'Hòa giải', 'viet', 'C++'].map((listed) => ({
    id: listed,
    name: listed,
    level: 3,
  }));
  expect(repeatedSkill({ id: 'new', name, level: 1 }, skills)?.name).toBe(repeated);
});

test('a skill that two phones both added can still change its level', () => {
  const twins = ['a', 'b'].map((id) => ({ id, name: 'Excel', level: 2 }));
  expect(repeatedSkill({ ...twins[0], level: 4 }, twins)).toBeUndefined();
});

test.each([
  ['2027-01-12', 12, '2026-01-13'],
  ['2027-12-31', 12, '2027-01-01'],
  ['2027-05-31', 3, '2027-03-01'],
  ['2028-02-29', 12, '2027-03-01'],
])('on %s the last %i months begin on %s', (today, months, first) => {
  expect(periodStart(today, months)).toBe(first);
});
