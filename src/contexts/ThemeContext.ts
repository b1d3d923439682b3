import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import {
  DARK_THEMES,
  THEMES,
  type ColorScheme,
  type Theme,
  type ThemeName,
} from '../styles/themes';

export const ThemeContext = createContext<ThemeName>('blue');
export const ColorSchemeContext = createContext<ColorScheme>('light');

/** The current theme, or the one called `name`, in the current color scheme. */
export function useTheme(name?: ThemeName): Theme {
  const currentName = useContext(ThemeContext);
  const themes = useContext(ColorSchemeContext) === 'dark' ? DARK_THEMES : THEMES;
  return themes[name ?? currentName];
}

/** Returns a hook that yields the style sheet for the current theme, built once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(createStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
