import type { ComponentType, ReactNode } from 'react';
import type { AppleSignIn } from './apple';
import type { AudioEvent, AudioOutput } from './audio';
import type { Billing } from './billing';
import type { Databases } from './databases';
import type { DocumentPicker } from './documentPicker';
import type { FileStore } from './files';
import type { Notifier } from './notifier';
import type { Sharing } from './sharing';

/** A value of the device's that can change while the app is open. */
export interface Watched<T> {
  get(): T;
  subscribe(listener: () => void): () => void;
}

/** A few small values kept outside any journal, the session token among them. */
export interface Vault {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Everything the app needs from outside. An entry point hands it in. */
export interface Services {
  serverUrl: string;
  /** Wraps the whole app. On a phone it is the root of native gesture handling. */
  RootView?: ComponentType<{ children: ReactNode }>;
  databases: Databases;
  documentPicker: DocumentPicker;
  vault: Vault;
  /** Null where the device has no Sign in with Apple. */
  apple: AppleSignIn | null;
  /** Null until an entry point connects a store. */
  billing: Billing | null;
  build: { appVersion: string; platform: string };
  sharing: Sharing;
  /** Null in a browser, which cannot schedule a notification. */
  notifier: Notifier | null;
  /** Language codes, most wanted first. */
  languages: readonly (string | null)[];
  textScale: Watched<number>;
  inForeground: Watched<boolean>;
  online: Watched<boolean>;
  now(): number;
  newId(): string;
  /** A light tap that confirms a save. */
  tick(): void;
  /** Shows a web page over the app. */
  openPage(url: string): Promise<unknown>;
  /** Discards partial downloads, so it must not be called while a download is running. */
  openFileStore(userId: string): FileStore;
  createAudioOutput(onEvent: (event: AudioEvent) => void): AudioOutput;
  /** Tells of each error and rejection that nothing caught. */
  onUncaught(listener: (error: unknown) => Promise<void>): void;
}
