import { expect, test } from 'vitest';
import { openWriter } from './support/writing';

test.each([
  ['Asia/Ho_Chi_Minh', '01-12 06:30'],
  ['America/Los_Angeles', '01-12 20:30'],
])('an entry takes the local date in %s, not the one in UTC', async (zone, time) => {
  const phone = await openWriter(zone);
  await phone.at(time).checkIn();
  expect(await phone.dates()).toEqual(['2027-01-12']);
  expect(await phone.journal.insights.moods('2027-01-01', phone.today()).read()).toEqual([
    { day: '2027-01-12', mood: 3 },
  ]);
  expect(await phone.streak()).toEqual({ current: 1, best: 1 });
});

test('neither travel nor an edit re-dates an entry', async () => {
  const phone = await openWriter();
  await phone.at('01-11 22:00').checkIn();
  const id = await phone.at('01-12 08:00').checkIn();
  phone.at('01-14 20:00').flyTo('America/Los_Angeles');
  await phone.edit(id, { note: 'Edited' });
  expect(await phone.dates()).toEqual(['2027-01-12', '2027-01-11']);
  expect(await phone.streak()).toEqual({ current: 0, best: 2 });
});

test('flying back into yesterday keeps the streak', async () => {
  const phone = await openWriter();
  for (const time of ['01-11 09:00', '01-12 09:00', '01-13 00:20']) await phone.at(time).checkIn();
  phone.flyTo('America/Los_Angeles');
  expect(await phone.dates()).toContain('2027-01-13');
  expect(await phone.streak()).toEqual({ current: 2, best: 3 });
  expect(await phone.at('01-13 00:00').streak()).toEqual({ current: 3, best: 3 });
});

test('a day of 23 or 25 hours is one day', async () => {
  const spring = await openWriter('America/New_York');
  for (const day of [13, 14, 15]) await spring.at(`03-${day} 23:30`).checkIn();
  expect(await spring.streak()).toEqual({ current: 3, best: 3 });

  const autumn = await openWriter('America/New_York');
  for (const time of ['00:10', '23:50']) await autumn.at(`11-07 ${time}`).checkIn();
  expect(await autumn.streak()).toEqual({ current: 1, best: 1 });
});

test('a streak stands through the first empty day, and the best one is kept', async () => {
  const phone = await openWriter();
  for (const day of [4, 5, 6, 7, 8]) await phone.at(`01-0${day} 18:00`).checkIn();
  expect(await phone.at('01-09 23:59').streak()).toEqual({ current: 5, best: 5 });
  expect(await phone.at('01-10 00:00').streak()).toEqual({ current: 0, best: 5 });
  await phone.at('01-11 09:00').checkIn();
  expect(await phone.streak()).toEqual({ current: 1, best: 5 });
});

test('a draft logs no day until it is finished, and then the day it was begun', async () => {
  const phone = await openWriter();
  const { entries } = phone.journal;
  await phone.at('01-11 09:00').checkIn();
  const form = phone.at('01-12 09:00').reflectionForm();
  await entries.reflectionDraft.keep({ id: form.id, form, step: 3 });
  expect((await phone.at('01-13 09:00').streak()).current).toBe(0);

  await entries.add((await entries.reflectionDraft.load()).form);
  expect(await phone.dates()).toEqual(['2027-01-12', '2027-01-11']);
  expect((await phone.streak()).current).toBe(2);
});

test('deleting the only entry of a day takes that day out of the streak', async () => {
  const phone = await openWriter();
  const id = await phone.at('01-11 09:00').checkIn();
  await phone.at('01-12 09:00').checkIn();
  await phone.journal.entries.remove(id);
  expect(await phone.streak()).toEqual({ current: 1, best: 1 });
});
