import { DEFAULT_CALENDAR_COLORS } from '../../constants/colors';

/** The settings field behind each of the theme's user-chosen tones. */
export const COLOR_FIELDS = { saturday: 'color_sat', sunday: 'color_sun', leave: 'color_leave' };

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
