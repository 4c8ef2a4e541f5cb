export interface Change {
  /** The record types, or the keys of local values, that changed. */
  subjects: readonly string[];
  /** Whether it left records that the server has yet to get. */
  toSend: boolean;
}

/** Notices of what a commit changed, so that whoever shows it can read it again. */
export interface Changes {
  announce(change: Change): void;
  subscribe(listener: (change: Change) => void): () => void;
}

export function createChanges(): Changes {
  const listeners = new Set<(change: Change) => void>();
  return {
    announce: (change) => [...listeners].forEach((listener) => listener(change)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
