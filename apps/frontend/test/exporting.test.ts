import { TAGS } from '@desktide/shared/content/tags';
import { expect, test } from 'vitest';
import {
  assessment,
  checkIn,
  daysAgo,
  itemOf,
  milestone,
  reflection,
  skill,
  topic,
  topicStep,
} from '../../../test/support/records';
import { createI18n } from '../src/i18n';
import { formatDocument, omitParagraphs } from '../src/i18n/exportDocument';
import { formatsFor } from '../src/i18n/formats';
import { openWriter } from './support/writing';

const voice = (language) => ({ t: createI18n(language).t, formats: formatsFor(language) });

async function exportText(phone, choice, { language = 'en', omittedIds = [] } = {}) {
  const { exporter } = phone.journal;
  const document = await exporter.queryDocument(choice, voice(language)).read();
  await exporter.shareText(choice, formatDocument(voice(language).t, omitParagraphs(document, omittedIds)));
  const { text } = phone.services.sharing.shared.at(-1);
  expect(text[0], 'The mark that says it is UTF-8').toBe('\ufeff');
  return text.slice(1);
}

const story = (fields = {}) =>
  reflection({
    title: 'Đàm phán 🎯',
    eventType: 'win',
    mood: 2,
    moment: 'Khách hỏi lại.\nTôi chờ.',
    values: ['honesty', 'courage'],
    valueNote: 'Nói thật {{date}}',
    takeaway: 'Hỏi trước',
    tags: ['client-friction'],
    followUp: { answer: 'tried', on: '2027-01-12', note: 'Ổn' },
    ...fields,
  });

test('everything is written out by date, in words, with the text as typed and no draft', async () => {
  const phone = await openWriter();
  const listening = topic({ status: 'done', completedOn: '2027-01-08' });
  const doneAt = Date.parse('2027-01-08T10:00');
  await phone.store([
    story(),
    reflection({ title: 'Đàm phán 🎯', eventType: null, tags: [] }),
    milestone({ date: '2027-01-05', note: 'Six people' }),
    checkIn({ occurredOn: '2027-01-08', questionId: 'pace', choice: 'stayed-late', note: 'Payroll' }),
    listening,
    topicStep({ topicId: listening.id, text: 'Then ask', order: 1, doneAt }),
    topicStep({ topicId: listening.id, text: 'Say it back', order: 0, doneAt }),
    assessment({ takenAt: Date.parse('2026-12-31T06:00') }),
    skill(),
  ]);
  const form = phone.reflectionForm({ title: 'Unfinished' });
  await phone.journal.entries.reflectionDraft.keep({ id: form.id, form, step: 1 });
  await phone.journal.entries.remove(await phone.checkIn({ note: 'Deleted' }));

  expect(await exportText(phone, { purpose: 'everything' })).toMatchInlineSnapshot(`
    "MY WORK JOURNAL
    31 December 2026 – 12 January 2027
    1 milestone · 2 reflections · 1 check-in · 1 finished topic · 1 self-assessment

    Thursday, 31 December 2026
    --------
    Self-assessment: 45 of 75
    Clarity 3.0 · Boundaries 3.0 · Dialogue 3.0 · Growth 3.0 · Resilience 3.0

    Tuesday, 5 January 2027
    --------
    Milestone: Team lead (Promotion)
    Six people

    Friday, 8 January 2027
    --------
    Check-in
    Mood: Okay
    What was the pace like? Stayed late
    Note: Payroll
    Tags: Working after hours

    Finished topic: Listening
    - Say it back
    - Then ask

    Tuesday, 12 January 2027
    --------
    Reflection: Đàm phán 🎯
    The moment: Khách hỏi lại.
    Tôi chờ.
    What mattered: Honesty, Courage. Nói thật {{date}}
    Takeaway: Hỏi trước
    How it went: Ổn
    Event: A win
    Mood: Low
    Tags: Difficult clients

    Reflection: Đàm phán 🎯
    The moment: We showed the new version.
    Takeaway: Ask first

    Skills
    --------
    Negotiation: Capable · 3 of 5
    "
  `);
});

test.each(['en', 'vi'])(
  'a year’s review in %s has every story, and no mood, tag or check-in',
  async (language) => {
    const phone = await openWriter();
    const ages = Array.from({ length: 400 }, (_, age) => age);
    await phone.store(ages.map((age) => checkIn({ occurredOn: daysAgo(age), note: 'Private' })));
    await phone.store(ages.map((age) => story({ occurredOn: daysAgo(age), title: `#${age}` })));

    const text = await exportText(
      phone,
      { purpose: 'review', first: daysAgo(365), last: daysAgo(1) },
      { language },
    );
    expect(text.match(/#\d+/g)).toEqual(
      ages
        .slice(1, 366)
        .reverse()
        .map((age) => `#${age}`),
    );
    const { t } = voice(language);
    const hidden = ['moods.2', 'events.win.name', 'entry.kinds.checkin', ...TAGS.map((tag) => `tags.${tag}`)];
    expect(['Private', ...hidden.map((key) => t(key))].filter((words) => text.includes(words))).toEqual([]);
  },
);

test('a review has one section per kind of record, with milestones first', async () => {
  const phone = await openWriter();
  const listening = topic({ status: 'done', completedOn: '2027-01-02' });
  await phone.store([
    assessment({ takenAt: Date.parse('2026-12-31T06:00') }),
    listening,
    topicStep({ topicId: listening.id, text: 'Say it back', doneAt: Date.parse('2027-01-02T10:00') }),
    reflection({ occurredOn: '2027-01-04' }),
    milestone({ date: '2027-01-05', note: 'Six people' }),
    milestone({ date: '2027-01-01', title: 'First talk', category: 'other' }),
    skill(),
  ]);

  expect(await exportText(phone, { purpose: 'review' })).toMatchInlineSnapshot(`
    "NOTES FOR MY REVIEW
    31 December 2026 – 5 January 2027
    2 milestones · 1 reflection · 1 finished topic · 1 self-assessment

    Milestones
    --------
    First talk
    1 January 2027

    Team lead
    5 January 2027 · Promotion
    Six people

    Moments I learned from
    --------
    Demo
    4 January 2027
    The moment: We showed the new version.
    Takeaway: Ask first

    What I practised
    --------
    Listening
    2 January 2027
    - Say it back

    Self-assessment
    --------
    45 of 75
    31 December 2026
    Clarity 3.0 · Boundaries 3.0 · Dialogue 3.0 · Growth 3.0 · Resilience 3.0

    Skills
    --------
    Negotiation: Capable · 3 of 5
    "
  `);
});

test('an omitted record leaves no text, heading or count', async () => {
  const phone = await openWriter();
  await phone.store([milestone()]);
  const expected = await exportText(phone, { purpose: 'review' });

  const omitted = story();
  await phone.store([omitted]);
  expect(await exportText(phone, { purpose: 'review' }, { omittedIds: [omitted.id] })).toBe(expected);
});

test('a period with nothing in it gives no text', async () => {
  const phone = await openWriter();
  await phone.store([checkIn(), skill()]);
  expect(await phone.journal.exporter.queryDocument({ purpose: 'review' }, voice('en')).read()).toBeNull();
});

test('a shared story tells what happened without its mood or tags', async () => {
  const phone = await openWriter();
  await phone.journal.exporter.shareStory(itemOf(story()), voice('vi'));
  expect(phone.services.sharing.shared[0].text).toMatchInlineSnapshot(`
    "Đàm phán 🎯
    12 tháng 1, 2027

    Khoảnh khắc đó: Khách hỏi lại.
    Tôi chờ.

    Điều quan trọng: Trung thực, Can đảm. Nói thật {{date}}

    Điều rút ra: Hỏi trước

    Kết quả: Ổn"
  `);
});

test('signing out deletes the cached copy of an export', async () => {
  const phone = await openWriter();
  await phone.store([story()]);
  await exportText(phone, { purpose: 'everything' });
  await phone.app.session.signOut(async () => true);
  expect(phone.services.sharing.shared).toEqual([]);
});
