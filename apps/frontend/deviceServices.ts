import { Platform } from 'react-native';
import { browserServices } from './src/platform/browser';
import { phoneServices } from './src/platform/phone';
import type { Services } from './src/platform/services';

/** The real services of whatever the app runs on. In a browser the server defaults to the page's own. */
export function deviceServices(serverUrl: string | undefined): Services {
  if (Platform.OS === 'web') return browserServices(serverUrl || location.origin);
  else if (serverUrl) return phoneServices(serverUrl);
  throw new Error('Set EXPO_PUBLIC_SERVER_URL when building the phone app');
}
