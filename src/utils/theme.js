import {
  DARK_COLORS,
  LIGHT_COLORS,
  NAVY_COLORS,
  TONE_COLORS,
  WARNING_COLORS,
} from '../constants/colors';
import { RADIUS } from '../constants/radius';
import { DARK_SHADOWS, LIGHT_SHADOWS } from '../constants/shadows';
import { SIZES, SPACING } from '../constants/spacing';
import { TYPOGRAPHY } from '../constants/typography';
import { createTone } from './colors';

function createTones(colors, warningColors, calendarColors) {
  const baseColors = Object.entries({ ...TONE_COLORS, ...calendarColors });
  const tones = Object.fromEntries(
    baseColors.map(([name, color]) => [name, createTone(color, colors)]),
  );
  const { accent, onAccent, accentTint } = colors;
  return {
    ...tones,
    warning: { ...tones.warning, ...warningColors },
    accent: { fill: accent, onFill: onAccent, tint: accentTint, text: accent, graphic: accent },
  };
}

/** Builds the theme of each surface: `page` (light or dark) and `navy`. */
export function createThemes({ isDark, calendarColors }) {
  const createTheme = (colors, warningColors) => ({
    isDark,
    colors,
    tones: createTones(colors, warningColors, calendarColors),
    shadows: isDark ? DARK_SHADOWS : LIGHT_SHADOWS,
    spacing: SPACING,
    sizes: SIZES,
    radius: RADIUS,
    typography: TYPOGRAPHY,
  });
  return {
    page: isDark
      ? createTheme(DARK_COLORS, WARNING_COLORS.dark)
      : createTheme(LIGHT_COLORS, WARNING_COLORS.light),
    navy: createTheme(NAVY_COLORS, WARNING_COLORS.navy),
  };
}

/** Resolves a key of `theme.colors`, a tone name (to its text colour) or a colour value. */
export function resolveColor(theme, color) {
  return theme.colors[color] ?? theme.tones[color]?.text ?? color;
}
