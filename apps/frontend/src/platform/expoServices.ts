import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { openBrowserAsync } from 'expo-web-browser';
import { AppState, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import config from '../../app.json';
import { createExpoAudioOutput } from './expoAudio';
import type { Services, Watched } from './services';

function watchNetwork(): Watched<boolean> {
  const store = createStore(() => true);
  const take = ({ isConnected }: NetworkState): void => store.setState(isConnected !== false);
  addNetworkStateListener(take);
  void getNetworkStateAsync().then(take);
  return { get: store.getState, subscribe: store.subscribe };
}

/** The services that Expo gives alike on a phone and in a browser. */
export function expoServices(): Pick<
  Services,
  'build' | 'openPage' | 'inForeground' | 'online' | 'now' | 'newId' | 'tick' | 'createAudioOutput'
> {
  return {
    build: { appVersion: config.expo.version, platform: Platform.OS },
    openPage: (url) => openBrowserAsync(url),
    createAudioOutput: (onEvent) => createExpoAudioOutput(onEvent),
    inForeground: {
      get: () => AppState.currentState === 'active',
      subscribe(listener) {
        const subscription = AppState.addEventListener('change', listener);
        return () => subscription.remove();
      },
    },
    online: watchNetwork(),
    now: () => Date.now(),
    newId: () => randomUUID(),
    tick: () => void impactAsync(ImpactFeedbackStyle.Light),
  };
}
