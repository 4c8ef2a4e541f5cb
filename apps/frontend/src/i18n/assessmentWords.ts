import { STATEMENTS, TOP_TOTAL } from '@desktide/shared/content/assessment';
import type { Result } from '@desktide/shared/rules/assessment';
import type { TFunction } from 'i18next';

export function totalWords(t: TFunction, total: number): string {
  return t('assessment.total', { total, top: TOP_TOTAL });
}

/** Names the earlier figure and not the difference, which would not add up once thirds are rounded. */
export function changeWords(t: TFunction, now: number, before: number, shown = String(before)): string {
  return t(`assessment.change.${now > before ? 'up' : now < before ? 'down' : 'same'}`, { before: shown });
}

export function totalChangeWords(t: TFunction, { attempt, previous }: Result): string | null {
  return previous && changeWords(t, attempt.total, previous.total);
}

export function unfinishedWords(t: TFunction, answers: readonly number[]): string {
  return t('assessment.unfinished', { done: answers.length, total: STATEMENTS.length });
}
