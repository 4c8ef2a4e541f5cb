import { isChoice } from '@desktide/shared/content/questions';
import { isValue } from '@desktide/shared/content/reflection';
import { nearestMood } from '@desktide/shared/rules/moods';
import type { Entry } from '@desktide/shared/schemas/records';
import type { TFunction } from 'i18next';

/** What an entry is called in a list: its title, its answer, or else its mood. */
export function entryTitle(t: TFunction, { title, choice, mood }: Entry): string {
  if (title) return title;
  if (isChoice(choice)) return t(`checkIn.choices.${choice}`);
  return t(`entry.feeling.${nearestMood(mood ?? 3)}`);
}

export function valueNames(t: TFunction, values: readonly string[]): string {
  return values
    .filter(isValue)
    .map((value) => t(`values.${value}`))
    .join(', ');
}

/** Short facts on one line. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
