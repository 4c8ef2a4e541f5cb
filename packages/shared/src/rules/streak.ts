import { dayNumber, type Day } from './days';

export interface Streak {
  current: number;
  best: number;
}

/** `loggedDays` are distinct and in order. Today is still open, so a run that reached yesterday stands. */
export function streakOf(loggedDays: readonly Day[], today: Day): Streak {
  const now = dayNumber(today);
  const streak = { current: 0, best: 0 };
  let run = 0;
  let previous = NaN;
  for (const day of loggedDays.map(dayNumber)) {
    run = day === previous + 1 ? run + 1 : 1;
    previous = day;
    streak.best = Math.max(streak.best, run);
    if (day === now || day === now - 1) streak.current = run;
  }
  return streak;
}
