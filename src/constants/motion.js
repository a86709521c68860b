/** Animation durations in milliseconds. */
export const DURATIONS = { short: 160, medium: 240, pulse: 900 };
