import { checkHealth } from '#src/services/maintenance.js';

/** Adds `/health`. */
export function addHealthRoutes(router, dependencies) {
  router.get('/health', async (_req, res) => {
    await checkHealth(dependencies);
    res.json({ status: 'ok' });
  });
}
