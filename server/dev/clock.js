/** Creates a clock that stands at `instant`, or follows the system's until `setNow` is called. */
export function createAdjustableClock(instant) {
  let fixedInstant = instant;
  return {
    getNow: () => new Date(fixedInstant ?? Date.now()),
    setNow(nextInstant) {
      fixedInstant = nextInstant;
    },
  };
}
