/** The real clock. Services read the time only through an injected clock. */
export const systemClock = { getNow: () => new Date() };
