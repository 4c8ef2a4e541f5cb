import { clickButton, getButton, getRadio, getTextbox } from './controls';
import type { App } from './fixtures';

export function getEntryCards({ page }: App, text: string) {
  return page.getByRole('button', { name: text });
}

export function getStreakBadge(app: App, dayCount: number) {
  return getButton(app, 'today.streak', { count: dayCount });
}

/** Starts and ends on Today. */
export async function saveCheckIn(app: App, { mood = 3, note = '' } = {}) {
  await clickButton(app, `moods.${mood}`);
  await getTextbox(app, 'checkIn.note').fill(note);
  await clickButton(app, 'common.save');
  await getButton(app, 'today.reflect').waitFor();
}

/** Starts on Today and ends on step 2. */
export async function startReflection(app: App, title: string, eventType?: string) {
  await clickButton(app, 'today.reflect');
  if (eventType) await getRadio(app, `events.${eventType}.name`).click();
  await getTextbox(app, 'reflection.event.label').fill(title);
  await clickButton(app, 'common.next');
}

/** Starts on Today and ends on the detail screen of the new entry. */
export async function saveReflection(
  app: App,
  fields: { title: string; moment: string; takeaway: string; eventType?: string; values?: string[] },
) {
  await startReflection(app, fields.title, fields.eventType);
  await getTextbox(app, 'reflection.moment.label').fill(fields.moment);
  await clickButton(app, 'common.next');
  for (const value of fields.values ?? []) {
    await app.page.getByRole('checkbox', { name: app.t(`values.${value}`), exact: true }).click();
  }
  await clickButton(app, 'common.next');
  await getTextbox(app, 'reflection.takeaway.label').fill(fields.takeaway);
  await clickButton(app, 'common.finish');
  await getButton(app, 'common.edit').waitFor();
}
