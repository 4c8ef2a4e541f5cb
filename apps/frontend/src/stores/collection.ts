import { editsOf } from '@desktide/shared/rules/forms';
import { tidyMilestone } from '@desktide/shared/rules/milestones';
import { strongestFirst, tidySkill } from '@desktide/shared/rules/skills';
import type { Body, Item } from '@desktide/shared/schemas/records';
import type { Base, Query } from './base';

export type CollectionType = 'milestone' | 'skill';

/** Records that are each written on one plain form. */
export interface Collection<T extends CollectionType> {
  type: T;
  all: Query<Item<T>[]>;
  get(id: string): Promise<Item<T> | null>;
  /** `initial` is what the form opened with: the fields left alone keep what another phone wrote meanwhile. */
  save(form: Item<T>, initial: Item<T>): Promise<void>;
  remove(id: string): Promise<void>;
}

function createCollection<T extends CollectionType>(
  { records }: Base,
  type: T,
  tidy: (typed: Body<T>) => Body<T>,
  order: (a: Item<T>, b: Item<T>) => number = () => 0,
): Collection<T> {
  return {
    type,
    all: { key: `every ${type}`, subjects: [type], read: async () => (await records.list(type)).sort(order) },
    get: (id) => records.get(type, id),
    save: (form, initial) =>
      records.revise(type, form.id, (stored) => {
        const { id, ...body } = { ...initial, ...stored, ...editsOf(form, initial) };
        return tidy(body as Body<T>);
      }),
    remove: (id) => records.write({ type, id, body: null }),
  };
}

/** Newest first. */
export function createMilestones(base: Base): Collection<'milestone'> {
  return createCollection(base, 'milestone', tidyMilestone);
}

export function createSkills(base: Base): Collection<'skill'> {
  return createCollection(base, 'skill', tidySkill, strongestFirst);
}
