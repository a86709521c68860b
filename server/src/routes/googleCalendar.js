import {
  connectCalendar,
  createAuthorization,
  disconnectCalendar,
  getConnection,
} from '#src/services/calendarConnection.js';
import { pickFields } from '#src/services/records.js';

const APP_REDIRECT_URL = 'nokori://google-calendar';

/** Adds the routes under `/google-calendar`. */
export function addGoogleCalendarRoutes(router, dependencies) {
  router.post('/google-calendar/authorizations', async (req, res) => {
    res.status(201).json(await createAuthorization(dependencies, req.user));
  });

  // The browser has no session, so the app submits the code with its own.
  router.get('/google-calendar/callback', (req, res) => {
    const parameters = new URLSearchParams(pickFields(req.query, ['code', 'state', 'error']));
    res.redirect(`${APP_REDIRECT_URL}?${parameters}`);
  });

  router.get('/google-calendar/connection', async (req, res) => {
    res.json(await getConnection(dependencies, req.user));
  });

  router.post('/google-calendar/connection', async (req, res) => {
    res.json(await connectCalendar(dependencies, req.user, req.body));
  });

  router.delete('/google-calendar/connection', async (req, res) => {
    res.json(await disconnectCalendar(dependencies, req.user));
  });
}
