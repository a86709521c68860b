import { json, Router } from 'express';
import { enqueueCronTasks } from './cron.js';
import { CALENDAR_MODES } from './fakes/calendarSync.js';

function sendInvalidRequest(res, message) {
  res.status(400).json({ code: 'invalid_request', message });
}

/** Creates the routes under `/dev`, through which tests inspect and control the fakes. */
export function createDevRouter(dependencies, smtpSink) {
  const router = Router();

  router.get('/mail', (_req, res) => {
    res.json({ messages: smtpSink.messages });
  });

  router.get('/notifications', (_req, res) => {
    res.json({ notifications: dependencies.pushGateway.notifications });
  });

  router.put('/google-calendar', json(), async (req, res) => {
    if (!CALENDAR_MODES.includes(req.body?.mode)) {
      sendInvalidRequest(res, `mode must be one of: ${CALENDAR_MODES.join(', ')}.`);
      return;
    }
    dependencies.calendarSync.setMode(req.body.mode);
    // The sweep retries failed syncs without their backoff.
    await enqueueCronTasks(dependencies);
    res.json({ mode: req.body.mode });
  });

  router.put('/clock', json(), async (req, res) => {
    if (Number.isNaN(Date.parse(req.body?.now))) {
      sendInvalidRequest(res, 'now must be an ISO 8601 instant.');
      return;
    }
    dependencies.clock.setNow(req.body.now);
    await enqueueCronTasks(dependencies);
    res.json({ now: dependencies.clock.getNow() });
  });

  return router;
}
