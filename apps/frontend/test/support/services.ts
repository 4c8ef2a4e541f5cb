import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import { fileDatabases } from './databases';

function settable(initial) {
  const store = createStore(() => initial);
  return { get: store.getState, subscribe: store.subscribe, set: store.setState };
}

/** A device whose network, foreground and text size a test can set. */
export function testServices(overrides = {}) {
  const secrets = new Map();
  return {
    serverUrl: 'http://localhost',
    databases: fileDatabases(),
    vault: {
      get: async (key) => secrets.get(key) ?? null,
      set: async (key, value) => void secrets.set(key, value),
      remove: async (key) => void secrets.delete(key),
    },
    languages: ['en'],
    textScale: settable(1),
    inForeground: settable(true),
    online: settable(false),
    now: () => Date.now(),
    newId: () => randomUUID(),
    tick: () => {},
    ...overrides,
  };
}
