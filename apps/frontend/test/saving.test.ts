import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { canSaveCheckIn, isStepDone, isWorthKeeping } from '@desktide/shared/rules/forms';
import { expect, test } from 'vitest';
import { openWriter } from './support/writing';

/** Holds back every write of a draft until the returned function is called. */
function holdDraftWrites(phone) {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  phone.services.databases.before = (sql) => sql.includes('INTO local') && held;
  return release;
}

function typeTakeaway(phone, form, text) {
  for (let length = 1; length <= text.length; length++) {
    phone.journal.entries.reflectionDraft.keep({
      id: form.id,
      form: { ...form, takeaway: text.slice(0, length) },
      step: 3,
    });
  }
}

const fileOf = (phone) => join(phone.services.databases.folder, `journal-${phone.journal.account.userId}.db`);

test('a draft survives closing the app, to its last keystroke', async () => {
  const phone = await openWriter();
  typeTakeaway(phone, phone.reflectionForm(), 'Khách hỏi lại về giá.');
  await phone.restart();
  expect(await phone.journal.entries.reflectionDraft.load()).toMatchObject({
    step: 3,
    form: { takeaway: 'Khách hỏi lại về giá.' },
  });
});

test('a slow or late draft write does not undo Finish', async () => {
  const phone = await openWriter();
  const form = phone.reflectionForm();
  const release = holdDraftWrites(phone);
  typeTakeaway(phone, form, 'Ask first');
  const finished = phone.journal.entries.add(form);
  release();
  await finished;
  typeTakeaway(phone, form, 'A');

  await phone.restart();
  expect(await phone.all()).toMatchObject([{ takeaway: 'Ask first' }]);
  expect(await phone.journal.entries.reflectionDraft.load()).toBeNull();
});

test('a slow draft write does not undo Discard', async () => {
  const phone = await openWriter();
  const release = holdDraftWrites(phone);
  typeTakeaway(phone, phone.reflectionForm(), 'Ask first');
  await new Promise(setImmediate);
  const discarded = phone.journal.entries.reflectionDraft.keep(null);
  release();
  await discarded;

  await phone.restart();
  expect(await phone.all()).toEqual([]);
  expect(await phone.journal.entries.reflectionDraft.load()).toBeNull();
});

test('saving one form three times at once gives one entry', async () => {
  const phone = await openWriter();
  const form = phone.reflectionForm();
  await Promise.all([1, 2, 3].map(() => phone.journal.entries.add(form)));
  expect(await phone.all()).toHaveLength(1);
});

test.each(['INTO records', 'COMMIT'])(
  'a save that fails at %s stores nothing, and works the next time',
  async (step) => {
    const phone = await openWriter();
    const form = phone.reflectionForm({ title: 'Mất hợp đồng' });
    phone.services.databases.before = (sql) =>
      sql.includes(step) && Promise.reject(new Error('database or disk is full'));
    await expect(phone.journal.entries.add(form)).rejects.toMatchObject({ code: 'storage' });
    expect(await phone.all()).toEqual([]);

    phone.services.databases.before = () => {};
    await phone.journal.entries.add(form);
    expect(await phone.all()).toMatchObject([{ title: 'Mất hợp đồng' }]);
  },
);

test('a journal that will not open is left as it is, and opens on Retry once it can', async () => {
  const phone = await openWriter();
  await phone.checkIn({ note: 'Still here' });
  const file = fileOf(phone);
  const whole = readFileSync(file);
  const damaged = Buffer.from(whole).fill(7, 0, 64);
  writeFileSync(file, damaged);

  await phone.restart();
  expect(phone.app.session.state.getState().status).toBe('failed');
  expect(readFileSync(file).equals(damaged)).toBe(true);

  writeFileSync(file, whole);
  await phone.app.session.start();
  expect(await phone.all()).toMatchObject([{ note: 'Still here' }]);
});

test('a journal written by a newer app is not touched', async () => {
  const phone = await openWriter();
  const other = await phone.services.databases.open(`journal-${phone.journal.account.userId}.db`);
  await other.execAsync('PRAGMA user_version = 99');
  await other.closeAsync();
  await phone.restart();
  expect(phone.app.session.state.getState()).toEqual({ status: 'failed', reason: 'journal_too_new' });
});

test('the text of a deleted entry is gone from the file', async () => {
  const phone = await openWriter();
  const id = await phone.checkIn({ note: 'between ourselves' });
  expect(readFileSync(fileOf(phone)).includes('between ourselves')).toBe(true);
  await phone.journal.entries.remove(id);
  expect(readFileSync(fileOf(phone)).includes('between ourselves')).toBe(false);
});

test('an edit keeps what changed meanwhile, and the fields of a newer app', async () => {
  const phone = await openWriter();
  const id = await phone.checkIn({ note: 'v1', weather: 'rain' });
  const opened = await phone.entry(id);
  await phone.edit(id, { mood: 5 });
  await phone.journal.entries.edit({ ...opened, note: 'v2' }, opened);
  expect(await phone.entry(id)).toMatchObject({ note: 'v2', mood: 5, weather: 'rain' });
});

test('saving an edit brings back an entry that was deleted meanwhile', async () => {
  const phone = await openWriter();
  const opened = await phone.entry(await phone.checkIn({ note: 'v1' }));
  await phone.journal.entries.remove(opened.id);
  await phone.journal.entries.edit({ ...opened, note: 'v2' }, opened);
  expect(await phone.all()).toEqual([{ ...opened, note: 'v2' }]);
});

test('pasted line ends and stray spaces are tidied, and the words stay as typed', async () => {
  const phone = await openWriter();
  const title = 'Họp quý'.normalize('NFD');
  await phone.journal.entries.add(
    phone.reflectionForm({
      title: ` ${title}\r\n`,
      moment: 'One\r\nTwo ',
      valueNote: ' \n',
      takeaway: 'Ask\nfirst',
    }),
  );
  expect(await phone.all()).toMatchObject([
    { title, moment: 'One\nTwo', valueNote: null, takeaway: 'Ask first' },
  ]);
});

test('the form and the database count characters as the reader does', async () => {
  const phone = await openWriter();
  const note = `${'a'.repeat(139)}👩🏽‍💻`;
  const form = { ...phone.journal.entries.newForm('checkin'), mood: 3 };
  expect([note, `${note}b`].map((text) => canSaveCheckIn({ ...form, note: text }))).toEqual([true, false]);
  await expect(phone.checkIn({ note: `${note}b` })).rejects.toMatchObject({ code: 'invalid_record' });
  expect(await phone.entry(await phone.checkIn({ note }))).toMatchObject({ note });
});

test('one character with a hundred thousand accents is refused as too large', async () => {
  const phone = await openWriter();
  await expect(phone.checkIn({ note: `e${'\u0301'.repeat(100_000)}` })).rejects.toMatchObject({
    code: 'record_too_large',
  });
});

test('spaces neither fill a required field nor make a draft', async () => {
  const form = { ...(await openWriter()).journal.entries.newForm('reflection'), title: ' \u00a0\u200b' };
  expect(isStepDone(form, 'event')).toBe(false);
  expect(isWorthKeeping(form)).toBe(false);
});
