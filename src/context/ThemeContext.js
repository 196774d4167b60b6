import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { COLORS } from '../constants/colors';
import { mapValues } from '../diagram/collections';
import { PAINTS } from '../diagram/shapes/paints';

const THEMES = mapValues(COLORS, (colors, name) => ({
  name,
  colors,
  paints: PAINTS[name],
}));
const ThemeContext = createContext(THEMES.light);

/** `appearance` is 'system', 'light' or 'dark'. */
export function ThemeProvider({ appearance, children }) {
  const systemName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[appearance === 'system' ? systemName : appearance];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Returns { name, colors, paints }. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme. */
export function createThemedStyles(buildStyles) {
  const styleSheets = mapValues(COLORS, colors =>
    StyleSheet.create(buildStyles(colors)),
  );
  return function useStyles() {
    return styleSheets[useTheme().name];
  };
}
