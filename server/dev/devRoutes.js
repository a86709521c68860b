import { json, Router } from 'express';
import { enqueueCronTasks } from './cron.js';

/** Creates the routes under `/dev`, through which tests read mail and move the clock. */
export function createDevRouter(dependencies, smtpSink) {
  const router = Router();

  router.get('/mail', (_req, res) => {
    res.json({ messages: smtpSink.messages });
  });

  router.put('/clock', json(), async (req, res) => {
    if (Number.isNaN(Date.parse(req.body?.now))) {
      res
        .status(400)
        .json({ code: 'invalid_request', message: 'now must be an ISO 8601 instant.' });
      return;
    }
    dependencies.clock.setNow(req.body.now);
    await enqueueCronTasks(dependencies);
    res.json({ now: dependencies.clock.getNow() });
  });

  return router;
}
