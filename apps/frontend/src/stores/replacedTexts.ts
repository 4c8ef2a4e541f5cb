import { textOf, textsLost, withText, type EntryText } from '@desktide/shared/rules/entryTexts';
import { bodyOf } from '@desktide/shared/rules/forms';
import { keepTexts, keptTexts, type ReplacedText } from '../db/replacedTexts';
import type { Base, Query } from './base';

export type { ReplacedText };

/** What an entry said here before another device's version took its place. */
export interface ReplacedTexts {
  of(entryId: string): Query<ReplacedText[]>;
  /** The text that gives way is kept in its turn. */
  restore(entryId: string, text: EntryText): Promise<void>;
}

export function createReplacedTexts({ services, database, records }: Base): ReplacedTexts {
  return {
    of: (id) => ({
      key: `replaced texts ${id}`,
      subjects: ['entry'],
      async read() {
        const [entry, kept] = await Promise.all([records.get('entry', id), keptTexts(database, id)]);
        return kept.filter(({ field, text }) => entry && text !== textOf(entry, field));
      },
    }),
    async restore(id, text) {
      const entry = await records.get('entry', id);
      if (!entry) return;
      const givingWay = textsLost(entry, withText(entry, text));
      await database.transaction((sql) => keepTexts(sql, id, givingWay, services.now()));
      await records.revise('entry', id, (stored) => bodyOf({ ...withText(stored ?? entry, text), id }));
    },
  };
}
