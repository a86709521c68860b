/** The phone's clock. */
export const clock = { getNow: () => new Date() };
