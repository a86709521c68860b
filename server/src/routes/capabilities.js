import { getCapabilities } from '#src/services/capabilities.js';

/** Adds `/capabilities`. */
export function addCapabilityRoutes(router, dependencies) {
  router.get('/capabilities', (_req, res) => {
    res.json(getCapabilities(dependencies));
  });
}
