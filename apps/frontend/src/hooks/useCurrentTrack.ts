import type { LibraryItem } from '@desktide/shared/schemas/library';
import { useStore } from 'zustand';
import { useJournal } from './useApp';

/** Null while the player is stopped. */
export function useCurrentTrack(): LibraryItem | null {
  return useStore(useJournal().player.state, (state) => state.track);
}
