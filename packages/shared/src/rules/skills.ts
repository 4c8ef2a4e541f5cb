import type { Body, Item } from '../schemas/records';
import { spelling } from './search';
import { foldAccents, oneLine } from './text';

export const SKILL_LEVELS = [1, 2, 3, 4, 5] as const;

export type SkillLevel = (typeof SKILL_LEVELS)[number];

type Skill = Item<'skill'>;

export function tidySkill(typed: Body<'skill'>): Body<'skill'> {
  return { ...typed, name: oneLine(typed.name) };
}

function plainName(name: string): string {
  return oneLine(name).split(' ').map(spelling).join(' ');
}

/** Another skill of the same name. "dam phan" repeats "Đàm phán", but two accented names must agree. */
export function repeatedSkill({ id, name }: Skill, skills: readonly Skill[]): Skill | undefined {
  // Two offline phones can each add the same skill, and both must stay editable.
  if (skills.some((stored) => stored.id === id && stored.name === name)) return undefined;
  const typed = plainName(name);
  return skills.find((other) => {
    const listed = plainName(other.name);
    return (
      other.id !== id && (listed === typed || foldAccents(listed) === typed || listed === foldAccents(typed))
    );
  });
}

export function strongestFirst(a: Skill, b: Skill): number {
  return b.level - a.level || a.name.localeCompare(b.name, 'vi');
}
