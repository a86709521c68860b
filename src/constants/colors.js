/** Colours that are the same in light and dark. */
export const BRAND_COLORS = {
  navy: '#0B2253',
  blue: '#173B8C',
  amber: '#F59E0B',
  white: '#FFFFFF',
  black: '#000000',
};

export const GRADIENTS = {
  card: [BRAND_COLORS.navy, BRAND_COLORS.blue],
  screen: ['#0F172A', '#1B2F6E', BRAND_COLORS.blue, BRAND_COLORS.blue],
};

export const LIGHT_COLORS = {
  background: '#F8FAFC',
  card: '#FFFFFF',
  field: '#F8FAFC',
  fieldBorder: '#D8E0EA',
  control: '#EEF2F7',
  controlThumb: '#FFFFFF',
  onControlThumb: '#173B8C',
  border: '#E2E8F0',
  borderStrong: '#C3CEDC',
  track: '#E2E8F0',
  outline: '#8291A7',
  text: '#0F172A',
  textSecondary: '#475569',
  textMuted: '#5F6E84',
  accent: '#173B8C',
  onAccent: '#FFFFFF',
  accentTint: '#EEF4FF',
  selection: '#0B2253',
  backdrop: 'rgba(15, 23, 42, 0.55)',
};

export const DARK_COLORS = {
  background: '#0B1220',
  card: '#151F35',
  field: '#0F182A',
  fieldBorder: '#2F3E5A',
  control: '#1B2640',
  controlThumb: '#31415F',
  onControlThumb: '#DBEAFE',
  border: '#25324A',
  borderStrong: '#44546F',
  track: '#2B3A55',
  outline: '#73839B',
  text: '#F1F5F9',
  textSecondary: '#CBD5E1',
  textMuted: '#94A3B8',
  accent: '#93C5FD',
  onAccent: '#0B2253',
  accentTint: '#1E2A44',
  selection: '#93C5FD',
  backdrop: 'rgba(2, 6, 15, 0.7)',
};

/** For content on a navy surface. Fills are translucent so that the gradient shows through. */
export const NAVY_COLORS = {
  background: BRAND_COLORS.navy,
  card: BRAND_COLORS.blue,
  field: 'rgba(4, 14, 40, 0.32)',
  fieldBorder: 'rgba(255, 255, 255, 0.2)',
  control: 'rgba(255, 255, 255, 0.14)',
  controlThumb: '#FFFFFF',
  onControlThumb: '#173B8C',
  border: 'rgba(255, 255, 255, 0.14)',
  borderStrong: 'rgba(255, 255, 255, 0.32)',
  track: 'rgba(255, 255, 255, 0.18)',
  outline: '#A9B8D9',
  text: '#FFFFFF',
  textSecondary: '#CFD9EE',
  textMuted: '#A0AFD1',
  accent: '#7DD3FC',
  onAccent: '#0B2253',
  accentTint: '#2F477F',
  // Other hues turn grey or purple when mixed with navy, so all tones share one tint.
  toneTint: '#2F477F',
  selection: '#FFFFFF',
  backdrop: DARK_COLORS.backdrop,
};

/** Base colours from which the theme derives each fixed tone. */
export const TONE_COLORS = {
  neutral: '#64748B',
  success: '#15803D',
  warning: BRAND_COLORS.amber,
  danger: '#DC2626',
  orange: '#EA580C',
  violet: '#6D28D9',
  pink: '#C026D3',
  sky: '#0284C7',
  lime: '#65A30D',
};

/** Amber turns olive when darkened and brown when mixed with navy, so these are not derived. */
export const WARNING_COLORS = {
  light: { text: '#92400E', graphic: '#DB7706' },
  dark: { text: '#FCD34D', tint: '#332A12' },
  navy: { text: '#FBBF24' },
};

export const DEFAULT_CALENDAR_COLORS = {
  saturday: '#2563EB',
  sunday: '#DC2626',
  leave: '#0F766E',
};

/** The colours on offer, in order of hue. The theme derives readable text from each. */
export const CALENDAR_PALETTE = {
  red: DEFAULT_CALENDAR_COLORS.sunday,
  orange: '#EA580C',
  amber: '#F59E0B',
  lime: '#65A30D',
  green: '#15803D',
  teal: DEFAULT_CALENDAR_COLORS.leave,
  turquoise: '#14B8A6',
  sky: '#0EA5E9',
  blue: DEFAULT_CALENDAR_COLORS.saturday,
  indigo: '#4F46E5',
  purple: '#9333EA',
  magenta: '#DB2777',
  pink: '#F472B6',
  wine: '#9F1239',
  brown: '#92400E',
  gray: '#64748B',
};

/** Keyed by the API's `NoteColor`, in display order. */
export const NOTE_COLORS = {
  red: '#EF4444',
  orange: '#F97316',
  yellow: '#F5B50B',
  green: '#22C55E',
  blue: '#3B82F6',
  purple: '#8B5CF6',
  pink: '#EC4899',
  gray: '#64748B',
};
