import { getRules, getWorkdays, previewRules, replaceRules } from '#src/services/rules.js';

/** Adds `/rules`, its preview, and `/workdays`. */
export function addRuleRoutes(router, dependencies) {
  router.get('/rules', async (req, res) => {
    res.json(await getRules(dependencies, req.user));
  });

  router.put('/rules', async (req, res) => {
    res.json(await replaceRules(dependencies, req.user.id, req.body));
  });

  router.post('/rules/preview', async (req, res) => {
    res.json(await previewRules(dependencies, req.user, req.body));
  });

  router.get('/workdays', async (req, res) => {
    res.json(await getWorkdays(dependencies, req.user, req.query));
  });
}
