import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { THEMES, type Theme, type ThemeName } from '../styles/themes';

export const ThemeContext = createContext<ThemeName>('blue');

export function useTheme(): Theme {
  return THEMES[useContext(ThemeContext)];
}

/** Returns a hook that yields the style sheet for the current theme, built once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const cache: Partial<Record<ThemeName, Styles>> = {};
  const getStyles = (name: ThemeName) =>
    (cache[name] ??= StyleSheet.create(createStyles(THEMES[name])));
  return function useStyles() {
    return getStyles(useContext(ThemeContext));
  };
}
