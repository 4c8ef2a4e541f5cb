import { SKILL_LEVELS, type SkillLevel } from '@desktide/shared/rules/skills';
import type { TFunction } from 'i18next';

export function levelWords(t: TFunction, level: number): string {
  const name = t(`skill.levels.${level as SkillLevel}.name`);
  return t('skill.standing', { name, level, top: SKILL_LEVELS.length });
}
