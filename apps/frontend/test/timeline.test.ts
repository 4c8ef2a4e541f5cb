import { searchFor } from '@desktide/shared/rules/search';
import { TIMELINE_FILTERS } from '@desktide/shared/rules/timeline';
import { expect, onTestFinished, test } from 'vitest';
import {
  assessment,
  checkIn,
  daysAgo,
  milestone,
  reflection,
  skill,
  topic,
} from '../../../test/support/records';
import { createI18n } from '../src/i18n';
import { searchLabels } from '../src/i18n/searchLabels';
import { openWriter } from './support/writing';

async function follow(phone, view) {
  let arrived;
  const next = () => new Promise((resolve) => (arrived = resolve));
  const first = next();
  const shown = { items: [], hasMore: false, next };
  const feed = phone.journal.timeline.follow(
    view,
    (loaded) => arrived(Object.assign(shown, loaded)),
    (error) => arrived(Promise.reject(error)),
  );
  onTestFinished(feed.stop);
  await first;
  return Object.assign(shown, feed);
}

async function listed(phone, { filter = 'all', query = '', language = 'en' } = {}) {
  const search = searchFor(query, () => searchLabels(createI18n(language).t));
  const { items } = await follow(phone, { filter, search });
  return items.map(({ type, record }) => record.title ?? record.name ?? record.note ?? record.choice ?? type);
}

async function withNotes(...notes) {
  const phone = await openWriter();
  await phone.journal.entries.add({
    ...phone.journal.entries.newForm('checkin'),
    mood: 3,
    choice: 'learned',
  });
  for (const [index, note] of notes.entries()) await phone.checkIn({ note, occurredOn: daysAgo(index) });
  return phone;
}

test('the timeline merges four kinds of record by date, and the filter picks one', async () => {
  const phone = await openWriter();
  await phone.store([
    milestone({ title: 'Team lead', date: daysAgo(7) }),
    checkIn({ note: 'Quiet day', occurredOn: daysAgo(1) }),
    topic({ name: 'Listening', status: 'done', completedOn: daysAgo(2) }),
    topic({ name: 'Still at it' }),
    assessment({ takenAt: Date.parse('2027-01-09T06:30') }),
    reflection({ title: 'Demo', occurredOn: daysAgo(400) }),
    skill(),
  ]);
  const shown = await Promise.all(
    TIMELINE_FILTERS.map(async (filter) => [filter, await listed(phone, { filter })]),
  );
  expect(Object.fromEntries(shown)).toEqual({
    all: ['Quiet day', 'Listening', 'assessment', 'Team lead', 'Demo'],
    entry: ['Quiet day', 'Demo'],
    reflection: ['Demo'],
    milestone: ['Team lead'],
    assessment: ['assessment'],
    topic: ['Listening'],
  });
});

test.each([
  ['Asia/Ho_Chi_Minh', '01-12 06:30'],
  ['America/Los_Angeles', '01-12 20:30'],
])('the timeline and the calendar show the local date in %s', async (zone, time) => {
  const phone = await openWriter(zone);
  await phone.at(time).checkIn();
  expect((await follow(phone, { filter: 'all' })).items).toMatchObject([{ day: '2027-01-12' }]);
  expect(await phone.journal.insights.days('2027-01-01', '2027-01-31').read()).toEqual([
    { day: '2027-01-12', entries: 1, mood: 3 },
  ]);
});

test('a calendar day takes its mean mood, and none from a reflection without one', async () => {
  const phone = await openWriter();
  await phone.store([
    checkIn({ mood: 2 }),
    checkIn({ mood: 5 }),
    reflection(),
    reflection({ occurredOn: daysAgo(1) }),
  ]);
  expect(await phone.journal.insights.days('2027-01-01', '2027-01-31').read()).toEqual([
    { day: '2027-01-12', entries: 3, mood: 4 },
    { day: '2027-01-11', entries: 1, mood: null },
  ]);
});

test('pages neither skip nor repeat records of one day and time, even as the journal changes', async () => {
  const phone = await openWriter();
  const records = Array.from({ length: 100 }, (_, index) => milestone({ date: daysAgo(1 + (index % 2)) }));
  await phone.store(records);
  const shown = await follow(phone, { filter: 'all' });
  expect(shown.items).toHaveLength(30);
  await shown.more();

  const gone = shown.items[40].record.id;
  await Promise.all([shown.next(), phone.journal.milestones.remove(gone)]);
  const [, added] = await Promise.all([shown.next(), phone.checkIn()]);
  expect(shown.items).toHaveLength(60);
  while (shown.hasMore) await shown.more();

  const expected = [added, ...records.map(({ id }) => id).filter((id) => id !== gone)];
  expect(shown.items.map(({ record }) => record.id).sort()).toEqual(expected.sort());
});

test.each([
  ['ban', ['Bán thêm gói', 'Bàn giao dự án']],
  ['bán', ['Bán thêm gói']],
  ['  BÁN '.normalize('NFD'), ['Bán thêm gói']],
  ['du an ban', ['Bàn giao dự án']],
  ['"bàn giao"', ['Bàn giao dự án']],
  ['an', ['Bàn giao dự án']],
  ['%', []],
  ['"', []],
  ["_' OR 1=1 --", []],
  ['choice', []],
])('searching for %j respects the accents typed and takes signs as text', async (query, found) => {
  expect(await listed(await withNotes('Bán thêm gói', 'Bàn giao dự án'), { query })).toEqual(found);
});

test('a search finds a word however a keyboard wrote it', async () => {
  const [composed, decomposed, other] = ['Hòa giải', 'HOÀ vốn'.normalize('NFD'), 'Đàm phán 🎯 giảm 5%'];
  const phone = await withNotes(composed, decomposed, other);
  for (const query of ['hòa', 'hoà', 'hoa'])
    expect(await listed(phone, { query })).toEqual([composed, decomposed]);
  for (const query of ['dam ph', 'đàm', '🎯', '%', '5%'])
    expect(await listed(phone, { query })).toEqual([other]);
});

test('a record is found by the answer, mood, tag or category on its card, in the language shown', async () => {
  const phone = await openWriter();
  await phone.store([
    checkIn({ choice: 'stayed-late', note: 'Payroll' }),
    checkIn({ mood: 5, note: 'Friday' }),
    milestone({ title: 'Team lead' }),
  ]);
  const answer = createI18n('vi').t('checkIn.choices.stayed-late');
  for (const query of ['stayed late', 'late payroll', 'after hours'])
    expect(await listed(phone, { query })).toEqual(['Payroll']);
  expect(await listed(phone, { query: answer, language: 'vi' })).toEqual(['Payroll']);
  expect(await listed(phone, { query: 'very good' })).toEqual(['Friday']);
  expect(await listed(phone, { query: 'thang chuc', language: 'vi' })).toEqual(['Team lead']);
  expect(await listed(phone, { query: 'promotion', filter: 'entry' })).toEqual([]);
});

test.each([
  ['event type', 'win'],
  ['value', 'courage'],
])('a reflection is found by its %s', async (_field, query) => {
  const phone = await openWriter();
  await phone.store([
    reflection({ title: 'Closing Halden', eventType: 'win', values: ['courage'] }),
    reflection({ title: 'The wrong quote', eventType: 'mistake', values: ['quality'] }),
  ]);
  expect(await listed(phone, { query })).toEqual(['Closing Halden']);
});

test('a search follows edits and deletions, and takes a pasted page', async () => {
  const phone = await openWriter();
  const id = await phone.checkIn({ note: 'Budget' });
  await phone.edit(id, { note: 'Roadmap' });
  expect(await listed(phone, { query: 'budget' })).toEqual([]);
  expect(await listed(phone, { query: 'road' })).toEqual(['Roadmap']);
  expect(await listed(phone, { query: Array.from({ length: 5000 }, (_, n) => n).join(' ') })).toEqual([]);
  await phone.journal.entries.remove(id);
  expect(await listed(phone, { query: 'road' })).toEqual([]);
});

test('saving a milestone twice gives one, and an edit keeps what another phone changed', async () => {
  const { milestones } = (await openWriter()).journal;
  const blank = { id: crypto.randomUUID(), title: '', date: '2019-03-01', category: 'other', note: null };
  const typed = { ...blank, title: '  Team\n lead ', note: ' \n' };
  await Promise.all([milestones.save(typed, blank), milestones.save(typed, blank)]);
  const [opened] = await milestones.all.read();
  await milestones.save({ ...opened, note: 'One\r\nTwo' }, opened);
  await milestones.save({ ...opened, category: 'promotion' }, opened);
  expect(await milestones.all.read()).toEqual([
    { ...blank, title: 'Team lead', category: 'promotion', note: 'One\nTwo' },
  ]);
});
