export type Permission = 'granted' | 'denied' | 'undetermined';

export interface Notification {
  id: string;
  at: number;
  title: string;
  body: string;
}

/** The phone's own scheduled notifications. Nothing here reaches a server. */
export interface Notifier {
  permission(): Promise<Permission>;
  /** Shows the system's question, if it may still be asked. */
  askPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /** The name under which Android's settings list them. It must be set before asking or scheduling. */
  nameChannel(name: string): Promise<void>;
  /** The ids of those still to come. */
  scheduled(): Promise<string[]>;
  schedule(notification: Notification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Takes away those that have arrived. */
  dismissAll(): Promise<void>;
  /** Tells of each tap once, the one that launched the app included. */
  onTap(listener: (id: string) => void): () => void;
}
