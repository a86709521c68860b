/** The settings field behind each of the theme's user-chosen tones. */
export const COLOR_FIELDS = { saturday: 'color_sat', sunday: 'color_sun', leave: 'color_leave' };
