import type { Tag } from '@desktide/shared/content/tags';
import { dayOf, type Day } from '@desktide/shared/rules/days';
import { corrected } from '@desktide/shared/rules/entryTags';
import { blankForm, bodyOf, editsOf, type EntryForm } from '@desktide/shared/rules/forms';
import { oneLine } from '@desktide/shared/rules/text';
import type { Entry } from '@desktide/shared/schemas/records';
import { entriesBetween, latestReflections } from '../db/entries';
import type { Base, Query } from './base';
import { createDraft, type Draft } from './draft';

/** How many reflections back Today looks for a takeaway. */
const TAKEAWAYS_IN_REACH = 50;

export type FollowUpAnswer = NonNullable<Entry['followUp']>['answer'];
export type ReflectionDraft = { id: string; form: EntryForm; step: number };

export interface Entries {
  byId(id: string): Query<Entry | null>;
  /** Newest first. */
  between(first: Day, last: Day): Query<Entry[]>;
  latestReflections: Query<Entry[]>;
  noteDraft: Draft<{ id: string; note: string }>;
  reflectionDraft: Draft<ReflectionDraft>;
  /** The id is made here, so saving the same form twice gives one entry. */
  newForm(kind: Entry['kind'], day?: Day): EntryForm;
  add(form: EntryForm): Promise<void>;
  edit(form: EntryForm, original: Entry): Promise<void>;
  remove(id: string): Promise<void>;
  correctTag(id: string, tag: Tag, belongs: boolean): Promise<void>;
  /** With no `note`, an earlier one stays. */
  followUp(id: string, answer: FollowUpAnswer, note?: string): Promise<void>;
}

export function createEntries(base: Base): Entries {
  const { services, records } = base;
  const subjects = ['entry'];
  const noteDraft: Entries['noteDraft'] = createDraft(base, 'draft.note');
  const reflectionDraft: Entries['reflectionDraft'] = createDraft(base, 'draft.reflection');

  return {
    byId: (id) => ({ key: `entry ${id}`, subjects, read: () => records.get('entry', id) }),
    between: (first, last) => ({
      key: `entries ${first} ${last}`,
      subjects,
      read: () => entriesBetween(records, first, last),
    }),
    latestReflections: {
      key: 'latest reflections',
      subjects,
      read: () => latestReflections(records, TAKEAWAYS_IN_REACH),
    },
    noteDraft,
    reflectionDraft,
    newForm: (kind, day = dayOf(services.now())) => blankForm(kind, services.newId(), day, services.now()),
    async add(form) {
      await records.write({
        type: 'entry',
        id: form.id,
        body: bodyOf({ ...form, createdAt: services.now() }),
      });
      // The entry is safe, and a draft that outlives its entry is never offered again.
      (form.kind === 'checkin' ? noteDraft : reflectionDraft).keep(null).catch(() => {});
    },
    // If another phone has deleted the entry meanwhile, the edit brings it back: no writing is lost.
    edit: (form, original) =>
      records.revise('entry', form.id, (stored) =>
        bodyOf({ ...(stored ?? original), ...editsOf(form, original), id: form.id }),
      ),
    remove: (id) => records.write({ type: 'entry', id, body: null }),
    correctTag: (id, tag, belongs) =>
      records.revise('entry', id, (stored) =>
        stored ? bodyOf({ ...stored, ...corrected(stored, tag, belongs), id }) : undefined,
      ),
    followUp: (id, answer, typed) =>
      records.revise('entry', id, (stored) => {
        if (!stored) return undefined;
        const note = oneLine(typed ?? stored.followUp?.note ?? '') || null;
        return { ...stored, followUp: { answer, on: dayOf(services.now()), note } };
      }),
  };
}
