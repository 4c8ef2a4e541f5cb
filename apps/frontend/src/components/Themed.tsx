import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../hooks/useApp';
import { useWatched } from '../hooks/useWatched';
import { COLUMN_WIDTH, ThemeContext, themeOf } from '../theme';

/** Gives its children the theme, which follows the system's colours and text size, and the column to sit in. */
export function Themed({ children }: { children: ReactNode }): ReactNode {
  const { appearance, services } = useApp();
  const choice = useStore(appearance.state, (state) => state.theme);
  const system = useColorScheme();
  const dark = (choice === 'system' ? system : choice) === 'dark';
  const scale = useWatched(services.textScale);
  const { width } = useWindowDimensions();
  const theme = useMemo(() => themeOf(dark, scale, width), [dark, scale, width]);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <View style={[styles.window, { backgroundColor: theme.colors.background }]}>
        <View style={styles.column}>{children}</View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
});
