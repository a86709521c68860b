import { calendar as createCalendarApi } from '@googleapis/calendar';
import { translateErrors, tryRequest } from './requests.js';

const isGone = ({ status }) => status === 404 || status === 410;
const isDuplicateId = ({ status }) => status === 409;
// Rate limits answer 403 too, with other reasons.
const isForbidden = ({ status, reason }) => status === 403 && reason === 'forbidden';

/** Creates the calendar operations of one user, who is authenticated by `oauthClient`. */
export function createCalendarClient({ oauthClient, baseUrl }) {
  const api = createCalendarApi({ version: 'v3', auth: oauthClient, rootUrl: baseUrl });

  return {
    /** Returns false when the calendar was deleted or belongs to another Google account. */
    hasCalendar(calendarId) {
      return tryRequest(api.calendars.get({ calendarId }), isGone);
    },

    /** Creates a secondary calendar and returns its id. */
    async createCalendar({ summary, description, timeZone }) {
      const requestBody = { summary, description, timeZone };
      const { data } = await translateErrors(api.calendars.insert({ requestBody }));
      return data.id;
    },

    /**
     * Creates or replaces the event with the client-chosen `event.id`. Returns false when that id
     * belongs to a deleted event that Google will not restore, so the caller must choose another.
     */
    async upsertEvent(calendarId, event) {
      // A deleted event keeps its id with status `cancelled`, and `confirmed` restores it.
      const requestBody = { ...event, status: 'confirmed' };
      if (await tryRequest(api.events.insert({ calendarId, requestBody }), isDuplicateId)) {
        return true;
      }
      // A patch would keep `date` beside `dateTime` when an all-day event becomes timed.
      return tryRequest(
        api.events.update({ calendarId, eventId: event.id, requestBody }),
        (error) => isForbidden(error) || isGone(error),
      );
    },

    /** Deletes an event. One that is gone already counts as deleted. */
    async deleteEvent(calendarId, eventId) {
      await tryRequest(api.events.delete({ calendarId, eventId }), isGone);
    },
  };
}
