import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import type { Vault } from '../services';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function getMarkerFile(key: string): File {
  return new File(Paths.document, `${key}.marker`);
}

/**
 * The iOS keychain survives an uninstall, which would sign in whoever installs the app next. Each value
 * therefore has an empty marker file, and a value whose marker was uninstalled is deleted on read.
 */
export const phoneVault: Vault = {
  async get(key) {
    if (getMarkerFile(key).exists) return SecureStore.getItemAsync(key, OPTIONS);
    await phoneVault.remove(key);
    return null;
  },
  async set(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    const markerFile = getMarkerFile(key);
    if (!markerFile.exists) markerFile.create();
  },
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
