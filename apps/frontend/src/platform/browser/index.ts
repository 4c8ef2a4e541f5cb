import { expoServices } from '../expoServices';
import type { Services } from '../services';
import { browserDatabases } from './databases';
import { browserDocumentPicker } from './documentPicker';
import { openBrowserFileStore } from './files';
import { browserSharing } from './sharing';
import { watchTextScale } from './textScale';

export function browserServices(serverUrl: string): Services {
  return {
    ...expoServices(),
    serverUrl,
    languages: navigator.languages.map((tag) => new Intl.Locale(tag).language),
    databases: browserDatabases(),
    documentPicker: browserDocumentPicker,
    openFileStore: (userId) => openBrowserFileStore(userId),
    apple: null,
    billing: null,
    onUncaught(listener) {
      addEventListener('error', ({ error }) => void listener(error));
      addEventListener('unhandledrejection', ({ reason }) => void listener(reason));
    },
    vault: {
      get: async (key) => localStorage.getItem(key),
      set: async (key, value) => localStorage.setItem(key, value),
      remove: async (key) => localStorage.removeItem(key),
    },
    sharing: browserSharing(),
    notifier: null,
    textScale: watchTextScale(),
  };
}
