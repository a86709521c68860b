import { registerDevice } from '#src/services/devices.js';

/** Adds `/devices`. */
export function addDeviceRoutes(router, dependencies) {
  router.post('/devices', async (req, res) => {
    await registerDevice(dependencies, { userId: req.user.id, sessionId: req.sessionId }, req.body);
    res.status(204).end();
  });
}
