import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import { createFakeAudio } from './audio';
import { fileDatabases } from './databases';
import { createMemoryFileSystem } from './files';

function settable(initial) {
  const store = createStore(() => initial);
  return { get: store.getState, subscribe: store.subscribe, set: store.setState };
}

/** `shared` holds what has been handed to other apps, until it is tidied away. */
function recordedSharing() {
  const shared = [];
  const text = async (text, fileName) => void shared.push({ text, fileName });
  return {
    shared,
    file: async (file) => void shared.push(file),
    textFile: text,
    message: text,
    tidy: () => void shared.splice(0),
  };
}

/** A device whose network, foreground and text size a test can set. */
export function testServices(overrides = {}) {
  const secrets = new Map();
  return {
    serverUrl: 'http://localhost',
    databases: fileDatabases(),
    documentPicker: { pickFile: async () => null },
    openFileStore: createMemoryFileSystem().openFileStore,
    createAudioOutput: createFakeAudio().createAudioOutput,
    vault: {
      get: async (key) => secrets.get(key) ?? null,
      set: async (key, value) => void secrets.set(key, value),
      remove: async (key) => void secrets.delete(key),
    },
    sharing: recordedSharing(),
    apple: null,
    billing: null,
    build: { appVersion: '1.0.0', platform: 'ios' },
    openPage: async () => {},
    onUncaught: () => {},
    notifier: null,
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
