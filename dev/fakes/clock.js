/** Creates a clock that stays at the ISO timestamp `initialNow` until `setNow` moves it. */
export function createFakeClock(initialNow) {
  let now = initialNow;

  return {
    getNow: () => new Date(now),
    setNow(timestamp) {
      now = timestamp;
    },
  };
}
