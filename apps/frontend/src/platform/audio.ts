export interface AudioSource {
  uri: string;
  /** Shown on the lock screen. */
  title: string;
}

/** After `load`, the first event is `loaded` or `error`. */
export type AudioEvent =
  | { type: 'loaded' }
  /** Also reports changes made by the lock-screen controls or by an interruption such as a call. */
  | { type: 'status'; isPlaying: boolean; positionSec: number }
  | { type: 'finished' }
  | { type: 'error' };

/** Plays one source at a time, also in the background. Call `play` and `seek` only after `loaded`. */
export interface AudioOutput {
  load(source: AudioSource): void;
  play(): void;
  pause(): void;
  seek(positionSec: number): Promise<void>;
  /** Applies to the loaded source. */
  setLooping(isLooping: boolean): void;
  /** Stops playback and removes the lock-screen controls. The output cannot be used afterwards. */
  release(): void;
}
