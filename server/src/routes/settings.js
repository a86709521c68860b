import { getSettings, updateSettings } from '#src/services/settings.js';

/** Adds `/settings`. */
export function addSettingsRoutes(router, dependencies) {
  router.get('/settings', async (req, res) => {
    res.json(await getSettings(dependencies, req.user));
  });

  router.put('/settings', async (req, res) => {
    res.json(await updateSettings(dependencies, req.user.id, req.body));
  });
}
