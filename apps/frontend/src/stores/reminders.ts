import { addDays, dayOf, type Day } from '@desktide/shared/rules/days';
import { comingReminders, dayToLog } from '@desktide/shared/rules/reminders';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { loggedBetween } from '../db/entries';
import type { Notification, Notifier, Permission } from '../platform/notifier';
import type { Base } from './base';
import type { PreferenceStore } from './preferences';

/** All that a reminder says. It never holds anything from the journal. */
export interface ReminderWords {
  language: string;
  channel: string;
  title: string;
  body: string;
}

export interface Reminders {
  /** Null until it is known, and where there are no notifications. */
  permission: StoreApi<Permission | null>;
  /** Null turns them off. Turning them on is the one moment at which the app asks for permission. */
  setTime(time: string | null): Promise<void>;
  /** Asks for permission, or opens the system's settings once it has been refused. */
  allow(): Promise<void>;
  /** Keeps the phone's schedule in step with the journal, until the returned stop is called. */
  keep(words: ReminderWords, onTap: (dayToLog: Day) => void): () => void;
  /** Resolves once the schedule has caught up with the changes so far. */
  settled(): Promise<void>;
}

/** Leaves alone the notifications that are already right. */
async function replaceSchedule(notifier: Notifier, wanted: Notification[]): Promise<void> {
  const scheduled = await notifier.scheduled();
  const stale = scheduled.filter((id) => !wanted.some((one) => one.id === id));
  // First, because iOS drops whatever is scheduled past its limit.
  await Promise.all(stale.map(notifier.cancel));
  await Promise.all(wanted.filter(({ id }) => !scheduled.includes(id)).map(notifier.schedule));
}

export function createReminders(
  { services, database, changes, closing }: Base,
  preferences: PreferenceStore,
): Reminders {
  const { notifier, now } = services;
  const permission = createStore<Permission | null>(() => null);
  const inTurn = pLimit(1);
  let words: ReminderWords | null = null;

  /** What fails here is tried again at the next save or return to the app. */
  function queue(work: (phone: Notifier) => Promise<void>): void {
    if (notifier) inTurn(work, notifier).catch(() => {});
  }

  async function arrange(phone: Notifier): Promise<void> {
    if (!words || closing.aborted) return;
    const { language, channel, ...text } = words;
    await phone.nameChannel(channel);
    permission.setState(await phone.permission());
    const { reminderTime } = await preferences.all.read();
    const today = dayOf(now());
    const logged = (await loggedBetween(database, today, addDays(today, 1))).map((entry) => entry.occurredOn);
    const coming =
      reminderTime && permission.getState() === 'granted' ? comingReminders(reminderTime, now(), logged) : [];
    // Another time, zone or language gives another id, and so a new notification.
    await replaceSchedule(
      phone,
      coming.map(({ day, at }) => ({ ...text, at, id: `${day}_${at}_${language}` })),
    );
    if (logged.includes(today)) await phone.dismissAll();
  }

  function refresh(): void {
    if (inTurn.pendingCount === 0) queue(arrange);
  }

  async function ask(): Promise<void> {
    await notifier?.askPermission();
    refresh();
  }

  closing.addEventListener('abort', () =>
    queue(async (phone) => {
      await replaceSchedule(phone, []);
      await phone.dismissAll();
    }),
  );

  return {
    permission,
    async setTime(reminderTime) {
      const before = await preferences.all.read();
      await preferences.set({ reminderTime });
      if (reminderTime && !before.reminderTime) await ask();
    },
    allow: async () => (permission.getState() === 'denied' ? notifier?.openSettings() : ask()),
    keep(given, onTap) {
      words = given;
      refresh();
      const stops = [
        changes.subscribe(({ subjects }) => {
          if (subjects.includes('entry') || subjects.includes('preference')) refresh();
        }),
        services.inForeground.subscribe(() => services.inForeground.get() && refresh()),
        notifier?.onTap((id) => onTap(dayToLog(id.slice(0, id.indexOf('_')), now()))),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    settled: () => inTurn(() => {}),
  };
}
