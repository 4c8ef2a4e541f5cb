import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `active`, Android's back button calls `onBack` and does not leave the screen. */
export function useBackButton(active: boolean, onBack: () => void): void {
  const listening = useIsFocused() && active && Platform.OS === 'android';
  const back = useEffectEvent(onBack);
  useEffect(() => {
    if (!listening) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => subscription.remove();
  }, [listening]);
}
