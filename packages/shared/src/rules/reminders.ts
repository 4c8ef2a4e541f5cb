import { addDays, dayOf, type Day } from './days';

export const USUAL_REMINDER_TIME = '17:00';

/** Each day has a reminder of its own, so that one can be skipped. iOS keeps no more than 64. */
const REMINDER_DAYS = 60;

/** Until this hour, the night still belongs to the workday before it. */
const NIGHT_ENDS = 4;

/** The reminders still to come, at `time` on the device's own clock, for the days not yet logged. */
export function comingReminders(
  time: string,
  now: number,
  loggedDays: readonly Day[],
): { day: Day; at: number }[] {
  return Array.from({ length: REMINDER_DAYS }, (_, ahead) => addDays(dayOf(now), ahead))
    .map((day) => ({ day, at: new Date(`${day}T${time}:00`).getTime() }))
    .filter(({ day, at }) => at > now && !loggedDays.includes(day));
}

/** The day that a check-in is for, when it is opened from the reminder of `remindedOn`. */
export function dayToLog(remindedOn: Day, now: number): Day {
  const today = dayOf(now);
  return remindedOn === addDays(today, -1) && new Date(now).getHours() < NIGHT_ENDS ? remindedOn : today;
}
