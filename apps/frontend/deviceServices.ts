/* eslint-disable @typescript-eslint/no-require-imports -- Metro drops a `require` in the other platform's branch, but not an `import` */
import { Platform } from 'react-native';
import type { Services } from './src/platform/services';

/** The real services of whatever the app runs on. In a browser the server defaults to the page's own. */
export function deviceServices(serverUrl: string | undefined): Services {
  if (Platform.OS === 'web') {
    const browser: typeof import('./src/platform/browser') = require('./src/platform/browser');
    return browser.browserServices(serverUrl || location.origin);
  } else {
    if (!serverUrl) throw new Error('Set EXPO_PUBLIC_SERVER_URL when building the phone app');
    const phone: typeof import('./src/platform/phone') = require('./src/platform/phone');
    return phone.phoneServices(serverUrl);
  }
}
