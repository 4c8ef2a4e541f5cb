import { expect, test } from 'vitest';
import { openWriter } from './support/writing';

const BY_CHIP = { choice: 'tight-deadline' };
const BY_WORDS = { note: 'Missed the deadline again' };

const counts = async (phone) => (await phone.findings()).patterns.map(({ tag, count }) => [tag, count]);

async function withSevenDays() {
  const phone = await openWriter();
  for (const day of ['06', '07', '08', '09', '10', '11', '12']) await phone.at(`01-${day} 09:00`).checkIn();
  return phone;
}

test('a pattern appears with the seventh logged day, which a draft is not', async () => {
  const phone = await openWriter();
  for (const day of [4, 5, 6, 7]) await phone.at(`01-0${day} 09:00`).checkIn(BY_CHIP);
  for (const day of [4, 5, 6, 7, 8, 9]) await phone.at(`01-0${day} 18:00`).checkIn();
  const form = phone.at('01-10 09:00').reflectionForm({ eventType: 'deadline' });
  await phone.journal.entries.reflectionDraft.keep({ id: form.id, form, step: 3 });
  expect(await phone.findings()).toMatchObject({ daysToGo: 1, patterns: [] });

  await phone.checkIn();
  expect(await counts(phone)).toEqual([['deadline-pressure', 4]]);
});

test('days logged long ago count towards seven, and an entry leaves a pattern after 30 days', async () => {
  const phone = await openWriter();
  for (const day of [1, 2, 3, 4]) await phone.at(`2026-11-0${day} 09:00`).checkIn();
  for (const day of ['02', '15', '31']) await phone.at(`01-${day} 09:00`).checkIn(BY_CHIP);
  expect(await counts(phone)).toEqual([['deadline-pressure', 3]]);
  expect(await phone.at('02-01 00:00').findings()).toMatchObject({ daysToGo: 0, patterns: [] });
});

test('a pattern follows each save, edit and delete, and counts an entry once', async () => {
  const phone = await withSevenDays();
  const three = [['deadline-pressure', 3]];
  await phone.checkIn(BY_CHIP);
  await phone.checkIn({ ...BY_CHIP, ...BY_WORDS });
  expect(await counts(phone)).toEqual([]);
  const id = await phone.checkIn(BY_WORDS);
  expect(await counts(phone)).toEqual(three);
  await phone.edit(id, { note: 'Lunch outside' });
  expect(await counts(phone)).toEqual([]);
  await phone.edit(id, BY_WORDS);
  expect(await counts(phone)).toEqual(three);
  expect(
    (await phone.journal.insights.evidence('deadline-pressure', phone.today()).read()).entries,
  ).toHaveLength(3);
  await phone.journal.entries.remove(id);
  expect(await counts(phone)).toEqual([]);
});

test('notes in two languages make one pattern', async () => {
  const phone = await withSevenDays();
  for (const note of ['Lại sát deadline', 'Lại sát deadline', BY_WORDS.note]) await phone.checkIn({ note });
  expect(await counts(phone)).toEqual([['deadline-pressure', 3]]);
});

test('a corrected tag stays corrected through later edits', async () => {
  const phone = await openWriter();
  const id = await phone.checkIn(BY_WORDS);
  await phone.journal.entries.correctTag(id, 'deadline-pressure', false);
  await phone.journal.entries.correctTag(id, 'learning', true);
  await phone.edit(id, { ...BY_CHIP, note: 'Missed the deadline again. Exhausted' });
  expect((await phone.entry(id)).tags).toEqual(['exhaustion', 'learning']);
});

test('a takeaway is a plan, and earns no tag', async () => {
  const phone = await openWriter();
  await phone.journal.entries.add(
    phone.reflectionForm({ takeaway: BY_WORDS.note, valueNote: 'I was exhausted' }),
  );
  expect(await phone.all()).toMatchObject([{ tags: ['exhaustion'] }]);
});

test('a day plots the mean of its moods, and a day with none has no point', async () => {
  const phone = await openWriter();
  for (const mood of [1, 4]) await phone.checkIn({ mood });
  await phone.journal.entries.add(phone.at('01-13 09:00').reflectionForm());
  expect(await phone.journal.insights.moods('2027-01-01', phone.today()).read()).toEqual([
    { day: '2027-01-12', mood: 2.5 },
  ]);
  expect((await phone.streak()).current).toBe(2);
});
