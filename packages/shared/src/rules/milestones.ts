import { TEXT_LIMITS } from '../schemas/limits';
import type { Body } from '../schemas/records';
import { fitsLimit, oneLine, paragraphs } from './text';

type Milestone = Body<'milestone'>;

export function isMilestoneOverLimit({ title, note }: Milestone): boolean {
  return !fitsLimit(title, TEXT_LIMITS.milestoneTitle) || !fitsLimit(note ?? '', TEXT_LIMITS.milestoneNote);
}

export function tidyMilestone(typed: Milestone): Milestone {
  return { ...typed, title: oneLine(typed.title), note: paragraphs(typed.note ?? '') || null };
}
