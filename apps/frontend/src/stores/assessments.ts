import { assessmentBody, type Attempt, type Result } from '@desktide/shared/rules/assessment';
import type { Base, Query } from './base';
import { createDraft, type Draft } from './draft';

/** The answers so far, in the order asked, and the question on screen. */
export interface AnswerSheet {
  id: string;
  answers: number[];
  question: number;
}

export interface Assessments {
  /** Newest first. */
  history: Query<Result[]>;
  byId(id: string): Query<Result | null>;
  draft: Draft<AnswerSheet>;
  unfinished: Query<AnswerSheet | null>;
  /** The id is made here, so finishing the same sheet twice gives one attempt. */
  newSheet(): AnswerSheet;
  /** With `original`, corrects that attempt and keeps its date. */
  save(sheet: AnswerSheet, original?: Attempt): Promise<void>;
  remove(id: string): Promise<void>;
}

const DRAFT_KEY = 'draft.assessment';

export function createAssessments(base: Base): Assessments {
  const { services, records, changes } = base;
  const { load, keep } = createDraft<AnswerSheet>(base, DRAFT_KEY);
  const subjects = ['assessment'];

  async function history(): Promise<Result[]> {
    const attempts = await records.list('assessment');
    // The stored day follows the time zone of the moment, so after travel it can be out of order.
    attempts.sort((a, b) => b.takenAt - a.takenAt);
    return attempts.map((attempt, index) => ({ attempt, previous: attempts[index + 1] ?? null }));
  }

  return {
    history: { key: 'assessments', subjects, read: history },
    byId: (id) => ({
      key: `assessment ${id}`,
      subjects,
      read: async () => (await history()).find(({ attempt }) => attempt.id === id) ?? null,
    }),
    draft: {
      load,
      async keep(sheet) {
        await keep(sheet);
        changes.announce({ subjects: [DRAFT_KEY], toSend: false });
      },
    },
    unfinished: { key: DRAFT_KEY, subjects: [DRAFT_KEY, ...subjects], read: load },
    newSheet: () => ({ id: services.newId(), answers: [], question: 0 }),
    async save({ id, answers }, original) {
      await records.revise('assessment', id, (stored) => ({
        ...stored,
        ...assessmentBody(answers, original?.takenAt ?? services.now()),
      }));
      // A draft that outlives its attempt is never offered again.
      if (!original) keep(null).catch(() => {});
    },
    remove: (id) => records.write({ type: 'assessment', id, body: null }),
  };
}
