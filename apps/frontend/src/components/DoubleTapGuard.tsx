import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/**
 * Ignores touches on `children` for `DOUBLE_TAP_TIMEOUT_MS` after the screen gains focus. A footer takes the
 * position of the previous screen's footer, and would otherwise receive the second tap of a double tap.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactNode {
  const [isBlocking, setIsBlocking] = useState(true);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
      return () => {
        clearTimeout(timer);
        setIsBlocking(true);
      };
    }, []),
  );
  return <View style={isBlocking && styles.blocking}>{children}</View>;
}

const styles = StyleSheet.create({ blocking: { pointerEvents: 'none' } });
