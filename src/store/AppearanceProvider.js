import { createContext, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { DEFAULT_CALENDAR_COLORS } from '../constants/colors';
import { createThemes } from '../utils/theme';

const ThemesContext = createContext(null);
const SurfaceContext = createContext('page');
const styleSheetsByTheme = new WeakMap();

/** Provides the theme for `appearance` ('system', 'light' or 'dark') and the user's colours. */
export function AppearanceProvider({ appearance, calendarColors, children }) {
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const { saturday, sunday, leave } = calendarColors ?? DEFAULT_CALENDAR_COLORS;
  const themes = useMemo(
    () => createThemes({ isDark, calendarColors: { saturday, sunday, leave } }),
    [isDark, saturday, sunday, leave],
  );
  return <ThemesContext value={themes}>{children}</ThemesContext>;
}

/** Selects the theme of its children by the surface that they are drawn on: 'page' or 'navy'. */
export function ThemeSurface({ name, children }) {
  return <SurfaceContext value={name}>{children}</SurfaceContext>;
}

/** Returns the theme of the surface that the component is drawn on. */
export function useTheme() {
  return useContext(ThemesContext)[useContext(SurfaceContext)];
}

/** Returns `createStyles(theme)`, computed once per theme and shared by all instances. */
export function useStyles(createStyles) {
  return getStyleSheet(useTheme(), createStyles);
}

function getStyleSheet(theme, createStyles) {
  if (!styleSheetsByTheme.has(theme)) styleSheetsByTheme.set(theme, new WeakMap());
  const styleSheets = styleSheetsByTheme.get(theme);
  if (!styleSheets.has(createStyles)) styleSheets.set(createStyles, createStyles(theme));
  return styleSheets.get(createStyles);
}
