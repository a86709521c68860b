/** The user has not granted access, or has withdrawn it. Only a new authorization helps. */
export class CalendarAccessError extends Error {
  constructor(reason) {
    super(`Google Calendar access denied: reason=${reason}`);
    this.name = 'CalendarAccessError';
  }
}
