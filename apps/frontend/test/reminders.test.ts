import { dayOf } from '@desktide/shared/rules/days';
import { expect, test } from 'vitest';
import { testNotifier } from './support/notifier';
import { openWriter } from './support/writing';

const WORDS = {
  language: 'en',
  channel: 'Daily reminder',
  title: 'How was work?',
  body: 'A mood is enough.',
};

async function openPhone(zone?) {
  const system = testNotifier();
  const writer = await openWriter(zone, { notifier: system });
  const opened = [];
  const phone = Object.assign(writer, {
    system,
    opened,
    launch: (words = WORDS) => writer.journal.reminders.keep(words, (day) => opened.push(day)),
    async set(time) {
      await writer.journal.reminders.setTime(time);
      await writer.journal.reminders.settled();
    },
    async comeBack() {
      writer.services.inForeground.set(false);
      writer.services.inForeground.set(true);
      await writer.journal.reminders.settled();
    },
    /** The local times of the reminders that arrive until then. */
    async until(local) {
      await writer.journal.reminders.settled();
      return system
        .deliver(`2027-${local}`)
        .map(({ at }) => `${dayOf(at).slice(5)} ${new Date(at).toTimeString().slice(0, 5)}`);
    },
  });
  phone.launch();
  return phone;
}

test('a logged day gets no reminder, and the days after get one each with the app closed', async () => {
  const phone = await openPhone();
  await phone.set('18:00');
  await phone.at('01-12 17:30').checkIn({ note: 'Chốt báo giá' });
  expect(await phone.until('01-14 23:59')).toEqual(['01-13 18:00', '01-14 18:00']);
  expect(phone.system.shown[0]).toMatchObject({ title: WORDS.title, body: WORDS.body });
  expect(JSON.stringify(phone.system)).not.toContain('báo giá');
});

test('today’s reminder still comes after logging yesterday, or deleting today’s only entry', async () => {
  const phone = await openPhone();
  await phone.set('18:00');
  await phone.checkIn({ occurredOn: '2027-01-11' });
  await phone.journal.entries.remove(await phone.checkIn());
  expect(await phone.until('01-12 23:59')).toEqual(['01-12 18:00']);
});

test('a reminder that has arrived goes away once the day is logged', async () => {
  const phone = await openPhone();
  await phone.set('18:00');
  expect(await phone.until('01-12 18:00')).toHaveLength(1);
  await phone.at('01-12 19:00').checkIn();
  expect(await phone.until('01-12 23:59')).toEqual([]);
  expect(phone.system.shown).toEqual([]);
});

test.each([
  ['01-12 21:05', '2027-01-12'],
  ['01-13 00:15', '2027-01-12'],
  ['01-13 03:59', '2027-01-12'],
  ['01-13 04:00', '2027-01-13'],
  ['01-14 00:15', '2027-01-14'],
])('the reminder of 12 January, tapped on %s, opens a check-in for %s', async (tapped, day) => {
  const phone = await openPhone();
  await phone.set('21:00');
  await phone.until('01-12 21:00');
  phone.at(tapped);
  phone.system.tap(phone.system.shown[0].id);
  expect(phone.opened).toEqual([day]);
});

test('after a new time, a move and a restart there is one reminder a day, on the local clock', async () => {
  const phone = await openPhone();
  await phone.set('18:00');
  await phone.set('19:30');
  const kept = [...phone.system.pending];
  phone.flyTo('Asia/Tokyo');
  await phone.restart();
  // A phone that is switched off closes no journal, and keeps its schedule.
  phone.system.pending = kept;
  phone.launch();
  expect(await phone.until('01-14 23:59')).toEqual(['01-12 19:30', '01-13 19:30', '01-14 19:30']);
});

test('a reminder keeps its hour when the clocks change', async () => {
  const phone = await openPhone('America/New_York');
  phone.at('03-13 09:00');
  await phone.set('18:00');
  expect(await phone.until('03-15 23:59')).toEqual(['03-13 18:00', '03-14 18:00', '03-15 18:00']);
});

test('withdrawing permission shows on return, and granting it brings one reminder back', async () => {
  const phone = await openPhone();
  const { permission, allow } = phone.journal.reminders;
  await phone.set('18:00');
  phone.system.status = 'denied';
  await phone.comeBack();
  expect(permission.getState()).toBe('denied');
  await allow();
  expect(phone.system.timesInSettings).toBe(1);

  phone.system.status = 'granted';
  await phone.comeBack();
  expect(permission.getState()).toBe('granted');
  expect(await phone.until('01-12 23:59')).toEqual(['01-12 18:00']);
});

test('a time set on another phone asks for no permission until the user allows it here', async () => {
  const phone = await openPhone();
  await phone.journal.preferences.set({ reminderTime: '18:00' });
  await phone.comeBack();
  expect(phone.system).toMatchObject({ timesAsked: 0, pending: [] });
  await phone.journal.reminders.allow();
  expect(await phone.until('01-12 23:59')).toEqual(['01-12 18:00']);
});

test('reminders follow the language, and end when turned off or signed out', async () => {
  const phone = await openPhone();
  const { reminders } = phone.journal;
  await phone.set('18:00');
  phone.launch({ ...WORDS, language: 'vi', title: 'Hôm nay thế nào?' });
  await reminders.settled();
  expect(phone.system.pending.map(({ title }) => title)).toEqual(Array(60).fill('Hôm nay thế nào?'));

  await phone.set(null);
  expect(phone.system.pending).toEqual([]);

  await phone.set('18:00');
  await phone.app.session.signOut(async () => true);
  await reminders.settled();
  expect(phone.system.pending).toEqual([]);
});
