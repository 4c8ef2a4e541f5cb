import { isItemLocked, localizeItem } from '@desktide/shared/rules/library';
import type { LibraryItem } from '@desktide/shared/schemas/library';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { fetchFileAddress } from '../api/library';
import type { AudioEvent, AudioOutput, AudioSource } from '../platform/audio';
import { Failure, failureCode, type FailureCode } from '../platform/failure';
import type { Base } from './base';
import type { Downloads } from './downloads';
import { isPlanActive, type Premium } from './premium';

/** Past this position, `skipToPrevious` restarts the current track. */
const RESTART_THRESHOLD_SEC = 3;

export interface PlayerState {
  /** Null while the player is stopped. */
  track: LibraryItem | null;
  status: 'loading' | 'playing' | 'paused';
  positionSec: number;
  isRepeating: boolean;
  failure: FailureCode | null;
}

export interface Player {
  state: StoreApi<PlayerState>;
  /** Plays `track`, then the unlocked tracks that follow it in `queue`. */
  play(track: LibraryItem, queue: LibraryItem[]): void;
  pause(): void;
  /** Also retries after a failure. */
  resume(): void;
  seek(positionSec: number): void;
  skipToNext(): void;
  skipToPrevious(): void;
  toggleRepeat(): void;
  stop(): void;
}

interface ResolvedSource extends AudioSource {
  /** Epoch milliseconds at which the signed URL expires. Infinity for a free or downloaded track. */
  expiresAt: number;
}

const STOPPED = { track: null, status: 'paused', positionSec: 0, failure: null } as const;

export function createPlayer(base: Base, downloads: Downloads, premium: Premium): Player {
  const { services, appearance, api, closing } = base;
  const state = createStore<PlayerState>(() => ({ ...STOPPED, isRepeating: false }));
  let queue: LibraryItem[] = [];
  let output: AudioOutput | null = null;
  /** The source that `output` holds for the current track. Null if it must be loaded before playing. */
  let source: ResolvedSource | null = null;
  /** Incremented to invalidate a load in flight. */
  let loadId = 0;

  function isLocked(track: LibraryItem): boolean {
    return isItemLocked(track, isPlanActive(premium.plan.getState(), services.now()));
  }

  async function resolveSource(track: LibraryItem): Promise<ResolvedSource> {
    if (isLocked(track)) throw new Failure('premium_required');
    const item = localizeItem(track, appearance.state.getState().language);
    const file = await downloads.findFile(item);
    if (file) return { uri: file.uri, title: item.title, expiresAt: Infinity };
    const { url, expiresInSec } = await fetchFileAddress(api, item.id, item.language);
    const expiresAt = item.premium ? services.now() + expiresInSec * 1000 : Infinity;
    return { uri: services.serverUrl + url, title: item.title, expiresAt };
  }

  function canPlayToEnd(track: LibraryItem, positionSec: number): boolean {
    const remainingMs = ((track.durationSec ?? 0) - positionSec) * 1000;
    return source !== null && !isLocked(track) && services.now() + remainingMs < source.expiresAt;
  }

  function discardSource(): void {
    loadId++;
    source = null;
    output?.pause();
  }

  function pauseWithFailure(failure: FailureCode): void {
    discardSource();
    state.setState({ status: 'paused', failure });
  }

  async function loadTrack(track: LibraryItem, positionSec = 0): Promise<void> {
    discardSource();
    const currentLoadId = loadId;
    state.setState({ track, status: 'loading', positionSec, failure: null });
    try {
      const resolved = await resolveSource(track);
      if (currentLoadId !== loadId) return;
      source = resolved;
      output ??= services.createAudioOutput(handleEvent);
      output.load(resolved);
    } catch (error) {
      if (currentLoadId === loadId) pauseWithFailure(failureCode(error));
    }
  }

  function startOutput(): void {
    try {
      output?.play();
      state.setState({ status: 'playing' });
    } catch {
      // iOS throws if the audio session cannot be activated, for example during a call.
      pauseWithFailure('playback_failed');
    }
  }

  async function handleLoaded(): Promise<void> {
    const currentLoadId = loadId;
    const { positionSec, isRepeating } = state.getState();
    output?.setLooping(isRepeating);
    if (positionSec > 0) await output?.seek(positionSec);
    if (currentLoadId === loadId) startOutput();
  }

  function handleStatus(track: LibraryItem, isPlaying: boolean, outputPositionSec: number): void {
    if (source) state.setState({ status: isPlaying ? 'playing' : 'paused', positionSec: outputPositionSec });
    const { positionSec } = state.getState();
    // Looping and the lock screen's play button bypass `resume`, so an expiring URL is also renewed here.
    if (isPlaying && !canPlayToEnd(track, positionSec)) void loadTrack(track, positionSec);
  }

  function handleFinished(track: LibraryItem): void {
    if (track.id !== listQueuedTracks().at(-1)?.id) return skipBy(1);
    pause();
    seek(0);
  }

  function handleError(): void {
    if (state.getState().status === 'paused') discardSource();
    else pauseWithFailure(services.online.get() ? 'playback_failed' : 'offline');
  }

  function handleEvent(event: AudioEvent): void {
    const { track, status } = state.getState();
    if (!track) return;
    if (event.type === 'status' && status !== 'loading')
      handleStatus(track, event.isPlaying, event.positionSec);
    else if (event.type === 'finished' && source && status !== 'loading') handleFinished(track);
    else if (event.type === 'loaded' && source) void handleLoaded();
    else if (event.type === 'error' && source) handleError();
  }

  /** The unlocked tracks and the current one, which keeps its index if Premium expires while it is loaded. */
  function listQueuedTracks(): LibraryItem[] {
    const currentId = state.getState().track?.id;
    return queue.filter((track) => track.id === currentId || !isLocked(track));
  }

  function skipBy(offset: 1 | -1): void {
    const tracks = listQueuedTracks();
    const index = tracks.findIndex(({ id }) => id === state.getState().track?.id);
    const track = tracks.at((index + offset) % tracks.length);
    if (track) void loadTrack(track);
  }

  function pause(): void {
    if (state.getState().status === 'loading') discardSource();
    else output?.pause();
    state.setState({ status: 'paused' });
  }

  function resume(): void {
    const { track, status, positionSec } = state.getState();
    if (!track || status !== 'paused') return;
    if (canPlayToEnd(track, positionSec)) startOutput();
    else void loadTrack(track, positionSec);
  }

  function seek(targetSec: number): void {
    const { track, status } = state.getState();
    const positionSec = Math.max(0, Math.min(targetSec, track?.durationSec ?? 0));
    state.setState({ positionSec });
    if (source && status !== 'loading') void output?.seek(positionSec);
  }

  function stop(): void {
    discardSource();
    output?.release();
    output = null;
    state.setState(STOPPED);
  }

  closing.addEventListener('abort', stop);

  return {
    state,
    play(track, tracks) {
      queue = tracks;
      if (track.id === state.getState().track?.id) resume();
      else void loadTrack(track);
    },
    pause,
    resume,
    seek,
    skipToNext: () => skipBy(1),
    skipToPrevious: () => (state.getState().positionSec > RESTART_THRESHOLD_SEC ? seek(0) : skipBy(-1)),
    toggleRepeat() {
      const isRepeating = !state.getState().isRepeating;
      state.setState({ isRepeating });
      output?.setLooping(isRepeating);
    },
    stop,
  };
}
