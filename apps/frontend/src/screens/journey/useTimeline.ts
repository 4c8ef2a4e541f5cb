import { useEffect, useRef, useState } from 'react';
import { useJournal } from '../../hooks/useApp';
import type { Feed, Loaded, TimelineView } from '../../stores/timeline';

/** The pages read so far, and the view they belong to: the old one until the first page of a new one arrives. */
export function useTimeline<View extends TimelineView>(
  view: View,
): { loaded?: Loaded & { view: View }; more(): void } {
  const { timeline } = useJournal();
  const feed = useRef<Feed>(null);
  const [state, setState] = useState<{ loaded?: Loaded & { view: View }; error?: unknown }>({});
  useEffect(() => {
    feed.current = timeline.follow(
      view,
      (loaded) => setState({ loaded: { ...loaded, view } }),
      (error) => setState({ error }),
    );
    return feed.current.stop;
  }, [timeline, view]);

  if (state.error) throw state.error;
  return { loaded: state.loaded, more: () => void feed.current?.more() };
}
