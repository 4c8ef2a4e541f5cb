import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { DARK, LIGHT, type Palette } from './colors';
import { COLUMN_WIDTH, space } from './metrics';

export { COLUMN_WIDTH, radius, space, TOUCH } from './metrics';

export interface Theme {
  colors: Palette;
  dark: boolean;
  /** The system's text size: 1 is normal, and iOS goes up to about 3.6. */
  scale: number;
  /** The width of the column that screens sit in. */
  width: number;
  /** That width in points of normal text: doubling the text size halves it. */
  room: number;
  /** Too little room for things side by side, so rows turn into columns. */
  cramped: boolean;
  /** So little room that one word fills a line, so icons that only decorate step aside. */
  wordsOnly: boolean;
  /** The padding of screens and cards. It shrinks to leave the width to very large text. */
  gutter: number;
}

export function themeOf(dark: boolean, scale: number, windowWidth: number): Theme {
  const width = Math.min(windowWidth, COLUMN_WIDTH);
  const room = width / scale;
  const cramped = room < 250;
  const wordsOnly = room < 130;
  const gutter = wordsOnly ? space.sm : cramped ? space.md : space.lg;
  return { colors: dark ? DARK : LIGHT, dark, scale, width, room, cramped, wordsOnly, gutter };
}

export const ThemeContext = createContext(themeOf(false, 1, COLUMN_WIDTH));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Makes a hook for a style sheet that follows the theme, built once for each theme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T): () => T {
  const sheets = new WeakMap<Theme, T>();
  function sheetFor(theme: Theme): T {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  }
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
