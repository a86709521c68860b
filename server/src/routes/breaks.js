import { getBreakPlan } from '#src/services/breaks.js';

/** Adds `/breaks`. */
export function addBreakRoutes(router, dependencies) {
  router.get('/breaks', async (req, res) => {
    res.json(await getBreakPlan(dependencies, req.user, req.query));
  });
}
