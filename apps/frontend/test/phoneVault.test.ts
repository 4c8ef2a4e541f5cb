import { beforeEach, expect, test, vi } from 'vitest';
import { phoneVault } from '../src/platform/phone/vault';

const { keychain, fileNames } = vi.hoisted(() => ({ keychain: new Map(), fileNames: new Set() }));

vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: async (key) => keychain.get(key) ?? null,
  setItemAsync: async (key, value) => keychain.set(key, value),
  deleteItemAsync: async (key) => keychain.delete(key),
}));
vi.mock('expo-file-system', () => ({
  Paths: { document: 'documents' },
  File: class {
    constructor(_directory, name) {
      this.name = name;
    }
    get exists() {
      return fileNames.has(this.name);
    }
    create() {
      if (this.exists) throw new Error(`File ${this.name} already exists`);
      fileNames.add(this.name);
    }
  },
}));

function reinstallApp() {
  fileNames.clear();
}

beforeEach(async () => {
  keychain.clear();
  fileNames.clear();
  await phoneVault.set('session', 'first token');
});

test('get returns the value that was set last', async () => {
  await phoneVault.set('session', 'second token');

  expect(await phoneVault.get('session')).toBe('second token');
});

test('get returns null after a reinstall', async () => {
  reinstallApp();

  expect(await phoneVault.get('session')).toBeNull();
});

test('get deletes the keychain item of an earlier installation', async () => {
  reinstallApp();
  await phoneVault.get('session');

  expect(keychain.size).toBe(0);
});
