import { Dimensions } from 'react-native';
import type { Watched } from '../services';

export const phoneTextScale: Watched<number> = {
  get: () => Dimensions.get('window').fontScale,
  subscribe(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
