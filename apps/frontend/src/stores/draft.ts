import { localValue, putLocal } from '../db/local';
import type { Base } from './base';

/** An unfinished form, kept on the device. It carries the id of the record that it will become. */
export interface Draft<T extends { id: string }> {
  load(): Promise<T | null>;
  /** Null discards it. Resolves once this value, or a later one, is committed. */
  keep(value: T | null): Promise<void>;
}

export function createDraft<T extends { id: string }>({ database, records }: Base, key: string): Draft<T> {
  let latest: T | null = null;
  let waiting: Promise<void> | null = null;

  return {
    async load() {
      const draft = await localValue<T>(database, key).get();
      // A draft that has become a record is over, whatever was written to it afterwards.
      return draft && !(await records.everStored(draft.id)) ? draft : null;
    },
    // Every keystroke is written at once; those that arrive while a write waits its turn share it.
    keep(value) {
      latest = value;
      const write = (waiting ??= database.transaction((sql) => {
        waiting = null;
        return putLocal(sql, key, latest);
      }));
      return write.finally(() => {
        if (waiting === write) waiting = null;
      });
    },
  };
}
