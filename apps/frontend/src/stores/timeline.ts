import { TIMELINE_TYPES, type TimelineItem } from '@desktide/shared/rules/timeline';
import pLimit from 'p-limit';
import { timelinePage, type TimelineView } from '../db/timeline';
import type { Base } from './base';
import { createWatcher } from './watcher';

export type { TimelineView };

const PAGE = 30;

/** The part of a view that has been read so far, newest first. */
export interface Loaded {
  items: TimelineItem[];
  hasMore: boolean;
}

export interface Feed {
  /** Adds the next page. */
  more(): Promise<void>;
  stop(): void;
}

export interface Timeline {
  /** Gives the first page, and whatever has been loaded again after each change. */
  follow(view: TimelineView, onResult: (loaded: Loaded) => void, onError: (error: unknown) => void): Feed;
}

export function createTimeline(base: Base): Timeline {
  const watch = createWatcher(base);
  return {
    follow(view, onResult, onError) {
      const inTurn = pLimit(1);
      let loaded: Loaded = { items: [], hasMore: false };
      let stopped = false;
      const wanted = (): boolean => !stopped && !base.closing.aborted;

      async function readOn(kept: TimelineItem[], count: number): Promise<Loaded> {
        const page = await timelinePage(base.database, view, count + 1, kept.at(-1));
        loaded = { items: [...kept, ...page.slice(0, count)], hasMore: page.length > count };
        return loaded;
      }

      const read = (): Promise<Loaded> => inTurn(() => readOn([], Math.max(PAGE, loaded.items.length)));
      const stopWatching = watch({ key: 'timeline', subjects: TIMELINE_TYPES, read }, onResult, onError);
      return {
        more: () =>
          inTurn(async () => {
            if (!loaded.hasMore) return;
            try {
              await readOn(loaded.items, PAGE);
              if (wanted()) onResult(loaded);
            } catch (error) {
              if (wanted()) onError(error);
            }
          }),
        stop() {
          stopped = true;
          stopWatching();
        },
      };
    },
  };
}
